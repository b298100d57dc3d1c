import type { EditorWord } from "../../contract/editor/word";
import { foldText } from "./foldText";

function listSearchTerms(word: EditorWord): string[] {
  const tonelessPinyin = word.pinyinNumbered.replace(/\d/g, "").replaceAll("v", "u");
  const forms = [word.simplified, word.traditional, word.pinyinNumbered, tonelessPinyin];
  return [...forms, ...word.spanishMeanings].map(foldText);
}

/** Searches both scripts, the pinyin and the meanings. Exact matches come first. */
export function searchWords(words: readonly EditorWord[], searchText: string): EditorWord[] {
  const query = foldText(searchText);
  if (query === "") return [...words];
  const matches = words.filter((word) =>
    listSearchTerms(word).some((term) => term.includes(query)),
  );
  const exactMatches = matches.filter((word) => listSearchTerms(word).includes(query));
  return [...new Set([...exactMatches, ...matches])];
}
