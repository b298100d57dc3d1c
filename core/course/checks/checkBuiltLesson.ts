import type { LessonContent } from "../../contract/lesson";
import type { CompiledLesson } from "../compiledCourse";
import { MAX_SPOKEN_SYLLABLES } from "../lessons/buildSentenceSpeech";
import { listSounds } from "../lessons/collectGameMaterial";
import { getKeyHanzi } from "../parsing/sourceLines";
import { filterNodes, listValues, type LessonSource } from "../parsing/sourceNodes";
import { checkLessonContent } from "./checkLessonContent";
import type { CheckContext } from "./checkSource";

export function lacksSpokenSentence(levelId: number, { steps }: LessonContent): boolean {
  return levelId > 0 && !steps.some((step) => "sentenceId" in step && step.sentenceId);
}

export function checkBuiltLesson(
  { levelId, content }: CompiledLesson,
  { location, blocks }: LessonSource,
  { report }: CheckContext,
): void {
  for (const message of checkLessonContent(content)) report(location, message);

  if (lacksSpokenSentence(levelId, content)) {
    report(location, `Falta una frase de hasta ${MAX_SPOKEN_SYLLABLES} sílabas para decir.`);
  }

  const shownHanzi = new Set(listSounds(content.steps).map((token) => token.simplified));
  for (const block of levelId === 0 ? filterNodes(blocks, "repaso") : []) {
    for (const key of listValues([block], "repaso")) {
      if (shownHanzi.has(getKeyHanzi(key))) continue;
      report(block.location, `${key} no sale en ningún «ejemplo:», «decir:» o «carácter:».`);
    }
  }
}
