export { LeaderboardScreen as default } from "@/src/screens/mobile/LeaderboardScreen";
