import { useQuery } from "@tanstack/react-query";
import type { StepOfKind } from "@tonada/core/contract/step";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getCharacterQuery } from "@/src/api/characters";
import { getErrorStatus } from "@/src/api/errors";
import { Button } from "@/src/components/kit/Button";
import { QueryView } from "@/src/components/kit/QueryView";
import { ScreenBody } from "@/src/components/kit/Screen";
import { StatusCard } from "@/src/components/kit/StatusCard";
import { usePreferences } from "@/src/settings/preferences";
import { WritingStages } from "./WritingStages";

export interface HandwritingResult {
  hanzi: string;
  strokeResults: boolean[];
}

interface HandwritingPracticeProps {
  step: StepOfKind<"handwriting">;
  /** `result` is null when the learner skips a character whose strokes cannot load. */
  onDone: (result: HandwritingResult | null) => void;
}

export function HandwritingPractice({ step, onDone }: HandwritingPracticeProps): ReactNode {
  const { t } = useTranslation();
  const script = usePreferences((preferences) => preferences.script);
  const hanzi = [...step.word[script]][step.characterIndex] ?? "";
  const characterQuery = useQuery(getCharacterQuery(hanzi));

  if (characterQuery.data) {
    return (
      <WritingStages
        key={`${step.id}/${hanzi}`}
        step={step}
        character={characterQuery.data}
        onDone={(strokeResults) => onDone({ hanzi, strokeResults })}
      />
    );
  }

  const skipButton = (
    <Button variant="secondary" label={t("handwriting.skip")} onPress={() => onDone(null)} />
  );
  return (
    <ScreenBody footer={characterQuery.isError && skipButton}>
      {getErrorStatus(characterQuery.error) === 404 ? (
        <StatusCard
          icon="brush-outline"
          title={t("handwriting.noStrokes")}
          message={t("handwriting.noStrokesMessage")}
        />
      ) : (
        <QueryView query={characterQuery}>{() => null}</QueryView>
      )}
    </ScreenBody>
  );
}
