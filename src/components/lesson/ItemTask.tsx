import type { Answer, GameItem } from "@tonada/core/contract/game";
import type { RunTask } from "@tonada/core/rules/lessonRun";
import { XP_AMOUNTS } from "@tonada/core/rules/xp";
import type { ReactNode } from "react";
import { GradedItem } from "@/src/components/games/GradedItem";
import { ReadingReference } from "./ReadingStep";

interface ItemTaskProps {
  task: Extract<RunTask, { kind: "item" }>;
  onAnswer: (item: GameItem, answer: Answer) => Promise<void>;
  onDone: () => void;
}

/** A lesson's graded item, above the text that it asks about, if any. */
export function ItemTask({ task, onAnswer, onDone }: ItemTaskProps): ReactNode {
  const { item, isRetry, reading } = task;
  return (
    <GradedItem
      item={item}
      xp={XP_AMOUNTS.game}
      isRetry={isRetry}
      onAnswer={(answer) => onAnswer(item, answer)}
      onDone={onDone}
    >
      {reading && <ReadingReference step={reading} />}
    </GradedItem>
  );
}
