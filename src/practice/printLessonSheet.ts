import { listSheetCharacters, type WordCharacter } from "@tonada/core/practice/writingPractice";
import { getCharacterQuery } from "@/src/api/characters";
import { getErrorStatus } from "@/src/api/errors";
import { getLessonQuery } from "@/src/api/lessons";
import { queryClient } from "@/src/api/queryClient";
import { printHtml } from "@/src/files/printHtml";
import { usePreferences } from "@/src/settings/preferences";
import { renderSheetHtml, type SheetCharacter } from "./sheetHtml";

/** Null for one of the few characters that have no stroke data. */
async function loadStrokes(character: WordCharacter): Promise<SheetCharacter | null> {
  try {
    return {
      ...character,
      ...(await queryClient.ensureQueryData(getCharacterQuery(character.hanzi))),
    };
  } catch (error) {
    if (getErrorStatus(error) === 404) return null;
    throw error;
  }
}

/** Opens the print dialog. Returns false, without opening it, if the lesson has no character. */
export async function printLessonSheet(lessonId: string): Promise<boolean> {
  const preferences = usePreferences.getState();
  const bundle = await queryClient.ensureQueryData(getLessonQuery(lessonId));
  const results = await Promise.all(
    listSheetCharacters(bundle, preferences.script).map(loadStrokes),
  );
  const characters = results.filter((character) => character !== null);
  if (characters.length === 0) return false;
  await printHtml(renderSheetHtml(bundle.lesson, characters, preferences));
  return true;
}
