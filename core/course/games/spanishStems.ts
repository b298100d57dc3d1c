/** Words that two unrelated meanings may share. */
const STOP_WORDS = new Set(
  `a al algo alguien clasificador con de del el en la las lo los o para partícula por que se un una
  y`.split(/\s+/),
);

const MIN_STEM_LENGTH = 3;
const MAX_STEM_LENGTH = 4;

function splitSpanishWords(text: string): string[] {
  return text.toLowerCase().match(/\p{L}+/gu) ?? [];
}

/** Drops accents and undoes stem-changing diphthongs, so that «quiero» meets «querer». */
function normalizeWord(word: string): string {
  return word.normalize("NFD").replace(/\p{M}/gu, "").replaceAll("ie", "e").replaceAll("ue", "o");
}

/** Deliberately coarse: a false match only costs one candidate distractor. */
function getStem(word: string): string {
  const normalized = normalizeWord(word).replace(/(?<=r)(se|le)$/, "");
  const root = normalized.replace(/([aei]r|[aeo]s?)$/, "");
  return (root.length >= MIN_STEM_LENGTH ? root : normalized).slice(0, MAX_STEM_LENGTH);
}

/** The stems of the meanings' content words. Notes in parentheses are ignored. */
export function listMeaningStems(meanings: readonly string[]): string[] {
  return meanings.flatMap((meaning) => {
    const words = splitSpanishWords(meaning.replace(/\(.*?\)/g, ""));
    const contentWords = words.filter((word) => !STOP_WORDS.has(word));
    return (contentWords.length > 0 ? contentWords : words).map(getStem);
  });
}

/** Returns a test of whether any of a word's meaning stems occurs in `translation`. */
export function createStemMatcher(translation: string): (stems: readonly string[]) => boolean {
  const words = splitSpanishWords(translation).map(normalizeWord);
  return (stems) =>
    stems.some((stem) =>
      words.some((word) => (stem.length < MIN_STEM_LENGTH ? word === stem : word.startsWith(stem))),
    );
}
