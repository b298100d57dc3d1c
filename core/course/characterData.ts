import type { Token } from "../contract/text";

/** Reference data on characters, which the server reads from its libraries. */
export interface CharacterData {
  /** For a character that no lexicon word has. The reading is empty when it is unknown. */
  lookUpCharacter: (hanzi: string) => Pick<Token, "traditional" | "pinyinNumbered">;
  hasStrokes: (hanzi: string) => boolean;
  /** 0 for a character without stroke data. */
  countStrokes: (hanzi: string) => number;
}
