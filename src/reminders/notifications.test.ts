import { Platform } from "react-native";
import { hasNotificationPermission } from "./notifications";

jest.mock("expo", () => ({ isRunningInExpoGo: () => true }));
jest.mock("expo-notifications", () => {
  if (jest.requireActual("react-native").Platform.OS === "android") {
    throw new Error("Push notifications were removed from Expo Go");
  }
  return { getPermissionsAsync: async () => ({ granted: true }) };
});

test("in Expo Go, loads expo-notifications only on iOS", async () => {
  expect(await hasNotificationPermission()).toBe(Platform.OS === "ios");
});
