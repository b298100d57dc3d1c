export { OnboardingScreen as default } from "@/src/screens/mobile/OnboardingScreen";
