import { AppState } from "react-native";
import { beginPlayback, playSegments } from "./playSegments";

const mockPausedPlayer = {
  start: async () => {},
  getTimeSec: () => 0.2,
  isInterrupted: jest.fn(),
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

test("stops without an error when the system pauses the sound", async () => {
  mockPausedPlayer.isInterrupted.mockReturnValue(true);
  const { signal } = beginPlayback();
  await Promise.all([playSegments([{ uri: "word.mp3" }], { signal }), jest.runAllTimersAsync()]);

  expect(signal.aborted).toBe(true);
});

test("fails when a playing sound stops advancing", async () => {
  mockPausedPlayer.isInterrupted.mockReturnValue(false);
  const playback = playSegments([{ uri: "word.mp3" }], { signal: beginPlayback().signal });

  await expect(Promise.all([playback, jest.runAllTimersAsync()])).rejects.toThrow("stalled");
});
