export { ExamSittingScreen as default } from "@/src/screens/mobile/ExamSittingScreen";
