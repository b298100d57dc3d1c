import type { Fact } from "../contract/fact";
import type { ExamPlan, PracticeRecord, RecordOfKind } from "../contract/practiceRecord";
import { scoreStrokes } from "../rules/lessonScore";
import type { FactOutcome } from "../rules/pendingFacts";

/** The record that `fact` sets, if it sets one. */
export function createPracticeRecord(fact: Fact, { answer }: FactOutcome): PracticeRecord | null {
  const source = { changedAt: fact.at, factId: fact.id };
  switch (fact.type) {
    case "gameAnswered":
    case "itemPractised": {
      // A lesson repeats a missed item minutes after showing its answer, so that closes nothing.
      if (!answer || (answer.isCorrect && fact.type === "gameAnswered")) return null;
      const mistake = { key: fact.itemId, lessonId: fact.lessonId, levelId: answer.levelId };
      return { ...source, ...mistake, kind: "mistake", isOpen: !answer.isCorrect };
    }
    case "mistakeDismissed": {
      const { itemId: key, lessonId, levelId } = fact;
      return { ...source, kind: "mistake", key, lessonId, levelId, isOpen: false };
    }
    case "lessonSaved": {
      const { lessonId: key, levelId, isSaved } = fact;
      return { ...source, kind: "savedLesson", key, levelId, isSaved };
    }
    case "handwritingAttempted":
      return {
        ...source,
        kind: "character",
        key: fact.hanzi,
        score: scoreStrokes(fact.strokeResults),
      };
    case "examPlanSet":
      return { ...source, kind: "examPlan", key: "examPlan", plan: fact.plan };
    default:
      return null;
  }
}

/** Fact ids break ties, so the order of arrival does not matter. */
export function isNewerRecord(record: PracticeRecord, other: PracticeRecord | undefined): boolean {
  if (other === undefined) return true;
  if (record.changedAt === other.changedAt) return record.factId > other.factId;
  return record.changedAt > other.changedAt;
}

/** Newest first. */
export function listRecords<Kind extends PracticeRecord["kind"]>(
  records: readonly PracticeRecord[],
  kind: Kind,
): RecordOfKind<Kind>[] {
  return records
    .filter((record): record is RecordOfKind<Kind> => record.kind === kind)
    .sort((first, second) => (isNewerRecord(first, second) ? -1 : 1));
}

export function listOpenMistakes(records: readonly PracticeRecord[]): RecordOfKind<"mistake">[] {
  return listRecords(records, "mistake").filter(({ isOpen }) => isOpen);
}

export function listSavedLessons(
  records: readonly PracticeRecord[],
): RecordOfKind<"savedLesson">[] {
  return listRecords(records, "savedLesson").filter(({ isSaved }) => isSaved);
}

export function findExamPlan(records: readonly PracticeRecord[]): ExamPlan | null {
  return listRecords(records, "examPlan")[0]?.plan ?? null;
}
