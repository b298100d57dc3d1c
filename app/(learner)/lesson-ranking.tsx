export { LessonRankingScreen as default } from "@/src/screens/mobile/LessonRankingScreen";
