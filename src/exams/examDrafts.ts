import type { ExamAnswers } from "@tonada/core/contract/exam";
import { createDocumentStore } from "@/src/storage/createDocumentStore";
import { readJsonDocument } from "@/src/storage/readJsonDocument";

/** A sitting on this device. Only the answers that the server lacks are stored. */
export interface ExamDraft {
  /** The question on screen. One past the last is the answer sheet. */
  questionIndex: number;
  answers: ExamAnswers;
}

const draftStore = createDocumentStore("exam-drafts");

export async function loadExamDraft(sittingId: string): Promise<ExamDraft> {
  const storedDraft = await readJsonDocument<ExamDraft>(draftStore, sittingId);
  return storedDraft ?? { questionIndex: 0, answers: {} };
}

export function saveExamDraft(sittingId: string, draft: ExamDraft): Promise<void> {
  return draftStore.setItem(sittingId, JSON.stringify(draft));
}

export function removeExamDraft(sittingId: string): Promise<void> {
  return draftStore.removeItem(sittingId);
}

export function removeAllExamDrafts(): Promise<void> {
  return draftStore.clear();
}
