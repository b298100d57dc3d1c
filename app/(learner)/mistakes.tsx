export { MistakesScreen as default } from "@/src/screens/mobile/MistakesScreen";
