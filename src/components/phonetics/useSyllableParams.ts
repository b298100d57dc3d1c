import { isNumberedPinyin, parseSyllables, type Syllable } from "@tonada/core/chinese/syllable";
import { useLocalSearchParams } from "expo-router";

/** The route's syllable, in the first tone unless it names another. Undefined if there is no such syllable. */
export function useSyllableParams(): Syllable | undefined {
  const { syllable, tone = "1" } = useLocalSearchParams<{ syllable: string; tone?: string }>();
  const pinyinNumbered = `${syllable}${tone}`.toLowerCase();
  return isNumberedPinyin(pinyinNumbered) ? parseSyllables(pinyinNumbered)[0] : undefined;
}
