export { SyllableChartScreen as default } from "@/src/screens/mobile/SyllableChartScreen";
