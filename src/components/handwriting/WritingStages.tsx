import type { Character } from "@tonada/core/contract/character";
import type { StepOfKind } from "@tonada/core/contract/step";
import { scoreStrokes } from "@tonada/core/rules/lessonScore";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/components/kit/Button";
import { Column, Row } from "@/src/components/kit/Layout";
import { ScreenBody } from "@/src/components/kit/Screen";
import { useHasLargeText } from "@/src/theme/useTheme";
import { CharacterNotes, hasCharacterNotes } from "./CharacterNotes";
import { NEXT_STAGES, type WritingStage } from "./stages";
import { StrokeOrderView } from "./StrokeOrderView";
import { WritingExercise } from "./WritingExercise";
import { WritingPrompt } from "./WritingPrompt";

const INTRODUCTION_GRID_SIZE = 140;

interface WritingStagesProps {
  step: StepOfKind<"handwriting">;
  character: Character;
  onDone: (strokeResults: boolean[]) => void;
}

/** Introduces a character, then offers each harder stage after the one before. The best one counts. */
export function WritingStages({ step, character, onDone }: WritingStagesProps): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const [showsIntroduction, setShowsIntroduction] = useState(
    !step.fromMemory && hasCharacterNotes(step),
  );
  const [stage, setStage] = useState<WritingStage>(step.fromMemory ? "memory" : "trace");
  const [earlierResults, setEarlierResults] = useState<boolean[] | null>(null);
  const nextStage = NEXT_STAGES[stage];

  if (showsIntroduction) {
    const startButton = (
      <Button label={t("handwriting.startWriting")} onPress={() => setShowsIntroduction(false)} />
    );
    return (
      <ScreenBody width="form" footer={startButton}>
        <WritingPrompt step={step} stage={stage} showsHanzi />
        <Column align="center">
          <StrokeOrderView hanzi={character.hanzi} size={INTRODUCTION_GRID_SIZE} />
        </Column>
        <CharacterNotes step={step} hanzi={character.hanzi} />
      </ScreenBody>
    );
  }

  const renderActions = (strokeResults: boolean[]): ReactNode => {
    const bestResults =
      earlierResults && scoreStrokes(earlierResults) > scoreStrokes(strokeResults)
        ? earlierResults
        : strokeResults;
    const startStage = (newStage: WritingStage): void => {
      setEarlierResults(bestResults);
      setStage(newStage);
    };
    return (
      <Row wraps>
        {nextStage && (
          <Button
            variant="secondary"
            label={t(`handwriting.startStage.${nextStage}`)}
            onPress={() => startStage(nextStage)}
            grows={hasLargeText}
          />
        )}
        <Button label={t("common.continue")} onPress={() => onDone(bestResults)} grows />
      </Row>
    );
  };

  return (
    <WritingExercise
      key={stage}
      step={step}
      character={character}
      stage={stage}
      renderActions={renderActions}
    />
  );
}
