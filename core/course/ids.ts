import { parse as parseUuid, v5 as createUuidV5 } from "uuid";

/** Progress is stored under the derived ids, so this namespace must never change. */
const COURSE_NAMESPACE = parseUuid("6f1d3c52-8a47-4b0e-9d35-2c7e5a91b804");

export function getWordId(wordKey: string): string {
  return createUuidV5(`word/${wordKey}`, COURSE_NAMESPACE);
}

export function getLessonId(lessonKey: string): string {
  return createUuidV5(`lesson/${lessonKey}`, COURSE_NAMESPACE);
}

export function getSentenceId(chinese: string, spanish: string): string {
  return createUuidV5(`sentence/${chinese}/${spanish}`, COURSE_NAMESPACE);
}

/** The id of a step, game or item. `role` must be unique within the parent. */
export function getChildId(parentId: string, role: string): string {
  return createUuidV5(`${parentId}/${role}`, COURSE_NAMESPACE);
}
