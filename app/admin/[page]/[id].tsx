export { ConsoleScreen as default } from "@/src/screens/web/ConsoleScreen";
