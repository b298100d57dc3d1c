import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, KeyboardAvoidingView, Platform } from "react-native";
import { renderScreen } from "@/test/screens/renderScreen";
import { ScreenFrame } from "./Screen";

const FRAME_HEIGHT = 800;
const KEYBOARD_HEIGHT = 300;
const SYSTEM_BARS_HEIGHT = 72;

function getFrame() {
  return screen.UNSAFE_getByType(KeyboardAvoidingView).findByType("View");
}

function emitKeyboardEvent(action, screenY) {
  const eventName = `keyboard${Platform.OS === "ios" ? "Will" : "Did"}${action}`;
  return act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY } }));
}

beforeEach(async () => {
  renderScreen(<ScreenFrame>{null}</ScreenFrame>);
  const nativeEvent = { layout: { y: 0, height: FRAME_HEIGHT } };
  await act(async () => fireEvent(getFrame(), "layout", { nativeEvent, persist: () => {} }));
  await emitKeyboardEvent("Show", FRAME_HEIGHT - KEYBOARD_HEIGHT);
});

it("shrinks above the keyboard", () => {
  expect(getFrame()).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});

it("regains its whole height when the keyboard closes", async () => {
  await emitKeyboardEvent("Hide", FRAME_HEIGHT - SYSTEM_BARS_HEIGHT);
  expect(getFrame()).toHaveStyle({ paddingBottom: 0 });
});
