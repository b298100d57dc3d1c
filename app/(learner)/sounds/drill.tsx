export { SoundDrillScreen as default } from "@/src/screens/mobile/SoundDrillScreen";
