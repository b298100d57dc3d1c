import { z } from "zod";
import { collectReferences } from "../../course/contentReferences";
import { gameSchema } from "../game";
import { skillSchema } from "../lesson";
import { stepSchema } from "../step";
import { sentenceSchema, tokensSchema } from "../text";
import { hasValidReading, INVALID_READING_MESSAGE } from "./word";

export const MAX_TITLE_LENGTH = 120;
export const titleSchema = z
  .string()
  .trim()
  .min(1, "Escribe un título.")
  .max(MAX_TITLE_LENGTH, `El título puede tener hasta ${MAX_TITLE_LENGTH} caracteres.`);

const draftSentenceSchema = sentenceSchema.omit({ id: true });
export type DraftSentence = z.infer<typeof draftSentenceSchema>;

const sentences = z.array(draftSentenceSchema).max(20);
const [word, pronunciation, handwriting, grammar, card, reading, compose, game] =
  stepSchema.options;

/** A step that holds its own sentences or game, where a published one refers to them by id. */
export const draftStepSchema = z.discriminatedUnion("kind", [
  word.omit({ sentenceIds: true }).extend({ sentences }),
  pronunciation.omit({ wordId: true, sentenceId: true }),
  handwriting,
  grammar.omit({ sentenceIds: true }).extend({ sentences }),
  card,
  reading.extend({ lines: z.array(draftSentenceSchema.extend({ speaker: tokensSchema })).max(60) }),
  compose.omit({ sentenceIds: true }).extend({ sentences }),
  game.extend(gameSchema.pick({ type: true, items: true }).shape),
]);
export type DraftStep = z.infer<typeof draftStepSchema>;
export type DraftStepOfKind<Kind extends DraftStep["kind"]> = Extract<DraftStep, { kind: Kind }>;

function hasValidReadings(steps: DraftStep[]): boolean {
  const writtenWords = steps.flatMap((step) => (step.kind === "handwriting" ? step.word : []));
  return [...collectReferences(steps).tokenRuns.flat(), ...writtenWords].every(hasValidReading);
}

/** A draft may be incomplete. `checkLessonDraft` lists what it lacks to be published. */
export const lessonDraftSchema = z.object({
  title: titleSchema,
  traditionalTitle: titleSchema,
  skill: skillSchema,
  steps: z
    .array(draftStepSchema)
    .max(100, "Una lección puede tener hasta 100 pasos.")
    .refine(hasValidReadings, INVALID_READING_MESSAGE),
  /** Sentences that no step shows. They feed the games and the dictionary's examples. */
  extraSentences: sentences,
});
export type LessonDraft = z.infer<typeof lessonDraftSchema>;
