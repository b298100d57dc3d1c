import type { Token } from "@tonada/core/contract/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChineseText } from "@/src/components/chinese/ChineseText";
import { ProseText } from "@/src/components/chinese/ProseText";
import { AppText } from "@/src/components/kit/AppText";
import { Icon } from "@/src/components/kit/Icon";
import { Row } from "@/src/components/kit/Layout";
import { Card, Panel } from "@/src/components/kit/Surface";
import { useColors } from "@/src/theme/useTheme";
import { SentenceCard } from "./SentenceCard";
import { StepBody, type StepProps } from "./StepBody";

function VerdictPanel({ tokens, isRight }: { tokens: Token[]; isRight: boolean }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const color = isRight ? "success" : "danger";
  return (
    <Panel style={{ backgroundColor: colors[`${color}Tint`] }}>
      <Row gap="tight">
        <Icon name={isRight ? "checkmark-circle" : "close-circle"} size={16} color={color} />
        <AppText variant="label" color={color}>
          {t(isRight ? "lesson.grammar.right" : "lesson.grammar.wrong")}
        </AppText>
      </Row>
      <ChineseText tokens={tokens} display="preferred" />
    </Panel>
  );
}

export function GrammarStep({ step, onDone }: StepProps<"grammar">): ReactNode {
  const { t } = useTranslation();
  return (
    <StepBody onDone={onDone}>
      <Card>
        <AppText variant="label">{t("common.skills.grammar")}</AppText>
        <ProseText variant="statistic" role="heading" text={step.title} showsReadings={false} />
        {step.paragraphs.map((paragraph, index) => (
          <ProseText key={index} text={paragraph} />
        ))}
        <Panel>
          <AppText variant="label">{t("lesson.grammar.pattern")}</AppText>
          <ProseText variant="cardTitle" text={step.pattern} showsReadings={false} />
        </Panel>
      </Card>
      <SentenceCard label={t("lesson.examples")} sentenceIds={step.sentenceIds} />
      <Card>
        <AppText variant="label">{t("lesson.grammar.mistake")}</AppText>
        <VerdictPanel tokens={step.mistake.wrong} isRight={false} />
        <VerdictPanel tokens={step.mistake.right} isRight />
        <ProseText text={step.mistake.explanation} />
      </Card>
    </StepBody>
  );
}
