import { getSyllableRecordingKey, getWordRecordingKey } from "@tonada/core/chinese/playbackPlan";
import { applySpokenToneChanges } from "@tonada/core/chinese/spokenTones";
import { TONES, type Syllable } from "@tonada/core/chinese/syllable";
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
}

function createSyllableTask(syllable: Pick<Syllable, "base" | "tone">): ImportTask {
  const key = getSyllableRecordingKey(syllable);
  const replacementHanzi = DOUBTFUL_SYLLABLES[key];
  const replacementPaths = replacementHanzi ? [getWordSourcePath(replacementHanzi)] : [];
  return { key, sourcePaths: [...replacementPaths, getSyllableSourcePath(key)] };
}

function createWordTask({ id, simplified, pinyinNumbered }: WordForms): ImportTask {
  return {
    key: getWordRecordingKey(id, pinyinNumbered),
    sourcePaths: [getWordSourcePath(simplified)],
  };
}

/** `homographs` are the course's words written as `hanzi`. The dictionary may know more readings. */
function hasSeveralReadings(hanzi: string, homographs: readonly WordForms[]): boolean {
  const courseReadings = new Set(homographs.map((word) => word.pinyinNumbered.toLowerCase()));
  if (courseReadings.size > 1) return true;
  return hanzi.length === 1 && pinyin(hanzi, { multiple: true, type: "array" }).length > 1;
}

/**
 * Lists each of `words` followed by its spoken syllables, then all other syllables. A word's file is
 * named by its hanzi alone, so hanzi with several readings get no task and play by syllable.
 */
export function planImport(words: readonly WordForms[]): ImportTask[] {
  const wordsByHanzi = groupBy(words, (word) => word.simplified);
  const courseTasks = words.flatMap((word) => {
    const isAmbiguous = hasSeveralReadings(
      word.simplified,
      wordsByHanzi.get(word.simplified) ?? [],
    );
    const syllables = listSyllables(applySpokenToneChanges([createWordToken(word)]));
    return [...(isAmbiguous ? [] : [createWordTask(word)]), ...syllables.map(createSyllableTask)];
  });
  const syllableTasks = [...SYLLABLE_TABLE.keys()].flatMap((base) =>
    TONES.map((tone) => createSyllableTask({ base, tone })),
  );
  return uniqueBy([...courseTasks, ...syllableTasks], (task) => task.key);
}
