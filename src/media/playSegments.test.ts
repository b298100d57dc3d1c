import { AppState } from "react-native";
import { beginPlayback, playSegments } from "./playSegments";

const mockPausedPlayer = {
  start: async () => {},
  getTimeSec: () => 0.2,
  hasEnded: () => false,
  release: jest.fn(),
};

jest.mock("./createSoundPlayer", () => ({ createSoundPlayer: () => mockPausedPlayer }));
jest.useFakeTimers();

test("ends without a stall error when the app leaves the foreground", async () => {
  const playback = playSegments([{ uri: "word.mp3" }], { signal: beginPlayback().signal });
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;
  onAppStateChange("background");
  await jest.runAllTimersAsync();

  await expect(playback).resolves.toBeUndefined();
  expect(mockPausedPlayer.release).toHaveBeenCalledTimes(1);
});
