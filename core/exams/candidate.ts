import { planPlayback } from "../chinese/playbackPlan";
import type { ExamItem, Passage } from "../contract/exam";
import type { GameItem, GameType, ItemContent } from "../contract/game";
import type { LessonContent, LessonSummary } from "../contract/lesson";
import type { RecordingIndex } from "../contract/media";
import type { Token } from "../contract/text";
import type { WordItemContext } from "../course/games/itemFactory";
import type { PoolWord } from "../course/games/wordPool";
import { listTaughtWordIds } from "../course/taughtWords";

export type ExamLesson = Pick<LessonSummary, "id" | "skill"> & LessonContent;

export interface ExamContext extends WordItemContext {
  recordings: RecordingIndex;
  /** By hanzi, for the characters of the lessons' handwriting steps that have stroke data. */
  strokeCounts: ReadonlyMap<string, number>;
}

/** A question that could be asked. Its item is built only if it is drawn. */
export interface Candidate {
  /** The word, sentence, text or character. A sitting asks about each topic at most once. */
  topic: string;
  /** A substitute for a listening question without a recording. Drawn only if needed. */
  isFallback?: boolean;
  passage?: Passage;
  buildItem: () => ExamItem | null;
}

export type ListCandidates = (lesson: ExamLesson, context: ExamContext) => Candidate[];

export function listGameItems({ games }: ExamLesson, type: GameType): GameItem[] {
  return games.filter((game) => game.type === type).flatMap((game) => game.items);
}

export function listTaughtWords({ steps }: ExamLesson, { pool }: ExamContext): PoolWord[] {
  return listTaughtWordIds(steps).flatMap((wordId) => pool.findWord(wordId) ?? []);
}

/** Null when some sound of `tokens` has no recording. */
export function findAudioContent(
  tokens: readonly Token[],
  { recordings }: ExamContext,
  sentenceId?: string,
): ItemContent | null {
  const plan = planPlayback(tokens, recordings, sentenceId);
  return plan && { kind: "recordings", recordings: plan.clips.map((clip) => clip.recording) };
}
