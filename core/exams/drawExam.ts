import type { ExamTask } from "../contract/exam";
import { groupBy, listIndexes, sortBy } from "../course/collections";
import { collectItems } from "../course/games/itemFactory";
import type { Random } from "../course/random";
import type { Candidate, ExamContext, ExamLesson, ListCandidates } from "./candidate";
import type { ExamFormat, QuestionType } from "./examFormats";
import {
  listSentenceListeningCandidates,
  listWordListeningCandidates,
} from "./listeningCandidates";
import {
  listBlankCandidates,
  listPassageCandidates,
  listWordMeaningCandidates,
} from "./readingCandidates";
import { listDictationCandidates, listToneCandidates } from "./soundCandidates";
import {
  listCopyCandidates,
  listMemoryCandidates,
  listOrderCandidates,
  listStrokeCountCandidates,
} from "./writingCandidates";

export interface DrawnTask extends ExamTask {
  topic: string;
}

const CANDIDATE_LISTERS: Record<QuestionType, ListCandidates> = {
  wordListening: listWordListeningCandidates,
  sentenceListening: listSentenceListeningCandidates,
  wordMeaning: listWordMeaningCandidates,
  sentenceBlank: listBlankCandidates,
  passage: listPassageCandidates,
  sentenceOrder: listOrderCandidates,
  characterFromMemory: listMemoryCandidates,
  tone: listToneCandidates,
  dictation: listDictationCandidates,
  strokeCount: listStrokeCountCandidates,
  characterCopy: listCopyCandidates,
};

/** Bounds the content that one sitting loads, whatever the size of the level. */
const SAMPLE_SIZE_PER_SKILL = 24;

/** What moves a candidate back in the drawing order. Each exceeds any candidate's index. */
const PENALTIES = { fallback: 2000, recentTopic: 1000 };

/** A stratified sample of `lessons`, which are in course order, so that it spans the level. */
export function sampleLessons<Lesson extends Pick<ExamLesson, "skill">>(
  lessons: readonly Lesson[],
  random: Random,
): Lesson[] {
  return [...groupBy(lessons, (lesson) => lesson.skill).values()].flatMap((group) => {
    const stratumCount = Math.min(group.length, SAMPLE_SIZE_PER_SKILL);
    const getStartIndex = (stratumIndex: number): number =>
      Math.floor((stratumIndex * group.length) / stratumCount);
    return listIndexes(stratumCount).flatMap((stratumIndex) => {
      const stratum = group.slice(getStartIndex(stratumIndex), getStartIndex(stratumIndex + 1));
      return random.shuffle(stratum).slice(0, 1);
    });
  });
}

/** Has fewer tasks than `format` when `lessons` lack material. `recentTopics` are drawn last. */
export function drawExam(
  format: ExamFormat,
  lessons: readonly ExamLesson[],
  recentTopics: ReadonlySet<string>,
  context: ExamContext,
): DrawnTask[] {
  const { random } = context;
  const usedTopics = new Set<string>();
  const getPenalty = ({ topic, isFallback }: Candidate): number =>
    (isFallback ? PENALTIES.fallback : 0) + (recentTopics.has(topic) ? PENALTIES.recentTopic : 0);

  return format.parts.flatMap(({ section, questionType, questionCount }) => {
    // Ranking by the index within a lesson takes one from every lesson before a second from any.
    const candidates = random.shuffle(lessons).flatMap((lesson) =>
      random.shuffle(CANDIDATE_LISTERS[questionType](lesson, context)).map((candidate, index) => ({
        ...candidate,
        lessonId: lesson.id,
        rank: index + getPenalty(candidate),
      })),
    );
    const ranked = sortBy(candidates, ({ rank }) => rank);
    return collectItems(ranked, questionCount, ({ topic, lessonId, passage = [], buildItem }) => {
      const item = usedTopics.has(topic) ? null : buildItem();
      if (!item) return null;
      // A gap and a question about the missing word would each give the other's answer away.
      const wordTopic = (item.kind === "choice" && item.wordId) || topic;
      if (usedTopics.has(wordTopic)) return null;
      usedTopics.add(topic).add(wordTopic);
      return { section, topic, lessonId, passage, item };
    });
  });
}
