export { DiplomaScreen as default } from "@/src/screens/mobile/DiplomaScreen";
