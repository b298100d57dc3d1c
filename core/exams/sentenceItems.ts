import type { GameItem, GameType } from "../contract/game";
import type { Sentence } from "../contract/text";
import { listGameItems, type ExamLesson } from "./candidate";

interface SentenceItem {
  item: GameItem;
  sentence: Sentence;
}

/** The game's items that are about a sentence, which their prompt names by its translation. */
export function listSentenceItems(lesson: ExamLesson, type: GameType): SentenceItem[] {
  // A passage question of the same sitting could show the whole sentence.
  if (lesson.skill === "reading") return [];
  return listGameItems(lesson, type).flatMap((item) => {
    const translation = item.prompt.find((content) => content.kind === "prose")?.text[0];
    const sentence = lesson.sentences.find(({ spanish }) => spanish === translation);
    return sentence ? { item, sentence } : [];
  });
}
