export { DownloadsScreen as default } from "@/src/screens/mobile/DownloadsScreen";
