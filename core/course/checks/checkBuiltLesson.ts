import type { CompiledLesson } from "../compiledCourse";
import { MAX_SPOKEN_SYLLABLES } from "../lessons/buildSentenceSpeech";
import { listSounds } from "../lessons/collectGameMaterial";
import { getKeyHanzi } from "../parsing/sourceLines";
import { filterNodes, listValues, type LessonSource } from "../parsing/sourceNodes";
import { checkLessonContent } from "./checkLessonContent";
import type { CheckContext } from "./checkSource";

export function checkBuiltLesson(
  { levelId, content }: CompiledLesson,
  { location, blocks }: LessonSource,
  { report }: CheckContext,
): void {
  for (const message of checkLessonContent(content)) report(location, message);

  if (levelId > 0 && !content.steps.some((step) => "sentenceId" in step && step.sentenceId)) {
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
