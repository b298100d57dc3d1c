export { WelcomeScreen as default } from "@/src/screens/mobile/WelcomeScreen";
