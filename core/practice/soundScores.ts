import { NEUTRAL_TONE, parseSyllables } from "../chinese/syllable";
import { PRONUNCIATION_PASS_SCORE, type SyllableScore } from "../contract/pronunciation";
import type { Sound, SoundScore } from "../contract/sound";
import { groupBy, sortBy } from "../course/collections";
import { calculateMeanScore } from "../rules/lessonScore";

/** A sound is judged by this many of its latest samples: the newer half against the older half. */
const MAX_SAMPLE_COUNT = 20;
const MIN_TREND_SAMPLE_COUNT = 4;
/** A smaller change is within the noise between recordings. */
const MIN_TREND_POINTS = 5;

export type ScoredSyllable = Pick<SyllableScore, "syllable" | "tone" | "initial" | "final">;
type Sample = Sound & { score: number };

function listSamples(attempt: readonly ScoredSyllable[]): Sample[] {
  const syllables = attempt.flatMap((scores) =>
    parseSyllables(scores.syllable).map((syllable) => ({ ...syllable, scores })),
  );
  return syllables.flatMap(({ initial, final, tone, scores }, index) => {
    const next = syllables[index + 1];
    const samples: Sample[] = [{ kind: "final", id: final, score: scores.final }];
    if (initial !== "") samples.push({ kind: "initial", id: initial, score: scores.initial });
    // A third tone before another is spoken as a second, so it counts only for its pair.
    const hasSandhi = tone === 3 && next?.tone === 3;
    if (!hasSandhi) samples.push({ kind: "tone", id: String(tone), score: scores.tone });
    if (next && tone !== NEUTRAL_TONE) {
      const score = calculateMeanScore([scores.tone, next.scores.tone]);
      samples.push({ kind: "tonePair", id: `${tone}${next.tone}`, score });
    }
    return samples;
  });
}

function summarizeScores(newestFirst: readonly number[]): Omit<SoundScore, keyof Sound> {
  const scores = newestFirst.slice(0, MAX_SAMPLE_COUNT);
  const sampleCount = scores.length;
  if (sampleCount < MIN_TREND_SAMPLE_COUNT) {
    return { score: calculateMeanScore(scores), trend: null, sampleCount };
  }
  const newerCount = Math.ceil(sampleCount / 2);
  const score = calculateMeanScore(scores.slice(0, newerCount));
  return { score, trend: score - calculateMeanScore(scores.slice(newerCount)), sampleCount };
}

/** `attempts` are newest first. A sound that is in none of them is absent. */
export function calculateSoundScores(attempts: readonly ScoredSyllable[][]): SoundScore[] {
  const groups = groupBy(attempts.flatMap(listSamples), ({ kind, id }) => `${kind}/${id}`);
  return [...groups.values()].flatMap((samples) => {
    const [sound] = samples;
    return sound ? { ...sound, ...summarizeScores(samples.map(({ score }) => score)) } : [];
  });
}

/** Each sound gets one extra sample at the pass mark, so that a single slip ranks below a habit. */
export function findWeakestSound(sounds: readonly SoundScore[]): SoundScore | undefined {
  return sortBy(
    sounds,
    ({ score, sampleCount }) =>
      (score * sampleCount + PRONUNCIATION_PASS_SCORE) / (sampleCount + 1),
  )[0];
}

export function getTrendDirection({ trend }: SoundScore): "up" | "down" | "none" {
  if (trend === null || Math.abs(trend) < MIN_TREND_POINTS) return "none";
  return trend > 0 ? "up" : "down";
}
