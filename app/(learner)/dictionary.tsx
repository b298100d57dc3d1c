export { DictionaryScreen as default } from "@/src/screens/mobile/DictionaryScreen";
