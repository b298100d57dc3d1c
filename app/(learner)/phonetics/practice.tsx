export { TonePracticeScreen as default } from "@/src/screens/mobile/TonePracticeScreen";
