import { getSyllableRecordingKey, getWordRecordingKey } from "@tonada/core/chinese/playbackPlan";
import { applySpokenToneChanges } from "@tonada/core/chinese/spokenTones";
import { isNumberedPinyin, TONES, type Syllable } from "@tonada/core/chinese/syllable";
import { SYLLABLE_TABLE } from "@tonada/core/chinese/syllableTable";
import { createWordToken, listSyllables } from "@tonada/core/chinese/tokens";
import { groupBy, uniqueBy } from "@tonada/core/course/collections";
import { pinyin } from "pinyin-pro";
import type { WordRow } from "../course/tables";
import { getSyllableSourcePath, getWordSourcePath } from "./collections";
import { DOUBTFUL_SYLLABLES } from "./doubtfulSyllables";

export type WordForms = Pick<WordRow, "id" | "simplified" | "traditional" | "pinyinNumbered">;

export interface ImportTask {
  /** The key in the `recordings` table. */
  key: string;
  /** In order of preference. */
  sourcePaths: string[];
  /** For a word: its reading, and the other readings that a file named by its hanzi may hold. */
  word?: { pinyin: string; otherReadings: string[] };
}

function createSyllableTask(syllable: Pick<Syllable, "base" | "tone">): ImportTask {
  const key = getSyllableRecordingKey(syllable);
  const replacementHanzi = DOUBTFUL_SYLLABLES[key];
  const replacementPaths = replacementHanzi ? [getWordSourcePath(replacementHanzi)] : [];
  return { key, sourcePaths: [...replacementPaths, getSyllableSourcePath(key)] };
}

/** `homographs` are the course's words written as `hanzi`. The dictionary may know more readings. */
function listReadings(hanzi: string, homographs: readonly WordForms[]): string[] {
  const courseReadings = homographs.map((word) => word.pinyinNumbered.toLowerCase());
  const dictionaryReadings = (
    hanzi.length === 1
      ? pinyin(hanzi, { multiple: true, type: "array", toneType: "num", v: true })
      : []
  ).map((reading) => reading.replace("0", "5"));
  return [...new Set([...courseReadings, ...dictionaryReadings])].filter(isNumberedPinyin);
}

function createWordTask(word: WordForms, homographs: readonly WordForms[]): ImportTask {
  const reading = word.pinyinNumbered.toLowerCase();
  const readings = listReadings(word.simplified, homographs);
  return {
    key: getWordRecordingKey(word.id, reading),
    sourcePaths: [getWordSourcePath(word.simplified)],
    word: { pinyin: reading, otherReadings: readings.filter((other) => other !== reading) },
  };
}

/** Lists each of `words` followed by its spoken syllables, then all other syllables. */
export function planImport(words: readonly WordForms[]): ImportTask[] {
  const wordsByHanzi = groupBy(words, (word) => word.simplified);
  const courseTasks = words.flatMap((word) => {
    const wordTask = createWordTask(word, wordsByHanzi.get(word.simplified) ?? []);
    const syllables = listSyllables(applySpokenToneChanges([createWordToken(word)]));
    return [wordTask, ...syllables.map(createSyllableTask)];
  });
  const syllableTasks = [...SYLLABLE_TABLE.keys()].flatMap((base) =>
    TONES.map((tone) => createSyllableTask({ base, tone })),
  );
  return uniqueBy([...courseTasks, ...syllableTasks], (task) => task.key);
}
