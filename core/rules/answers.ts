import type { Answer, GameItem } from "../contract/game";
import type { LessonContent } from "../contract/lesson";

export function listAcceptedAnswers(item: GameItem): Answer[] {
  return item.kind === "choice" ? [[item.answerIndex]] : item.acceptedOrders;
}

export function isAnswerCorrect(item: GameItem, answer: Answer): boolean {
  return listAcceptedAnswers(item).some((accepted) => accepted.join() === answer.join());
}

/** The questions of a lesson's readings and the items of its games, in the order of its steps. */
export function listLessonItems({
  steps,
  games,
}: Pick<LessonContent, "steps" | "games">): GameItem[] {
  return steps.flatMap((step): GameItem[] => {
    if (step.kind === "reading") return step.questions;
    if (step.kind === "game") return games.find((game) => game.id === step.gameId)?.items ?? [];
    return [];
  });
}
