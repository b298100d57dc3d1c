import path from "node:path";
import { formatRichText, formatTokens } from "@tonada/core/chinese/tokens";
import type { ItemContent } from "@tonada/core/contract/game";
import type { WordItemContext } from "@tonada/core/course/games/itemFactory";
import { createWordPool, type PoolWord } from "@tonada/core/course/games/wordPool";
import { getLessonId, getSentenceId, getWordId } from "@tonada/core/course/ids";
import { buildVocabulary } from "@tonada/core/course/lessons/buildVocabulary";
import { parseCourse } from "@tonada/core/course/parsing/parseCourse";
import { createRandom } from "@tonada/core/course/random";
import { resolveSentence } from "@tonada/core/course/text/resolveSentence";
import { createCharacterData } from "@tonada/server/course/characterData";
import { readCourseFiles } from "@tonada/server/course/readCourse";

/** The words and plans of the repository's own course, without its lessons built. */
export const COURSE_DIRECTORY = path.join(import.meta.dirname, "../../course");
export const characterData = createCharacterData();
export const courseSource = parseCourse(await readCourseFiles(COURSE_DIRECTORY), () => {});
export const { lexicon, words } = buildVocabulary(courseSource, characterData, () => {});
export const pool = createWordPool(words);

export function throwError(message: string): never {
  throw new Error(message);
}

export function getWord(key: string): PoolWord {
  return pool.findWord(getWordId(key)) ?? throwError(`No lesson teaches the key "${key}"`);
}

export function buildSentence(chinese: string, spanish = "") {
  const tokens = resolveSentence(chinese, lexicon, throwError);
  return { id: getSentenceId(chinese, spanish), tokens, spanish };
}

/** Contexts that differ only in their seed. The focus words are each other's first candidates. */
export function listSeededContexts(...focusKeys: string[]): WordItemContext[] {
  return Array.from({ length: 40 }, (_, seed) => {
    const parentId = getLessonId(`seed ${seed}`);
    const focusWords = focusKeys.map(getWord);
    const random = createRandom(parentId);
    return { parentId, random, pool, levelId: 2, lastTaughtOrder: 500, focusWords };
  });
}

export function formatContent(content: ItemContent): string {
  if (content.kind === "prose") return formatRichText(content.text, "simplified");
  if (content.kind === "tone") return String(content.tone);
  return "tokens" in content ? formatTokens(content.tokens, "simplified") : content.kind;
}
