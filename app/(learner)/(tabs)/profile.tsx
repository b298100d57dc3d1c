export { ProfileScreen as default } from "@/src/screens/mobile/ProfileScreen";
