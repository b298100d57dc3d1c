export { BadgesScreen as default } from "@/src/screens/mobile/BadgesScreen";
