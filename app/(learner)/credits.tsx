export { CreditsScreen as default } from "@/src/screens/mobile/CreditsScreen";
