import type { StepOfKind } from "@tonada/core/contract/step";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ProseText } from "@/src/components/chinese/ProseText";
import { SentencePanel } from "@/src/components/chinese/SentencePanel";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { Card } from "@/src/components/kit/Surface";
import { DisplayChips } from "@/src/components/preferences/DisplayChoices";
import { useLessonBundle } from "./LessonBundleContext";
import { StepBody, type StepProps } from "./StepBody";

interface ReadingLinesProps {
  step: StepOfKind<"reading">;
  showsTranslation: boolean;
  canLookUp: boolean;
}

function ReadingLines({ step, showsTranslation, canLookUp }: ReadingLinesProps): ReactNode {
  const { sentences } = useLessonBundle();
  return step.lines.map(({ speaker, sentenceId }, index) => {
    const sentence = sentences.find((candidate) => candidate.id === sentenceId);
    const heading = speaker.length > 0 && (
      <ProseText variant="small" text={[speaker, ":"]} canLookUp={canLookUp} />
    );
    return (
      sentence && (
        <SentencePanel
          key={index}
          sentence={sentence}
          heading={heading}
          showsTranslation={showsTranslation}
          canLookUp={canLookUp}
        />
      )
    );
  });
}

/** The text again, untranslated, under one of its questions. */
export function ReadingReference({ step }: { step: StepOfKind<"reading"> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card gap="tile">
      <AppText variant="label">{t("lesson.reading.text")}</AppText>
      <ReadingLines step={step} showsTranslation={false} canLookUp={false} />
    </Card>
  );
}

export function ReadingStep({ step, onDone }: StepProps<"reading">): ReactNode {
  const { t } = useTranslation();
  const [showsTranslation, setShowsTranslation] = useState(false);
  return (
    <StepBody onDone={onDone}>
      <Card gap="tile">
        <AppText variant="label">{t("common.skills.reading")}</AppText>
        <ProseText variant="statistic" role="heading" text={step.title} showsReadings={false} />
        <Button
          variant="secondary"
          icon="language-outline"
          label={t(
            showsTranslation ? "lesson.reading.hideTranslation" : "lesson.reading.showTranslation",
          )}
          onPress={() => setShowsTranslation(!showsTranslation)}
        />
        <DisplayChips names={["showsReading", "fadesReading"]} />
        <ReadingLines step={step} showsTranslation={showsTranslation} canLookUp />
      </Card>
    </StepBody>
  );
}
