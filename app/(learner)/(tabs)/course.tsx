export { CourseScreen as default } from "@/src/screens/mobile/CourseScreen";
