export { WritingSessionScreen as default } from "@/src/screens/mobile/WritingSessionScreen";
