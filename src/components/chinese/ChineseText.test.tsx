import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { LIGHT_COLORS } from "@/constants/colors";
import { usePreferences } from "@/src/settings/preferences";
import { ChineseText } from "./ChineseText";

jest.mock("expo-router", () => ({ router: { navigate: jest.fn(), push: jest.fn() } }));

const tokens = [
  { wordId: "hair", simplified: "头发", traditional: "頭髮", pinyinNumbered: "tou2 fa5" },
];

test("follows the script switch", () => {
  render(<ChineseText tokens={tokens} />);
  act(() => void usePreferences.setState({ script: "traditional" }));
  expect(screen.getByText("頭髮")).toBeOnTheScreen();
});

test("follows the phonetic switch", () => {
  render(<ChineseText tokens={tokens} />);
  act(() => void usePreferences.setState({ phonetic: "zhuyin" }));
  expect(screen.getByText("ㄊㄡˊ ˙ㄈㄚ")).toBeOnTheScreen();
});

test("colours a syllable by its tone", () => {
  render(<ChineseText tokens={tokens} />);
  expect(screen.getByText("tóu")).toHaveStyle({ color: LIGHT_COLORS.tone2 });
});

test("hides both the mark and the colour of a tone that is asked for", () => {
  render(<ChineseText tokens={tokens} hidesTones />);
  expect(screen.getByText("tou")).toHaveStyle({ color: LIGHT_COLORS.heading });
});

test("opens the word's dictionary card at the tapped character", () => {
  render(<ChineseText tokens={tokens} />);
  fireEvent.press(screen.getByText("发"));
  expect(router.navigate).toHaveBeenCalledWith({
    pathname: "/dictionary",
    params: { wordId: "hair", characterIndex: 1 },
  });
});

test("has no links in an open question", () => {
  render(<ChineseText tokens={tokens} canLookUp={false} />);
  expect(screen.queryAllByRole("link")).toEqual([]);
});
