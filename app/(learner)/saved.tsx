export { SavedLessonsScreen as default } from "@/src/screens/mobile/SavedLessonsScreen";
