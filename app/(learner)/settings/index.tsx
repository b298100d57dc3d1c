export { SettingsScreen as default } from "@/src/screens/mobile/SettingsScreen";
