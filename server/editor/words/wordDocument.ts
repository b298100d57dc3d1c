import type { WordDraft } from "@tonada/core/contract/editor/word";
import type { CharacterData } from "@tonada/core/course/characterData";
import { findMeaningsProblem } from "@tonada/core/course/checks/checkBlock";
import { listStrokeProblems } from "@tonada/core/course/checks/checkCoverage";
import { foldText } from "@tonada/core/course/editing/foldText";
import { and, eq, ne } from "drizzle-orm";
import { isDeepStrictEqual } from "node:util";
import { words } from "../../course/tables";
import { findWordRows } from "../../course/words";
import { ApiError } from "../../http/ApiError";
import { loadCharacterData } from "../characters";
import type { DocumentType } from "../documents/DocumentType";
import { convertToStoredWord, listWordLessons, publishWords } from "./wordRows";

/** As the history and the spreadsheet's header name them. */
export const WORD_FIELD_NAMES: Record<keyof WordDraft, string> = {
  simplified: "Simplificado",
  traditional: "Tradicional",
  pinyinNumbered: "Pinyin",
  spanishMeanings: "Significados",
  partOfSpeech: "Categoría",
  levelId: "Nivel",
  measureWords: "Clasificadores",
  explanation: "Explicación",
  synonymIds: "Sinónimos",
};
const WORD_FIELDS = Object.keys(WORD_FIELD_NAMES) as (keyof WordDraft)[];

/** Two entries may share hanzi and reading only if they mean different things, as with 花. */
function getEntryKey(word: WordDraft): string {
  return foldText(word.simplified + word.pinyinNumbered + word.spanishMeanings.join(""));
}

/** `otherWords` must include every other published word with the same hanzi. */
export function checkWord(
  word: WordDraft,
  otherWords: readonly WordDraft[],
  { hasStrokes }: CharacterData,
): string[] {
  const problems = listStrokeProblems(word.simplified + word.traditional, hasStrokes);
  if (otherWords.some((other) => getEntryKey(other) === getEntryKey(word))) {
    problems.push(`${word.simplified} ya existe con la misma lectura y los mismos significados.`);
  }
  return problems.concat(findMeaningsProblem(word.spanishMeanings.join()) ?? []);
}

export const wordDocumentType: DocumentType<WordDraft> = {
  kind: "word",

  async findStored(database, id) {
    const [row] = await findWordRows(database, [id]);
    return row ? convertToStoredWord(row) : null;
  },

  async listProblems(database, id, word) {
    const homographs = await database
      .select()
      .from(words)
      .where(
        and(eq(words.simplified, word.simplified), eq(words.published, true), ne(words.id, id)),
      );
    const messages = checkWord(word, homographs, await loadCharacterData(database));
    return messages.map((message) => ({ message }));
  },

  describeChanges(before, after) {
    const changedFields = WORD_FIELDS.filter(
      (field) => !isDeepStrictEqual(before[field], after[field]),
    );
    return changedFields.map((field) => WORD_FIELD_NAMES[field]);
  },

  publish: (transaction, id, content, now) => publishWords(transaction, [{ id, content }], now),

  async withdraw(transaction, id, now) {
    const [lesson, ...otherLessons] = await listWordLessons(transaction, id);
    if (lesson) {
      const others = otherLessons.length > 0 ? ` y en ${otherLessons.length} más` : "";
      const message = `La palabra sale en la lección «${lesson.title}»${others}. Quítala de ahí primero.`;
      throw new ApiError(409, "word_in_use", message);
    }
    // Without a level it is in no exam and no count. Its draft keeps the level for republishing.
    await transaction
      .update(words)
      .set({ published: false, levelId: null, editedAt: now })
      .where(eq(words.id, id));
  },
};
