import { formatRichText } from "@tonada/core/chinese/tokens";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ProseText } from "@/src/components/chinese/ProseText";
import { SentencePanel } from "@/src/components/chinese/SentencePanel";
import { AppText } from "@/src/components/kit/AppText";
import { Card } from "@/src/components/kit/Surface";
import { Drawing } from "./Drawing";
import { StepBody, type StepProps } from "./StepBody";

export function CardStep({ step, onDone }: StepProps<"card">): ReactNode {
  const { t } = useTranslation();
  return (
    <StepBody onDone={onDone}>
      <Card>
        <ProseText variant="statistic" role="heading" text={step.title} showsReadings={false} />
        {step.drawing !== null && (
          <Drawing
            svg={step.drawing}
            accessibilityLabel={formatRichText(step.title, "simplified")}
          />
        )}
        {step.paragraphs.map((paragraph, index) => (
          <ProseText key={index} text={paragraph} />
        ))}
      </Card>
      {step.examples.length > 0 && (
        <Card>
          <AppText variant="label">{t("lesson.examples")}</AppText>
          {step.examples.map((example, index) => (
            <SentencePanel key={index} sentence={example} />
          ))}
        </Card>
      )}
    </StepBody>
  );
}
