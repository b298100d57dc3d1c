export { HomeScreen as default } from "@/src/screens/mobile/HomeScreen";
