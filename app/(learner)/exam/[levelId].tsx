export { ExamScreen as default } from "@/src/screens/mobile/ExamScreen";
