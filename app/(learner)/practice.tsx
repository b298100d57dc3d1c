import { getSecondaryScreen } from "@/src/screens/chunks/getSecondaryScreen";

export default getSecondaryScreen("MixedPracticeScreen");
