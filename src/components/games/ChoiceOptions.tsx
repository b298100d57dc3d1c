import type { Answer, ItemContent } from "@tonada/core/contract/game";
import { useDeferredValue, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type ViewStyle } from "react-native";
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

interface ChoiceOptionProps extends Pick<AnswerInputProps, "onChange"> {
  content: ItemContent;
  index: number;
  mark: OptionMark;
  canLookUp: boolean;
  style: ViewStyle;
}

/** A component of its own, so that a verdict renders only the options that it marks. */
function ChoiceOption({
  content,
  index,
  mark,
  canLookUp,
  onChange,
  style,
}: ChoiceOptionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <OptionTile
      testID={`option-${index}`}
      mark={mark}
      accessibilityLabel={
        content.kind === "strokes" ? t("games.option", { number: index + 1 }) : undefined
      }
      onPress={canLookUp ? undefined : () => onChange([index])}
      style={style}
    >
      <ItemContentView content={content} slot="option" isRevealed={canLookUp} />
    </OptionTile>
  );
}

export function ChoiceOptions({
  options,
  answer,
  onChange,
  solution,
}: AnswerInputProps & { options: ItemContent[] }): ReactNode {
  const isRevealed = solution !== undefined;
  // Turning the buttons into tappable text mounts them again, so the marks are shown first.
  const canLookUp = useDeferredValue(isRevealed);
  const optionStyle = options.every(isCompactContent) ? styles.halfWidth : styles.fullWidth;

  const getMark = (index: number): OptionMark => {
    if (solution?.includes(index)) return "right";
    if (!answer.includes(index)) return "none";
    return isRevealed ? "wrong" : "selected";
  };

  return (
    <Row align="stretch" wraps>
      {options.map((option, index) => (
        <ChoiceOption
          key={index}
          content={option}
          index={index}
          mark={getMark(index)}
          canLookUp={canLookUp}
          onChange={onChange}
          style={optionStyle}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  halfWidth: { flexBasis: "45%", flexGrow: 1, minHeight: 64 },
  fullWidth: { width: "100%" },
});
