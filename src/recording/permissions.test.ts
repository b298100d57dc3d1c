import { Platform } from "react-native";

jest.mock("expo-audio", () => ({
  getRecordingPermissionsAsync: async () => ({ status: "denied", canAskAgain: false }),
  requestRecordingPermissionsAsync: async () => {},
}));

let permissions;

beforeEach(() => {
  jest.isolateModules(() => {
    permissions = jest.requireActual("./permissions");
  });
});

it("allows another request on Android, where a one-time grant may have expired", async () => {
  const expected = Platform.OS === "android" ? "denied" : "blocked";
  expect(await permissions.getMicrophonePermission()).toBe(expected);
});

it("is blocked once a request has been refused permanently", async () => {
  expect(await permissions.requestMicrophonePermission()).toBe("blocked");
});
