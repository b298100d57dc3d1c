import { renderHook } from "@testing-library/react-native";
import { usePreferences } from "@/src/settings/preferences";
import { useAutoplay } from "./useAutoplay";

test.each([
  [true, 1],
  [false, 0],
])("with autoplaysAudio %s it plays %i times", (autoplaysAudio, expectedCount) => {
  usePreferences.setState({ autoplaysAudio });
  const play = jest.fn();
  renderHook(() => useAutoplay({ play }, true));
  expect(play).toHaveBeenCalledTimes(expectedCount);
});
