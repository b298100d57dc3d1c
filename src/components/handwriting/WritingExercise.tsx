import type { Character, Point } from "@tonada/core/contract/character";
import type { StepOfKind } from "@tonada/core/contract/step";
import {
  EMPTY_ATTEMPT,
  listStrokeResults,
  showHint,
  skipStroke,
  submitStroke,
} from "@tonada/core/handwriting/writingAttempt";
import { impactAsync, notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/components/kit/Button";
import { Row } from "@/src/components/kit/Layout";
import { ScreenBody } from "@/src/components/kit/Screen";
import { AnimatedStrokes } from "./AnimatedStrokes";
import { AttemptStrokes } from "./AttemptStrokes";
import { CharacterNotes } from "./CharacterNotes";
import type { WritingStage } from "./stages";
import { WritingFeedback } from "./WritingFeedback";
import { WritingPad } from "./WritingPad";
import { WritingPrompt } from "./WritingPrompt";

interface WritingExerciseProps {
  step: StepOfKind<"handwriting">;
  character: Character;
  stage: WritingStage;
  /** The footer's buttons once every stroke is finished. */
  renderActions: (strokeResults: boolean[]) => ReactNode;
}

/** One pass over a character at one stage. */
export function WritingExercise({
  step,
  character: { hanzi, strokes },
  stage,
  renderActions,
}: WritingExerciseProps): ReactNode {
  const { t } = useTranslation();
  const [attempt, setAttempt] = useState(EMPTY_ATTEMPT);
  const [isOrderPlaying, setIsOrderPlaying] = useState(stage === "trace");
  const medians = strokes.map((stroke) => stroke.medianPoints);
  const isComplete = attempt.finishedStrokes.length === strokes.length;
  const stopOrderAnimation = (): void => setIsOrderPlaying(false);

  const handleStrokeEnd = (drawn: Point[]): void => {
    const nextAttempt = submitStroke(attempt, drawn, medians, stage !== "trace");
    const isAccepted = nextAttempt.finishedStrokes.at(-1)?.points === drawn;
    void (isAccepted ? impactAsync() : notificationAsync(NotificationFeedbackType.Error));
    setAttempt(nextAttempt);
  };

  const toggleOrderAnimation = (): void => {
    // Without a model on the grid, the animation gives the expected stroke away.
    if (stage !== "trace") setAttempt(showHint(attempt));
    setIsOrderPlaying(!isOrderPlaying);
  };

  const hintOrSkipStroke = (): void => {
    stopOrderAnimation();
    setAttempt(attempt.isHinted ? skipStroke(attempt, medians) : showHint(attempt));
  };

  const helpButtons = (
    <Row wraps>
      <Button
        variant="secondary"
        icon={isOrderPlaying ? "stop-outline" : "play-outline"}
        label={t(isOrderPlaying ? "handwriting.stopOrder" : "handwriting.showOrder")}
        onPress={toggleOrderAnimation}
        grows
      />
      <Button
        variant="secondary"
        icon={attempt.isHinted ? "play-skip-forward-outline" : "bulb-outline"}
        label={t(attempt.isHinted ? "handwriting.skipStroke" : "handwriting.showHint")}
        onPress={hintOrSkipStroke}
        grows
      />
    </Row>
  );

  return (
    <ScreenBody
      width="form"
      footer={isComplete ? renderActions(listStrokeResults(attempt)) : helpButtons}
    >
      <WritingPrompt step={step} stage={stage} showsHanzi={stage === "trace" || isComplete} />
      <WritingPad
        isEnabled={!isComplete}
        onStrokeStart={stopOrderAnimation}
        onStrokeEnd={handleStrokeEnd}
      >
        <AttemptStrokes strokes={strokes} stage={stage} attempt={attempt} />
        {isOrderPlaying && (
          <AnimatedStrokes strokes={strokes} color="heading" onEnd={stopOrderAnimation} />
        )}
      </WritingPad>
      <WritingFeedback attempt={attempt} stage={stage} strokeCount={strokes.length} />
      {isComplete && <CharacterNotes step={step} hanzi={hanzi} />}
    </ScreenBody>
  );
}
