import * as auth from "@tonada/core/contract/auth";
import { getCharacterEndpoint } from "@tonada/core/contract/character";
import * as diploma from "@tonada/core/contract/diploma";
import * as editorAccount from "@tonada/core/contract/editor/account";
import * as editorCharacter from "@tonada/core/contract/editor/character";
import type { DocumentEndpoints } from "@tonada/core/contract/editor/document";
import * as editorLesson from "@tonada/core/contract/editor/lesson";
import * as reviewQueue from "@tonada/core/contract/editor/reviewQueue";
import * as studio from "@tonada/core/contract/editor/studio";
import * as editorWord from "@tonada/core/contract/editor/word";
import * as wordSheet from "@tonada/core/contract/editor/wordSheet";
import type { Endpoint } from "@tonada/core/contract/endpoint";
import * as exam from "@tonada/core/contract/exam";
import { getLeaderboardEndpoint } from "@tonada/core/contract/leaderboard";
import { getLessonEndpoint, listLessonsEndpoint } from "@tonada/core/contract/lesson";
import { getVideoEndpoint } from "@tonada/core/contract/media";
import * as mediaFile from "@tonada/core/contract/mediaFile";
import { setPasswordEndpoint } from "@tonada/core/contract/profile";
import { scorePronunciationEndpoint } from "@tonada/core/contract/pronunciation";
import { createReportEndpoint } from "@tonada/core/contract/report";
import { getSoundDrillEndpoint } from "@tonada/core/contract/sound";
import { submitPurchaseEndpoint } from "@tonada/core/contract/subscription";
import { syncEndpoint } from "@tonada/core/contract/sync";
import { updateAccountEndpoint } from "@tonada/core/contract/user";
import * as word from "@tonada/core/contract/word";
import { randomUUID } from "node:crypto";
import type { RawInput } from "./apiClient";
import { MANGO } from "./editing";
import { buildFact } from "./facts";
import { PAID_CONTENT, type SampleData } from "./sampleData";
import { buildSpeechUpload } from "./speechUpload";

type SampleRequest = [Endpoint, RawInput];

const { levelId, lessonId, wordId } = PAID_CONTENT;
const SPEECH_UPLOAD = buildSpeechUpload();
const WORD_SHEET = Buffer.from("simplificado,pinyin,significados\n芒果,mángguǒ,mango");
const STROKE_FILE = Buffer.from('{"strokes":["M 0 0 L 9 9 Z"],"medians":[[[0,0],[9,9]]]}');
const LESSON_FIELDS = { title: "Clase", traditionalTitle: "Clase", skill: "vocab" };
const LESSON_DRAFT = {
  ...LESSON_FIELDS,
  steps: [{ id: randomUUID(), kind: "word", wordId, sentences: [] }],
  extraSentences: [],
};
const UNIT = { levelId, unitNumber: 1, unitTitle: "En clase" };

function listAccountRequests({ owner, signInCode, proof }: SampleData): SampleRequest[] {
  const { email, tokens } = owner;
  const items = [buildFact({ type: "wordAdded", wordId })];
  return [
    [auth.requestCodeEndpoint, { body: { email } }],
    [auth.createSessionEndpoint, { body: { email, code: signInCode } }],
    [auth.refreshSessionEndpoint, { body: tokens }],
    [auth.signOutEndpoint, { body: tokens }],
    [updateAccountEndpoint, { body: { displayName: "Ana", startLevel: 1, reminderTime: "09:00" } }],
    [setPasswordEndpoint, { body: { password: "otra contraseña" } }],
    [submitPurchaseEndpoint, { body: { proof } }],
    [syncEndpoint, { body: { items, since: 0, userId: owner.id } }],
  ];
}

function listStudyRequests({ videoId }: SampleData): SampleRequest[] {
  const report = { lessonId, wordId, hanzi: "人", category: "audio", comment: "No se oye." };
  return [
    [listLessonsEndpoint, { query: { levelId } }],
    [getLessonEndpoint, { params: { id: lessonId } }],
    [getVideoEndpoint, { params: { id: videoId } }],
    [word.listWordsEndpoint, { query: { levelId, q: "profesor" } }],
    [word.getDictionaryEntryEndpoint, { params: { id: wordId } }],
    [word.getSyllableEndpoint, { params: { syllable: "lao" } }],
    [getCharacterEndpoint, { params: { hanzi: "人" } }],
    [getLeaderboardEndpoint, { query: { scope: "lesson", lessonId, country: "MX" } }],
    [scorePronunciationEndpoint, { ...SPEECH_UPLOAD, body: { ...SPEECH_UPLOAD.body, wordId } }],
    [getSoundDrillEndpoint, { query: { kind: "tone", id: "3" } }],
    [createReportEndpoint, { body: report }],
  ];
}

function listExamRequests({ sittingId, diplomaId, serial }: SampleData): SampleRequest[] {
  const params = { id: sittingId };
  const body = { answers: { 0: { indexes: [0], strokes: [[[0, 0]]] } } };
  return [
    [exam.getExamOverviewEndpoint, { params: { levelId } }],
    [exam.startSittingEndpoint, { body: { levelId } }],
    [exam.getSittingEndpoint, { params }],
    [exam.saveExamAnswersEndpoint, { params, body }],
    [exam.finishSittingEndpoint, { params, body }],
    [exam.getExamAudioEndpoint, { params: { ...params, questionIndex: 0, clipIndex: 0 } }],
    [diploma.issueDiplomaEndpoint, { body: { levelId, fullName: "Ana Ruiz" } }],
    [diploma.renameDiplomaEndpoint, { params: { id: diplomaId }, body: { fullName: "Ana Ruiz" } }],
    [diploma.verifyDiplomaEndpoint, { params: { serial } }],
  ];
}

