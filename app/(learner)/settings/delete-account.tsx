export { DeleteAccountScreen as default } from "@/src/screens/mobile/DeleteAccountScreen";
