export { StatisticsScreen as default } from "@/src/screens/mobile/StatisticsScreen";
