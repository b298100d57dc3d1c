export { SearchScreen as default } from "@/src/screens/mobile/SearchScreen";
