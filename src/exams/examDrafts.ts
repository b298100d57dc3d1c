import type { ExamAnswers } from "@tonada/core/contract/exam";
import { createDocumentStore } from "@/src/storage/createDocumentStore";

/** What the learner did in a sitting on this device, whether or not the server has it yet. */
export interface ExamDraft {
  /** The question on screen. One past the last is the answer sheet. */
  questionIndex: number;
  answers: ExamAnswers;
}

const draftStore = createDocumentStore("exam-drafts");

export async function loadExamDraft(sittingId: string): Promise<ExamDraft> {
  const storedJson = await draftStore.getItem(sittingId);
  return storedJson ? (JSON.parse(storedJson) as ExamDraft) : { questionIndex: 0, answers: {} };
}

export function saveExamDraft(sittingId: string, draft: ExamDraft): Promise<void> {
  return draftStore.setItem(sittingId, JSON.stringify(draft));
}

export function removeExamDraft(sittingId: string): Promise<void> {
  return draftStore.removeItem(sittingId);
}
