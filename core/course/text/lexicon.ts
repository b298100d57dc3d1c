import type { Token } from "../../contract/text";
import type { CharacterData } from "../characterData";
import { groupBy, sortBy } from "../collections";

export interface LexiconEntry {
  key: string;
  token: Token;
}

export interface Lexicon {
  tokensByKey: ReadonlyMap<string, Token>;
  /** Each list is in course order. */
  entriesByHanzi: ReadonlyMap<string, LexiconEntry[]>;
  /** The readings and traditional forms of a character, the most usual first. Never empty. */
  listCharacterForms: (hanzi: string) => Token[];
}

const MAX_WORD_LENGTH = 8;

/** Shapes that occur only inside characters. Their dictionary readings would only distract. */
const COMPONENT_PATTERN =
  /[\u2e80-\u2fdf\u31c0-\u31e3亻彳氵冫扌讠忄纟钅饣礻衤犭牜艹宀冖亠辶廴阝卩刂灬疒罒爫丷勹彡攵夂丨丿丶乛亅乚冂凵匚厶囗耂覀癶虍彐廾丬]/u;

/** One token per character of `word`, without dictionary entries. */
export function splitCharacters(word: Token): Token[] {
  const traditional = [...word.traditional];
  const readings = word.pinyinNumbered.toLowerCase().split(" ");
  return [...word.simplified].map((simplified, index) => ({
    wordId: null,
    simplified,
    traditional: traditional[index] ?? simplified,
    pinyinNumbered: readings[index] === "r5" ? "er2" : (readings[index] ?? ""),
  }));
}

export function hasNeutralTone(character: Token): boolean {
  return character.pinyinNumbered.endsWith("5");
}

function sortFormsByFrequency(occurrences: readonly Token[]): Token[] {
  const groups = groupBy(occurrences, (form) => form.traditional + form.pinyinNumbered);
  return sortBy([...groups.values()], (group) => -group.length).flatMap((group) =>
    group.slice(0, 1),
  );
}

/** Indexes `entries`, which must be in course order. */
export function createLexicon(
  entries: readonly LexiconEntry[],
  lookUpCharacter: CharacterData["lookUpCharacter"],
): Lexicon {
  const characters = entries.flatMap((entry) => splitCharacters(entry.token));
  const occurrencesByHanzi = groupBy(characters, (character) => character.simplified);

  function listCharacterForms(hanzi: string): Token[] {
    const bare = { wordId: null, simplified: hanzi, traditional: hanzi, pinyinNumbered: "" };
    if (COMPONENT_PATTERN.test(hanzi)) return [bare];
    const forms = sortFormsByFrequency(occurrencesByHanzi.get(hanzi) ?? []);
    const stressedForms = forms.filter((form) => !hasNeutralTone(form));
    return stressedForms.length > 0 ? stressedForms : [{ ...bare, ...lookUpCharacter(hanzi) }];
  }

  return {
    tokensByKey: new Map(entries.map((entry) => [entry.key, entry.token])),
    entriesByHanzi: groupBy(entries, (entry) => entry.token.simplified),
    listCharacterForms,
  };
}

/** Splits by the longest lexicon match. A character that starts no word is a segment of its own. */
export function segmentHanzi(hanzi: string, lexicon: Lexicon): string[] {
  const characters = [...hanzi];
  const segments: string[] = [];
  while (characters.length > 0) {
    let length = Math.min(characters.length, MAX_WORD_LENGTH);
    while (length > 1 && !lexicon.entriesByHanzi.has(characters.slice(0, length).join(""))) {
      length -= 1;
    }
    segments.push(characters.splice(0, length).join(""));
  }
  return segments;
}

export function describeUnknownKey(key: string, lexicon: Lexicon): string {
  const [hanzi = ""] = key.split(":");
  const keysBySegment = segmentHanzi(hanzi, lexicon).map((segment) =>
    (lexicon.entriesByHanzi.get(segment) ?? []).map((entry) => entry.key),
  );
  if (lexicon.entriesByHanzi.has(hanzi)) {
    return `«${key}» no es una clave. Indica la entrada: ${keysBySegment.flat().join(" o ")}.`;
  }
  if (keysBySegment.length > 0 && keysBySegment.every((keys) => keys.length > 0)) {
    const suggestion = keysBySegment.map((keys) => keys.join("/")).join(" ");
    return `«${key}» no está en el léxico. ¿Quisiste escribir «${suggestion}»?`;
  }
  return `«${key}» no está en el léxico ni en los extras.`;
}
