import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { WordPlayer } from "@/src/components/audio/WordPlayer";
import { ProseText } from "@/src/components/chinese/ProseText";
import { WordFacts } from "@/src/components/dictionary/WordFacts";
import { AppText } from "@/src/components/kit/AppText";
import { Card, Panel } from "@/src/components/kit/Surface";
import { WordVideo } from "@/src/components/video/WordVideo";
import { useLessonBundle } from "./LessonBundleContext";
import { SentenceCard } from "./SentenceCard";
import { StepBody, type StepProps } from "./StepBody";

export function WordStep({ step, onDone }: StepProps<"word">): ReactNode {
  const { t } = useTranslation();
  const word = useLessonBundle().words.find((candidate) => candidate.id === step.wordId);
  return (
    <StepBody onDone={onDone}>
      {word && (
        <Card gap="tile">
          <AppText variant="label">{t("lesson.word.label")}</AppText>
          {word.videoId ? (
            <WordVideo word={word} videoId={word.videoId} />
          ) : (
            <WordPlayer word={word} playsOnMount />
          )}
          {word.explanation && (
            <Panel>
              <ProseText text={word.explanation} />
            </Panel>
          )}
          <WordFacts word={word} />
        </Card>
      )}
      <SentenceCard label={t("lesson.examples")} sentenceIds={step.sentenceIds} />
    </StepBody>
  );
}
