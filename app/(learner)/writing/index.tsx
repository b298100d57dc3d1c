export { WritingScreen as default } from "@/src/screens/mobile/WritingScreen";
