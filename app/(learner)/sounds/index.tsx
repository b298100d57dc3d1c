export { SoundsScreen as default } from "@/src/screens/mobile/SoundsScreen";
