export { IdentityScreen as default } from "@/src/screens/mobile/IdentityScreen";
