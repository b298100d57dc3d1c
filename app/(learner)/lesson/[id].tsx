export { LessonScreen as default } from "@/src/screens/mobile/LessonScreen";
