export { ConsoleLayout as default } from "@/src/screens/layouts/ConsoleLayout";
