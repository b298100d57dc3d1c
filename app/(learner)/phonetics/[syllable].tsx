export { PhoneticsScreen as default } from "@/src/screens/mobile/PhoneticsScreen";
