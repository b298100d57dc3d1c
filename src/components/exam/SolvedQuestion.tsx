import type { ExamAnswer, ExamTask } from "@tonada/core/contract/exam";
import { listAcceptedAnswers } from "@tonada/core/rules/answers";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QuestionView } from "@/src/components/games/QuestionView";
import { CharacterGrid } from "@/src/components/handwriting/CharacterGrid";
import { StrokeOrderView } from "@/src/components/handwriting/StrokeOrderView";
import { AppText } from "@/src/components/kit/AppText";
import { Column, Row } from "@/src/components/kit/Layout";
import { usePreferences } from "@/src/settings/preferences";
import { DrawnStrokes } from "./DrawnStrokes";
import { PassageView } from "./PassageView";

const DRAWING_SIZE = 130;

interface SolvedQuestionProps {
  task: ExamTask;
  answer: ExamAnswer;
}

/** A question with the learner's answer and the right one. */
export function SolvedQuestion({
  task: { item, passage },
  answer: { indexes = [], strokes = [] },
}: SolvedQuestionProps): ReactNode {
  const { t } = useTranslation();
  const script = usePreferences((preferences) => preferences.script);
  if (item.kind === "handwriting") {
    return (
      <Row align="flex-start" justify="center" wraps>
        {strokes.length > 0 && (
          <Column gap="small" align="center">
            <CharacterGrid size={DRAWING_SIZE} accessibilityLabel={t("exam.result.ownWriting")}>
              <DrawnStrokes strokes={strokes} />
            </CharacterGrid>
            <AppText variant="caption">{t("exam.result.ownWriting")}</AppText>
          </Column>
        )}
        <StrokeOrderView hanzi={item.character[script]} size={DRAWING_SIZE} />
      </Row>
    );
  }
  return (
    <Column>
      <PassageView passage={passage} canLookUp />
      <QuestionView
        question={item}
        answer={indexes}
        solution={listAcceptedAnswers(item)[0]}
        onChange={() => {}}
      />
    </Column>
  );
}
