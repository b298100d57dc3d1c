import type { Point } from "@tonada/core/contract/character";
import {
  ANSWER_STROKE_POINT_COUNT,
  MAX_ANSWER_STROKE_COUNT,
  type HandwritingItem,
} from "@tonada/core/contract/exam";
import { MIN_STROKE_LENGTH } from "@tonada/core/handwriting/judgeStroke";
import { measureLength, resamplePolyline } from "@tonada/core/handwriting/polyline";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ItemContentView } from "@/src/components/games/ItemContentView";
import { WritingPad } from "@/src/components/handwriting/WritingPad";
import { AppText } from "@/src/components/kit/AppText";
import { IconButton } from "@/src/components/kit/IconButton";
import { Column, Row } from "@/src/components/kit/Layout";
import { DrawnStrokes } from "./DrawnStrokes";

interface HandwritingQuestionProps {
  item: Pick<HandwritingItem, "instruction" | "prompt">;
  strokes: Point[][];
  onChange: (strokes: Point[][]) => void;
}

function compactStroke(drawn: Point[]): Point[] {
  return resamplePolyline(drawn, ANSWER_STROKE_POINT_COUNT).map(([x, y]) => [
    Math.round(x),
    Math.round(y),
  ]);
}

/** A blank grid. The strokes are judged by the server when the sitting is graded. */
export function HandwritingQuestion({
  item,
  strokes,
  onChange,
}: HandwritingQuestionProps): ReactNode {
  const { t } = useTranslation();
  const addStroke = (drawn: Point[]): void => {
    if (measureLength(drawn) >= MIN_STROKE_LENGTH) onChange([...strokes, compactStroke(drawn)]);
  };
  return (
    <Column gap="small">
      <AppText variant="cardTitle" role="heading">
        {item.instruction}
      </AppText>
      <Row gap="small">
        <Row gap="card" grows>
          {item.prompt.map((content, index) => (
            <ItemContentView key={index} content={content} slot="prompt" isRevealed={false} />
          ))}
        </Row>
        <IconButton
          icon="arrow-undo-outline"
          accessibilityLabel={t("exam.undoStroke")}
          isDisabled={strokes.length === 0}
          onPress={() => onChange(strokes.slice(0, -1))}
        />
      </Row>
      <WritingPad
        isEnabled={strokes.length < MAX_ANSWER_STROKE_COUNT}
        onStrokeStart={() => {}}
        onStrokeEnd={addStroke}
      >
        <DrawnStrokes strokes={strokes} />
      </WritingPad>
    </Column>
  );
}
