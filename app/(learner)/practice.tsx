export { MixedPracticeScreen as default } from "@/src/screens/mobile/MixedPracticeScreen";
