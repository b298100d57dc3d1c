import { z } from "zod";
import { isNumberedPinyin, parseSyllables } from "../chinese/syllable";
import { defineEndpoint } from "./endpoint";

export const MAX_RECORDING_SEC = 15;
export const MIN_RECORDING_SEC = 0.3;
export const MAX_TARGET_SYLLABLES = 40;
export const PRONUNCIATION_PASS_SCORE = 80;
/** A tone, initial or final under this score is highlighted as an error. */
export const PART_PASS_SCORE = 60;

const scoreSchema = z.int().min(0).max(100);

export const syllablePartSchema = z.enum(["tone", "initial", "final"]);
export type SyllablePart = z.infer<typeof syllablePartSchema>;

export const syllableScoreSchema = z.object({
  /** Numbered pinyin as in the target: `hao3`, or `nar3` as `na3 r5`. */
  syllable: z.string(),
  tone: scoreSchema,
  initial: scoreSchema,
  final: scoreSchema,
  fluency: scoreSchema,
  rhythm: scoreSchema,
  /** Where the syllable is in the learner's recording. */
  startSec: z.number(),
  endSec: z.number(),
});
export type SyllableScore = z.infer<typeof syllableScoreSchema>;

/**
 * Semitones relative to the speaker, with the same number of points for every syllable, so that
 * both curves line up by index. Null where there is no voice.
 */
const pitchCurveSchema = z.array(z.number().nullable());

export const pronunciationAttemptSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  targetText: z.string(),
  audioUrl: z.string(),
  syllableScores: z.array(syllableScoreSchema),
  overall: scoreSchema,
  userPitch: pitchCurveSchema,
  nativePitch: pitchCurveSchema,
  /** One native recording, several joined, or textbook tone shapes when there is no recording. */
  nativePitchSource: z.enum(["recording", "joined", "textbook"]),
  coachText: z.string(),
  /** The errors that the scorer is sure of and that `coachText` names. */
  corrections: z.array(z.object({ syllableIndex: z.int(), part: syllablePartSchema })),
  createdAt: z.iso.datetime(),
});
export type PronunciationAttempt = z.infer<typeof pronunciationAttemptSchema>;

export const scorePronunciationEndpoint = defineEndpoint({
  method: "POST",
  path: "/pronunciation",
  summary: "Score a recording against its pinyin. 422 when it holds no speech",
  access: "learner",
  fileField: "audio",
  body: z.object({
    targetText: z.string().trim().min(1).max(200),
    pinyin: z
      .string()
      .trim()
      .max(400)
      .refine(isNumberedPinyin, {
        error: "Escribe el pinyin con números de tono, como «ni3 hao3».",
        abort: true,
      })
      .refine(
        (pinyin) => parseSyllables(pinyin).length <= MAX_TARGET_SYLLABLES,
        `La frase puede tener hasta ${MAX_TARGET_SYLLABLES} sílabas.`,
      ),
    wordId: z.uuid().optional(),
    sentenceId: z.uuid().optional(),
  }),
  response: pronunciationAttemptSchema,
});
