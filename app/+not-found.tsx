export { NotFoundScreen as default } from "@/src/screens/mobile/NotFoundScreen";
