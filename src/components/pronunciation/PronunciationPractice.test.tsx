import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { getRecordingPermissionsAsync, setAudioModeAsync } from "expo-audio";
import { openSettings } from "expo-linking";
import { AccessibilityInfo, AppState, Platform, StyleSheet } from "react-native";
import { deleteRecording } from "@/src/recording/recordingFile";
import { scoreRecording } from "@/src/recording/scoreRecording";
import { renderScreen } from "@/test/screens/renderScreen";
import { buildTokens } from "@/test/support/tokens";
import { PronunciationPractice } from "./PronunciationPractice";

const mockRecorder = {
  uri: "file:///recording.m4a",
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  stop: jest.fn(),
  getStatus: jest.fn(() => ({ metering: -20 })),
};

jest.mock("expo-router", () => ({ router: {} }));
jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));
jest.mock("expo-audio", () => ({
  RecordingPresets: {},
  useAudioRecorder: () => mockRecorder,
  setAudioModeAsync: jest.fn(),
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
}));
jest.mock("@/src/recording/recordingFile", () => ({ deleteRecording: jest.fn() }));
jest.mock("@/src/recording/scoreRecording", () => ({ scoreRecording: jest.fn() }));
jest.useFakeTimers();

const TARGET = { tokens: buildTokens("怕 pa4"), spanish: "temer", wordId: null, sentenceId: null };
const SCORES = { tone: 95, initial: 95, final: 95, fluency: 95, rhythm: 95 };
const ATTEMPT = {
  id: "first",
  overall: 95,
  syllableScores: [{ ...SCORES, syllable: "pa4", startSec: 0, endSec: 0.5 }],
  userPitch: [3, -3],
  nativePitch: [4, -4],
  nativePitchSource: "recording",
  coachText: "Suena muy bien.",
  corrections: [],
};
const onDone = jest.fn();

