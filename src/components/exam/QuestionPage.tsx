import type { ExamAnswer, ExamQuestion } from "@tonada/core/contract/exam";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QuestionView } from "@/src/components/games/QuestionView";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { IconButton } from "@/src/components/kit/IconButton";
import { Row } from "@/src/components/kit/Layout";
import { ScreenBody } from "@/src/components/kit/Screen";
import { HandwritingQuestion } from "./HandwritingQuestion";
import { PassageView } from "./PassageView";

interface QuestionPageProps {
  question: ExamQuestion;
  questionIndex: number;
  questionCount: number;
  answer: ExamAnswer;
  onAnswer: (answer: ExamAnswer) => void;
  /** `questionCount` is the index of the answer sheet. */
  onNavigate: (questionIndex: number) => void;
}

export function QuestionPage({
  question: { section, passage, item },
  questionIndex,
  questionCount,
  answer,
  onAnswer,
  onNavigate,
}: QuestionPageProps): ReactNode {
  const { t } = useTranslation();
  const number = questionIndex + 1;
  const footer = (
    <Row wraps>
      <IconButton
        icon="chevron-back"
        accessibilityLabel={t("exam.previous")}
        isDisabled={questionIndex === 0}
        onPress={() => onNavigate(questionIndex - 1)}
      />
      <IconButton
        icon="grid-outline"
        accessibilityLabel={t("exam.sheet.open")}
        onPress={() => onNavigate(questionCount)}
      />
      <Button
        label={t(number === questionCount ? "exam.review" : "exam.next")}
        onPress={() => onNavigate(questionIndex + 1)}
        grows
      />
    </Row>
  );
  return (
    <ScreenBody footer={footer}>
      <Row justify="space-between" wraps>
        <AppText variant="label">{t(`exam.sections.${section}`)}</AppText>
        <AppText variant="caption">{t("exam.position", { number, total: questionCount })}</AppText>
      </Row>
      {passage.length > 0 && <AppText variant="strong">{t("exam.passageHint")}</AppText>}
      <PassageView passage={passage} canLookUp={false} />
      {item.kind === "handwriting" ? (
        <HandwritingQuestion
          item={item}
          strokes={answer.strokes ?? []}
          onChange={(strokes) => onAnswer({ strokes })}
        />
      ) : (
        <QuestionView
          question={item}
          answer={answer.indexes ?? []}
          onChange={(indexes) => onAnswer({ indexes })}
        />
      )}
    </ScreenBody>
  );
}
