import { useMutation } from "@tanstack/react-query";
import { generateWordStepsEndpoint } from "@tonada/core/contract/editor/lesson";
import type { DraftStep } from "@tonada/core/contract/editor/lessonDraft";
import { gameTypeSchema } from "@tonada/core/contract/game";
import { createEmptyStep, EMPTY_STEP_KINDS } from "@tonada/core/course/editing/emptySteps";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { v4 as createUuid } from "uuid";
import { callEndpoint } from "@/src/api/client";
import { getErrorMessage } from "@/src/api/errors";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { ErrorText } from "@/src/components/kit/ErrorText";
import { Grid } from "../kit/Grid";
import { Section } from "../kit/Section";
import { WordPicker } from "../words/WordPicker";

interface NewStepSectionProps {
  lessonId: string;
  steps: readonly DraftStep[];
  onAdd: (steps: DraftStep[]) => void;
}

export function NewStepSection({ lessonId, steps, onAdd }: NewStepSectionProps): ReactNode {
  const { t } = useTranslation();
  const generation = useMutation({
    mutationFn: (wordId: string) =>
      callEndpoint(generateWordStepsEndpoint, { params: { id: lessonId }, body: { wordId } }),
    onSuccess: (response) => onAdd(response.steps),
  });
  const missingGameTypes = gameTypeSchema.options.filter(
    (type) => !steps.some((step) => step.kind === "game" && step.type === type),
  );

  return (
    <Section title={t("console.steps.new")}>
      <WordPicker label={t("console.steps.teachWord")} onSelect={generation.mutate} />
      <ErrorText message={generation.error && getErrorMessage(generation.error)} />
      <AppText variant="label">{t("console.steps.otherKind")}</AppText>
      <Grid minColumnWidth={170}>
        {[...EMPTY_STEP_KINDS, ...missingGameTypes].map((kind) => (
          <Button
            key={kind}
            variant="secondary"
            label={t(`console.steps.kinds.${kind}`)}
            onPress={() => onAdd([createEmptyStep(kind, createUuid())])}
          />
        ))}
      </Grid>
    </Section>
  );
}
