import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/components/kit/AppText";
import { Column, Row } from "@/src/components/kit/Layout";
import { SinkingPressable } from "@/src/components/kit/SinkingPressable";

interface AnswerSheetProps {
  /** One per question. */
  answeredFlags: readonly boolean[];
  onNavigate: (questionIndex: number) => void;
}

export function AnswerSheet({ answeredFlags, onNavigate }: AnswerSheetProps): ReactNode {
  const { t } = useTranslation();
  const missingCount = answeredFlags.filter((isAnswered) => !isAnswered).length;
  return (
    <Column>
      <AppText variant="statistic" role="heading">
        {t("exam.sheet.title")}
      </AppText>
      <AppText>
        {missingCount > 0
          ? t("exam.sheet.missing", { count: missingCount })
          : t("exam.sheet.complete")}
      </AppText>
      <Row wraps>
        {answeredFlags.map((isAnswered, index) => (
          <SinkingPressable
            key={index}
            surface={isAnswered ? "primary" : "secondary"}
            aria-label={t(isAnswered ? "exam.sheet.answered" : "exam.sheet.unanswered", {
              number: index + 1,
            })}
            onPress={() => onNavigate(index)}
          >
            <AppText variant="strong" color={isAnswered ? "onPrimary" : "heading"} isCentered>
              {index + 1}
            </AppText>
          </SinkingPressable>
        ))}
      </Row>
    </Column>
  );
}
