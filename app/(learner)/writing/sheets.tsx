export { WritingSheetsScreen as default } from "@/src/screens/mobile/WritingSheetsScreen";
