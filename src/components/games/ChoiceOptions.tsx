import type { Answer, ItemContent } from "@tonada/core/contract/game";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Row } from "@/src/components/kit/Layout";
import { isCompactContent } from "./contentSize";
import { ItemContentView } from "./ItemContentView";
import { OptionTile, type OptionMark } from "./OptionTile";

export interface AnswerInputProps {
  /** Empty until the learner chooses. */
  answer: Answer;
  onChange: (answer: Answer) => void;
  /** A right answer. Giving it closes the item and shows the verdict. */
  solution?: Answer;
}

export function ChoiceOptions({
  options,
  answer,
  onChange,
  solution,
}: AnswerInputProps & { options: ItemContent[] }): ReactNode {
  const { t } = useTranslation();
  const isRevealed = solution !== undefined;
  const optionStyle = options.every(isCompactContent) ? styles.halfWidth : styles.fullWidth;

  const getMark = (index: number): OptionMark => {
    if (solution?.includes(index)) return "right";
    if (!answer.includes(index)) return "none";
    return isRevealed ? "wrong" : "selected";
  };

  return (
    <Row align="stretch" wraps>
      {options.map((option, index) => (
        <OptionTile
          key={index}
          testID={`option-${index}`}
          mark={getMark(index)}
          accessibilityLabel={
            option.kind === "strokes" ? t("games.option", { number: index + 1 }) : undefined
          }
          onPress={isRevealed ? undefined : () => onChange([index])}
          style={optionStyle}
        >
          <ItemContentView content={option} slot="option" isRevealed={isRevealed} />
        </OptionTile>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  halfWidth: { flexBasis: "45%", flexGrow: 1, minHeight: 64 },
  fullWidth: { width: "100%" },
});
