import { createWordToken } from "@tonada/core/chinese/tokens";
import type { DraftStep, LessonDraft } from "@tonada/core/contract/editor/lessonDraft";
import type { LessonBundle, LessonContent } from "@tonada/core/contract/lesson";
import type { Token } from "@tonada/core/contract/text";
import { checkLessonDraft } from "@tonada/core/course/editing/checkLessonDraft";
import { convertToDraft } from "@tonada/core/course/editing/lessonDraft";
import { listTaughtWordIds } from "@tonada/core/course/taughtWords";
import { listHandwritingWords } from "@tonada/core/course/lessons/collectGameMaterial";
import { eq } from "drizzle-orm";
import { isDeepStrictEqual } from "node:util";
import { buildLessonBundle } from "../../course/lessonBundle";
import { serializeLesson } from "../../course/lessons";
import { storeLessonVersions } from "../../course/storeLessonVersions";
import { lessons } from "../../course/tables";
import { findWordRows } from "../../course/words";
import type { Queryable } from "../../database/database";
import { loadCharacterData } from "../characters";
import type { DocumentType } from "../documents/DocumentType";
import { loadDocumentState, requireContent } from "../documents/readDocument";
import { buildContent, getHeading, getStoredLesson } from "./lessonRows";
import { loadLessonVocabulary } from "./lessonVocabulary";

export async function listPreviewWords(
  database: Queryable,
  { steps }: LessonContent,
): Promise<Token[]> {
  const wordIds = listTaughtWordIds(steps);
  const rows = await findWordRows(database, wordIds);
  const taughtWords = wordIds.flatMap((wordId) => rows.filter(({ id }) => id === wordId));
  return taughtWords.length > 0 ? taughtWords.map(createWordToken) : listHandwritingWords(steps);
}

function describeStepChanges(before: readonly DraftStep[], after: readonly DraftStep[]): string[] {
  const [beforeIds, afterIds] = [before.map(({ id }) => id), after.map(({ id }) => id)];
  const edits = after.flatMap((step, index) => {
    const previous = before.find(({ id }) => id === step.id);
    if (isDeepStrictEqual(previous, step)) return [];
    return `Paso ${index + 1} ${previous ? "editado" : "añadido"}`;
  });
  const removals = beforeIds.flatMap((id, index) =>
    afterIds.includes(id) ? [] : `Paso ${index + 1} quitado`,
  );
  const isReordered = !isDeepStrictEqual(
    beforeIds.filter((id) => afterIds.includes(id)),
    afterIds.filter((id) => beforeIds.includes(id)),
  );
  return [...edits, ...removals, ...(isReordered ? ["Orden de los pasos"] : [])];
}

export const lessonDocumentType: DocumentType<LessonDraft> = {
  kind: "lesson",

  async findStored(database, id) {
    const { content, published, sourceHash, ...lesson } = await getStoredLesson(database, id);
    if (!content) return null;
    return {
      content: { ...getHeading(lesson), ...convertToDraft(content) },
      published,
      sourceHash,
    };
  },

  async listProblems(database, id, draft) {
    const lesson = await getStoredLesson(database, id);
    const { wordsById, taughtByEndOfUnit } = await loadLessonVocabulary(database, lesson);
    const ownWords = listTaughtWordIds(draft.steps).flatMap(
      (wordId) => wordsById.get(wordId) ?? [],
    );
    return checkLessonDraft(draft, buildContent(lesson, draft), {
      levelId: lesson.levelId,
      unitNumber: lesson.unitNumber,
      wordsById,
      taughtWords: [...taughtByEndOfUnit, ...ownWords],
      hasStrokes: (await loadCharacterData(database)).hasStrokes,
    });
  },

  describeChanges(before, after) {
    const hasChanged = (field: keyof LessonDraft): boolean =>
      !isDeepStrictEqual(before[field], after[field]);
    return [
      ...(hasChanged("title") || hasChanged("traditionalTitle") ? ["Título"] : []),
      ...(hasChanged("skill") ? ["Destreza"] : []),
      ...(hasChanged("extraSentences") ? ["Frases sueltas"] : []),
      ...describeStepChanges(before.steps, after.steps),
    ];
  },

  async publish(transaction, id, draft, now) {
    const lesson = await getStoredLesson(transaction, id);
    const content = buildContent(lesson, draft);
    const previewWords = await listPreviewWords(transaction, content);
    const version = lesson.version + 1;
    await transaction
      .update(lessons)
      .set({ ...getHeading(draft), previewWords, version, published: true, editedAt: now })
      .where(eq(lessons.id, id));
    await storeLessonVersions(transaction, [{ ...lesson, version, content }], now);
  },

  async withdraw(transaction, id, now) {
    await transaction
      .update(lessons)
      .set({ published: false, editedAt: now })
      .where(eq(lessons.id, id));
  },

  async deleteUnpublished(transaction, id) {
    await transaction.delete(lessons).where(eq(lessons.id, id));
  },
};

export async function buildPreviewBundle(database: Queryable, id: string): Promise<LessonBundle> {
  const lesson = await getStoredLesson(database, id);
  const draft = requireContent(await loadDocumentState(database, lessonDocumentType, id));
  const summary = { ...serializeLesson(lesson, lesson.position), ...getHeading(draft) };
  return buildLessonBundle(database, { summary, content: buildContent(lesson, draft) });
}
