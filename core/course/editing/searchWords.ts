import type { EditorWord } from "../../contract/editor/word";
import { createWordSearch } from "../../search/wordSearch";

/** Every keystroke searches the same list, so it is indexed once. */
const searchesByWords = new WeakMap<readonly EditorWord[], (searchText: string) => EditorWord[]>();

/** The dictionary's search, except that an empty `searchText` matches every word. */
export function searchWords(words: readonly EditorWord[], searchText: string): EditorWord[] {
  if (searchText.trim() === "") return [...words];
  const search = searchesByWords.get(words) ?? createWordSearch(words);
  searchesByWords.set(words, search);
  return search(searchText);
}
