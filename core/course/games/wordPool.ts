import { NIL as NIL_UUID } from "uuid";
import type { Syllable } from "../../chinese/syllable";
import { createWordToken } from "../../chinese/tokens";
import type { Token } from "../../contract/text";
import type { CompiledWord } from "../compiledCourse";
import { createRandom } from "../random";
import { splitCharacters } from "../text/lexicon";
import { listSpokenSyllables } from "./sounds";
import { listMeaningStems } from "./spanishStems";

export type GameWord = Omit<CompiledWord, "key" | "zhuyin" | "explanation">;

export interface PoolWord extends GameWord {
  token: Token;
  meaningStems: string[];
  spokenSyllables: Syllable[];
}

/** The course's words, indexed once for all item builders. */
export interface WordPool {
  /** Syllabus words in a fixed random order, so that neighbours are unrelated. */
  syllabusWords: readonly PoolWord[];
  findWord: (wordId: string | null) => PoolWord | undefined;
  /** Whether some word reads `hanzi` as the numbered syllable `reading`. */
  hasCharacterReading: (hanzi: string, reading: string) => boolean;
  /** Whether some word has the syllable in this tone. */
  hasSyllable: (syllable: Syllable) => boolean;
}

function createPoolWord(word: GameWord): PoolWord {
  const token = createWordToken(word);
  // With the spread last, V8 gives all words one shape, which keeps the distractor scans fast.
  return {
    token,
    meaningStems: listMeaningStems(word.spanishMeanings),
    spokenSyllables: listSpokenSyllables([token]),
    ...word,
  };
}

export function createWordPool(gameWords: readonly GameWord[]): WordPool {
  const words = gameWords.map(createPoolWord);
  const wordsById = new Map<string | null, PoolWord>(words.map((word) => [word.id, word]));
  const characters = words.flatMap((word) => splitCharacters(word.token));
  const readings = new Set(characters.map((character) => character.pinyinNumbered));
  const characterReadings = new Set(
    characters.map((character) => character.simplified + character.pinyinNumbered),
  );
  return {
    syllabusWords: createRandom(NIL_UUID).shuffle(words.filter((word) => word.levelId !== null)),
    findWord: (wordId) => wordsById.get(wordId),
    hasCharacterReading: (hanzi, reading) => characterReadings.has(hanzi + reading),
    hasSyllable: ({ base, tone }) => readings.has(`${base}${tone}`),
  };
}