function setPermissionStatus(status) {
  getRecordingPermissionsAsync.mockResolvedValue({ status, canAskAgain: status !== "denied" });
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderPractice(permissionStatus = "granted") {
  setPermissionStatus(permissionStatus);
  renderScreen(<PronunciationPractice target={TARGET} onDone={onDone} />);
  await advanceTime(0);
}

function getButton(name) {
  return screen.getByRole("button", { name });
}

async function fireRecordButton(eventName, waitMs = 1000) {
  fireEvent(getButton(/Mantén|al terminar/), eventName);
  await advanceTime(waitMs);
}

async function holdRecordButton(holdMs = 1000) {
  await fireRecordButton("pressIn", holdMs);
  await fireRecordButton("pressOut", 0);
  await fireRecordButton("press");
}

async function changeAppState(appState) {
  for (const [, listener] of AppState.addEventListener.mock.calls) listener(appState);
  await advanceTime(1000);
}

beforeEach(() => {
  onlineManager.setOnline(true);
  scoreRecording.mockResolvedValue(ATTEMPT);
});

describe("with the microphone denied", () => {
  beforeEach(() => renderPractice("denied"));

  it("explains why it is needed and links to the system's settings", () => {
    expect(screen.getByText(/para calificar tu pronunciación/)).toBeVisible();
    fireEvent.press(getButton("Abrir los ajustes"));
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it("skips with no attempt", () => {
    fireEvent.press(getButton("Omitir"));
    expect(onDone).toHaveBeenCalledWith(null);
  });

  it("can record after the permission is granted in the settings", async () => {
    setPermissionStatus("granted");
    await changeAppState("active");
    expect(getButton("Mantén para grabar")).toBeEnabled();
  });
});

it("asks for the permission before it offers to record", async () => {
  await renderPractice("undetermined");
  setPermissionStatus("granted");
  fireEvent.press(getButton("Permitir el micrófono"));
  await advanceTime(0);
  expect(getButton("Mantén para grabar")).toBeEnabled();
});

it("says that scoring needs a connection when offline", async () => {
  onlineManager.setOnline(false);
  await renderPractice();
  expect(screen.getByText(/hace falta internet/)).toBeVisible();
  expect(getButton("Mantén para grabar")).toBeDisabled();
});

describe("with the microphone granted", () => {
  beforeEach(() => renderPractice());

  it("stops and uploads nothing when released before the recorder is ready", async () => {
    mockRecorder.prepareToRecordAsync.mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, 600)),
    );
    await holdRecordButton(500);
    expect(mockRecorder.stop).toHaveBeenCalledTimes(1);
    expect(scoreRecording).not.toHaveBeenCalled();
    expect(screen.getByText("No te escuchamos, inténtalo de nuevo")).toBeVisible();
  });

  it("stops by itself within 15 seconds", async () => {
    await fireRecordButton("pressIn", 14_000);
    expect(mockRecorder.stop).not.toHaveBeenCalled();
    await advanceTime(1000);
    expect(mockRecorder.stop).toHaveBeenCalledTimes(1);
  });

  it("stops when the app leaves the foreground", async () => {
    await fireRecordButton("pressIn");
    await changeAppState("background");
    expect(mockRecorder.stop).toHaveBeenCalledTimes(1);
  });

  it.each(["press", "accessibilityTap"])("toggles on a screen reader's %s", async (eventName) => {
    await fireRecordButton(eventName);
    await fireRecordButton(eventName);
    expect(screen.getByText(ATTEMPT.coachText)).toBeVisible();
  });

  if (Platform.OS === "ios") {
    it("restores the playback audio mode after recording", async () => {
      await holdRecordButton();
      expect(setAudioModeAsync.mock.calls.map(([mode]) => mode.allowsRecording)).toEqual([
        true,
        false,
      ]);
    });

    it("interrupts other apps' audio while recording", async () => {
      await fireRecordButton("pressIn");
      expect(setAudioModeAsync).toHaveBeenLastCalledWith(
        expect.objectContaining({ interruptionMode: "doNotMix" }),
      );
      await fireRecordButton("pressOut");
    });
  } else {
    it("sets no audio mode, which would switch the speakerphone on", async () => {
      await holdRecordButton();
      expect(setAudioModeAsync).not.toHaveBeenCalled();
    });
  }

  it("resets the recorder when the microphone is busy", async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    mockRecorder.record.mockImplementationOnce(() => {
      throw new Error("start failed");
    });
    await holdRecordButton();
    expect(mockRecorder.stop).toHaveBeenCalledTimes(1);
  });

  it("announces the score to a screen reader", async () => {
    await holdRecordButton();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/95$/),
    );
  });

  it("retries a failed upload with the same recording", async () => {
    scoreRecording.mockRejectedValueOnce(new Error("Timeout"));
    await holdRecordButton();
    fireEvent.press(getButton("Reintentar"));
    await advanceTime(1000);
    expect(scoreRecording).toHaveBeenNthCalledWith(2, mockRecorder.uri, TARGET);
    expect(deleteRecording).not.toHaveBeenCalled();
  });

  it("offers no retry for a recording that the server refused", async () => {
    const data = { code: "too_long", message: "Es demasiado larga." };
    scoreRecording.mockRejectedValueOnce({ isAxiosError: true, response: { status: 413, data } });
    await holdRecordButton();
    expect(screen.getByText(data.message)).toBeVisible();
    expect(screen.queryByText("Reintentar")).toBeNull();
  });

  it("shows a louder moment as a taller bar of the level meter", async () => {
    mockRecorder.getStatus.mockReturnValueOnce({ metering: -50 });
    await fireRecordButton("pressIn", 100);
    const bars = screen.getByLabelText("Nivel del micrófono").findAllByType("View").slice(-2);
    const [quietHeight, loudHeight] = bars.map((bar) => StyleSheet.flatten(bar.props.style).height);
    expect(loudHeight).toBeGreaterThan(quietHeight);
    await fireRecordButton("pressOut");
  });

  it("reports the best attempt, not the latest", async () => {
    await holdRecordButton();
    scoreRecording.mockResolvedValue({ ...ATTEMPT, id: "second", overall: 60 });
    await holdRecordButton();
    fireEvent.press(getButton("Continuar"));
    expect(onDone).toHaveBeenCalledWith({ attemptId: "first", overall: 95 });
  });

  it("marks a wrong initial and does not celebrate, though the attempt passes", async () => {
    scoreRecording.mockResolvedValue({
      ...ATTEMPT,
      overall: 82,
      syllableScores: [{ ...ATTEMPT.syllableScores[0], initial: 30 }],
      corrections: [{ syllableIndex: 0, part: "initial" }],
    });
    await holdRecordButton();
    expect(screen.getByLabelText("Inicial: 30, por mejorar")).toBeVisible();
    expect(screen.getByLabelText("Mango, la llama, te anima")).toBeVisible();
  });
});
