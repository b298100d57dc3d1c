export { ReportScreen as default } from "@/src/screens/mobile/ReportScreen";
