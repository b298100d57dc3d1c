export { PasswordScreen as default } from "@/src/screens/mobile/PasswordScreen";
