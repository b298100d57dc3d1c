import type { Syllable } from "@tonada/core/chinese/syllable";
import type { Cue } from "@tonada/core/contract/media";
import { listIndexes } from "@tonada/core/course/collections";
import { getTimeRange, type AcousticFrames } from "../model/acousticFrames";
import { alignSyllables } from "./alignSyllables";
import { isDifferentPhrase, judgeSyllables, type JudgedSyllable } from "./judgeSyllables";

const MAX_REPETITIONS = 4;
const MAX_SKIPPED_SHARE = 0.25;

function isTargetSpoken(repetition: readonly JudgedSyllable[]): boolean {
  const skippedCount = repetition.filter(({ isSkipped }) => isSkipped).length;
  return skippedCount < MAX_SKIPPED_SHARE * repetition.length && !isDifferentPhrase(repetition);
}

/** One cue a syllable for each time that `target` is spoken. Empty when it is not spoken. */
export function findCues(frames: AcousticFrames, target: readonly Syllable[]): Cue[] {
  const { syllables } = listIndexes(MAX_REPETITIONS)
    .map((index) => listIndexes(index + 1).flatMap(() => target))
    .map((repeatedTarget) => alignSyllables(frames, repeatedTarget))
    .reduce((best, alignment) => (alignment.score > best.score ? alignment : best));
  return listIndexes(syllables.length / target.length)
    .map((index) => syllables.slice(index * target.length, (index + 1) * target.length))
    .filter((repetition) => isTargetSpoken(judgeSyllables(frames, repetition)))
    .flat()
    .map(({ syllable, ...range }) => ({
      ...getTimeRange(range),
      syllable: syllable.base,
      tone: syllable.tone,
    }));
}
