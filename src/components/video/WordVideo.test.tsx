import { act, fireEvent, screen } from "@testing-library/react-native";
import { useVideoPlayer } from "expo-video";
import { EventEmitter } from "node:events";
import { callDownloadableEndpoint } from "@/src/api/storedResponses";
import { findStoredMediaUri } from "@/src/downloads/mediaStore";
import { beginPlayback } from "@/src/media/playSegments";
import { VIDEO_LOAD_TIMEOUT_MS } from "@/src/media/useVideoPlayback";
import { renderScreen } from "@/test/screens/renderScreen";
import { WordVideo } from "./WordVideo";

jest.mock("expo-router", () => ({ router: {} }));
jest.mock("@react-navigation/native", () => ({ useIsFocused: () => true }));
jest.mock("@/src/api/storedResponses", () => ({ callDownloadableEndpoint: jest.fn() }));
jest.mock("@/src/downloads/mediaStore", () => ({ findStoredMediaUri: jest.fn() }));
jest.useFakeTimers();

const WORD = {
  id: "word",
  simplified: "再见",
  traditional: "再見",
  pinyinNumbered: "zai4 jian4",
  spanishMeanings: ["adiós"],
};
const VIDEO = {
  url: "/media/protected/video.mp4?signature=1",
  posterUrl: null,
  durationSec: 8,
  spanishEndSec: 5,
  cues: [
    { startSec: 6, endSec: 6.5 },
    { startSec: 6.5, endSec: 7 },
  ],
};
const FAILURE_TEXT = "No se pudo cargar el video.";

function createFakePlayer() {
  const emitter = new EventEmitter();
  return {
    status: "loading",
    playing: false,
    preservesPitch: false,
    play: jest.fn(),
    pause: jest.fn(),
    emitEvent: (name, payload) => act(() => void emitter.emit(name, payload)),
    addListener(name, listener) {
      emitter.on(name, listener);
      return { remove: () => emitter.off(name, listener) };
    },
  };
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderVideo() {
  const player = createFakePlayer();
  useVideoPlayer.mockImplementation((_uri, setUp) => {
    setUp(player);
    return player;
  });
  renderScreen(<WordVideo word={WORD} videoId="video" />);
  await advanceTime(10);
  return player;
}

beforeEach(() => callDownloadableEndpoint.mockResolvedValue(VIDEO));

it("plays the downloaded file when there is one", async () => {
  findStoredMediaUri.mockResolvedValueOnce("file:///video.mp4");
  await renderVideo();
  expect(useVideoPlayer).toHaveBeenCalledWith("file:///video.mp4", expect.any(Function));
});

it("starts by itself once, not after each rebuffering", async () => {
  const player = await renderVideo();
  for (const status of ["readyToPlay", "loading", "readyToPlay"])
    player.emitEvent("statusChange", { status });
  expect(player.play).toHaveBeenCalledTimes(1);
});

it("lights the syllable of the current cue", async () => {
  (await renderVideo()).emitEvent("timeUpdate", { currentTime: 6.6 });
  expect(screen.getByTestId("active-syllable")).toHaveTextContent("jiàn");
});

it("slows down at the same pitch", async () => {
  const player = await renderVideo();
  fireEvent.press(screen.getByLabelText("Ver despacio, a 0,75×"));
  expect(player).toMatchObject({ playbackRate: 0.75, preservesPitch: true });
});

it.each([
  [3, 0],
  [8, 5],
])("replays from %d s back to %d s", async (currentTime, expected) => {
  const player = await renderVideo();
  player.emitEvent("timeUpdate", { currentTime });
  fireEvent.press(screen.getByLabelText("Repetir esta parte"));
  expect(player.currentTime).toBe(expected);
});

it("pauses when another sound starts", async () => {
  const player = await renderVideo();
  player.emitEvent("playingChange", { isPlaying: true });
  beginPlayback();
  expect(player.pause).toHaveBeenCalledTimes(1);
});

it("gives way to the word when the server cannot be reached", async () => {
  callDownloadableEndpoint.mockRejectedValue(new Error("Network Error"));
  await renderVideo();
  expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
});

it("gives way to the word when buffering times out", async () => {
  await renderVideo();
  await advanceTime(VIDEO_LOAD_TIMEOUT_MS);
  expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
});
