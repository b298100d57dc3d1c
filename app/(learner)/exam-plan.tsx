export { ExamPlanScreen as default } from "@/src/screens/mobile/ExamPlanScreen";
