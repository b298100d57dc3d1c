export { LearnerLayout as default } from "@/src/screens/layouts/LearnerLayout";
