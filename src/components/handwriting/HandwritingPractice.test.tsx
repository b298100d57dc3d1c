import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { callEndpoint } from "@/src/api/client";
import { usePreferences } from "@/src/settings/preferences";
import { renderScreen } from "@/test/screens/renderScreen";
import { HandwritingPractice } from "./HandwritingPractice";

jest.mock("expo-router", () => ({ router: {} }));
jest.mock("@/src/api/client", () => ({ callEndpoint: jest.fn() }));

const STROKE = {
  path: "M100 480H900V540H100Z",
  medianPoints: [
    [100, 512],
    [900, 512],
  ],
};
const STEP = {
  id: "step",
  word: { wordId: null, simplified: "门", traditional: "門", pinyinNumbered: "men2" },
  characterIndex: 0,
  spanish: "puerta",
  fromMemory: true,
  parts: ["Un marco."],
  memoryAid: [],
};
const onDone = jest.fn();

async function renderPractice(step = STEP) {
  renderScreen(<HandwritingPractice step={step} onDone={onDone} />);
  await screen.findByText("puerta");
}

/** Draws `STROKE` in the pad's own coordinates. */
async function drawStroke(finalState = State.END) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId("ink"), [
      { state: State.BEGAN, x: 45, y: 230 },
      { state: State.ACTIVE, x: 200, y: 230 },
      { state: finalState, x: 405, y: 230 },
    ]),
  );
}

beforeEach(() => {
  callEndpoint.mockImplementation(async (_endpoint, { params }) => ({
    ...params,
    strokes: [STROKE],
  }));
});

it("shows no hanzi, model or parts while writing from memory", async () => {
  await renderPractice();
  expect(screen.queryByText(/门|Un marco/)).toBeNull();
  expect(screen.queryByTestId(/stroke/)).toBeNull();
});

it("reports the character and its first-try strokes", async () => {
  await renderPractice();
  await drawStroke();
  fireEvent.press(screen.getByRole("button", { name: "Continuar" }));
  expect(onDone).toHaveBeenCalledWith({ hanzi: "门", strokeResults: [true] });
});

it("does not judge a stroke that the system cancels", async () => {
  await renderPractice();
  await drawStroke(State.CANCELLED);
  expect(screen.getByText("Trazo 1 de 1")).toBeVisible();
});

it("can be finished with buttons alone", async () => {
  await renderPractice();
  for (const name of ["Pista", "Saltar trazo", "Continuar"]) {
    fireEvent.press(screen.getByRole("button", { name }));
  }
  expect(onDone).toHaveBeenCalledWith({ hanzi: "门", strokeResults: [false] });
});

it("says that the parts describe the simplified form when the traditional one differs", async () => {
  usePreferences.setState({ script: "traditional" });
  await renderPractice({ ...STEP, fromMemory: false });
  expect(screen.getByText(/describe la forma simplificada, 门/)).toBeVisible();
});

it("can be skipped when the strokes fail to load", async () => {
  callEndpoint.mockRejectedValue(new Error("Timeout"));
  renderScreen(<HandwritingPractice step={STEP} onDone={onDone} />);
  fireEvent.press(await screen.findByRole("button", { name: "Omitir este carácter" }));
  expect(onDone).toHaveBeenCalledWith(null);
});