function listFileRequests({ fileNames, signedQuery }: SampleData): SampleRequest[] {
  return [
    [mediaFile.getPublicFileEndpoint, { params: { fileName: fileNames.public } }],
    [mediaFile.getPrivateFileEndpoint, { params: { fileName: fileNames.private } }],
    [
      mediaFile.getProtectedFileEndpoint,
      { params: { fileName: fileNames.protected }, query: signedQuery },
    ],
  ];
}

function listDocumentRequests<Content>(
  endpoints: DocumentEndpoints<Content>,
  id: string,
  content: object,
): SampleRequest[] {
  const params = { id };
  const change = { action: "save", content };
  return [
    [endpoints.get, { params }],
    [endpoints.change, { params, body: { baseRevision: 0, change, note: "Revisado." } }],
    [endpoints.delete, { params, body: { baseRevision: 0 } }],
  ];
}

function listLessonEditorRequests(): SampleRequest[] {
  const params = { id: lessonId };
  return [
    ...listDocumentRequests(editorLesson.lessonDocumentEndpoints, lessonId, LESSON_DRAFT),
    [editorLesson.listEditorLessonsEndpoint, { query: { levelId } }],
    [editorLesson.createLessonEndpoint, { body: { ...UNIT, ...LESSON_FIELDS, wordIds: [wordId] } }],
    [editorLesson.generateWordStepsEndpoint, { params, body: { wordId } }],
    [editorLesson.generateExercisesEndpoint, { params, body: LESSON_DRAFT }],
    [editorLesson.previewLessonEndpoint, { params }],
    [editorLesson.moveLessonEndpoint, { params, body: { unitNumber: 1, index: 0 } }],
    [editorLesson.renameUnitEndpoint, { body: UNIT }],
  ];
}

function listWordEditorRequests(): SampleRequest[] {
  return [
    ...listDocumentRequests(editorWord.wordDocumentEndpoints, wordId, MANGO),
    ...listDocumentRequests(editorCharacter.characterDocumentEndpoints, "人", { strokes: [] }),
    [editorWord.listWordLessonsEndpoint, { params: { id: wordId } }],
    [editorWord.proposeWordFormsEndpoint, { query: { simplified: "芒果" } }],
    [editorCharacter.readStrokeFileEndpoint, { file: STROKE_FILE }],
    [wordSheet.checkWordImportEndpoint, { file: WORD_SHEET }],
    [wordSheet.importWordsEndpoint, { file: WORD_SHEET, body: { fingerprint: "0" } }],
    [wordSheet.exportWordsEndpoint, { query: { format: "csv", levelId } }],
  ];
}

function listAdministrationRequests({ owner, reportId }: SampleData): SampleRequest[] {
  const params = { id: owner.id };
  const lastDate = `${new Date().getFullYear() + 1}-06-30`;
  const resolution = { baseStatus: "open", status: "resolved", note: "Corregido." };
  return [
    [editorAccount.listAccountsEndpoint, { query: { email: owner.email } }],
    [editorAccount.grantPremiumEndpoint, { params, body: { lastDate } }],
    [editorAccount.revokePremiumEndpoint, { params }],
    [editorAccount.setRoleEndpoint, { params, body: { role: "editor" } }],
    [reviewQueue.listReportsEndpoint, { query: { status: "open", levelId, pageIndex: 0 } }],
    [reviewQueue.updateReportEndpoint, { params: { id: reportId }, body: resolution }],
  ];
}

function listStudioRequests({ renderId }: SampleData): SampleRequest[] {
  const timing = {
    spanishEndSec: 1,
    cues: [
      { startSec: 1, endSec: 2 },
      { startSec: 2, endSec: 3 },
    ],
  };
  const body = { baseRevision: 0, change: { action: "save", timing } };
  const { file } = SPEECH_UPLOAD;
  return [
    [studio.listStudioQueueEndpoint, { query: { levelId, q: "a", afterId: wordId, pageIndex: 0 } }],
    [studio.getSubjectEndpoint, { params: { id: wordId }, query: { kind: "video" } }],
    [studio.uploadTakeEndpoint, { params: { id: wordId, part: "spanish" }, file }],
    [studio.changeRenderEndpoint, { params: { id: renderId }, body }],
  ];
}

/** Valid input for `endpoint` that refers to paid content or to the owner's data. Empty if unlisted. */
export function getSampleInput(endpoint: Endpoint, data: SampleData): RawInput {
  const inputsByEndpoint = new Map([
    ...listAccountRequests(data),
    ...listStudyRequests(data),
    ...listExamRequests(data),
    ...listFileRequests(data),
    ...listLessonEditorRequests(),
    ...listWordEditorRequests(),
    ...listAdministrationRequests(data),
    ...listStudioRequests(data),
  ]);
  return inputsByEndpoint.get(endpoint) ?? {};
}
