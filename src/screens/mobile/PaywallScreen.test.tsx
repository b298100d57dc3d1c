import { screen } from "@testing-library/react-native";
import { renderScreen } from "@/test/screens/renderScreen";
import { PaywallScreen } from "./PaywallScreen";

jest.mock("expo-router", () => ({ useLocalSearchParams: () => ({ levelId: "2" }) }));
jest.mock("@/src/api/account", () => ({
  ...jest.requireActual("@/src/api/account"),
  useAccount: () => ({ entitlement: { status: "none", expiresAt: null } }),
}));

it("says that purchases are unavailable when no store is provided", async () => {
  renderScreen(<PaywallScreen />);
  expect(await screen.findByText("Las compras no están disponibles")).toBeOnTheScreen();
  expect(screen.queryByText("Empezar la prueba gratis")).toBeNull();
});
