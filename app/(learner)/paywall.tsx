export { PaywallScreen as default } from "@/src/screens/mobile/PaywallScreen";
