import type { ChoiceItem, OrderItem } from "@tonada/core/contract/game";
import type { ReactNode } from "react";
import { AppText } from "@/src/components/kit/AppText";
import { Column } from "@/src/components/kit/Layout";
import { Card } from "@/src/components/kit/Surface";
import { ChoiceOptions, type AnswerInputProps } from "./ChoiceOptions";
import { ItemContentView } from "./ItemContentView";
import { OrderTiles } from "./OrderTiles";

/** What the learner sees of an item. It needs no answer key, so an exam can use it too. */
export type Question = Pick<ChoiceItem, "instruction" | "prompt"> &
  (Pick<ChoiceItem, "kind" | "options"> | Pick<OrderItem, "kind" | "prefix" | "suffix" | "tiles">);

export function QuestionView({
  question,
  ...inputProps
}: AnswerInputProps & { question: Question }): ReactNode {
  const hasChineseText = question.prompt.some(
    (content) => content.kind !== "audio" && "tokens" in content,
  );
  return (
    <Column>
      <AppText variant="cardTitle" role="heading">
        {question.instruction}
      </AppText>
      {question.prompt.length > 0 && (
        <Card gap="small" align="center">
          {question.prompt.map((content, index) => (
            <ItemContentView
              key={index}
              content={content}
              slot="prompt"
              isBesideText={hasChineseText}
              isRevealed={inputProps.solution !== undefined}
            />
          ))}
        </Card>
      )}
      {question.kind === "choice" ? (
        <ChoiceOptions options={question.options} {...inputProps} />
      ) : (
        <OrderTiles
          prefix={question.prefix}
          suffix={question.suffix}
          tiles={question.tiles}
          {...inputProps}
        />
      )}
    </Column>
  );
}
