import type { FactDraft, RunResults } from "@tonada/core/contract/fact";
import type { TeachingStep } from "@tonada/core/rules/lessonRun";
import type { ReactNode } from "react";
import { HandwritingPractice } from "@/src/components/handwriting/HandwritingPractice";
import { PronunciationPractice } from "@/src/components/pronunciation/PronunciationPractice";
import { CardStep } from "./CardStep";
import { ComposeStep } from "./ComposeStep";
import { GrammarStep } from "./GrammarStep";
import { ReadingStep } from "./ReadingStep";
import { WordStep } from "./WordStep";

export interface StepOutcome {
  results?: Partial<RunResults>;
  fact?: FactDraft;
}

interface TeachingStepViewProps {
  step: TeachingStep;
  onDone: (outcome?: StepOutcome) => void;
}

export function TeachingStepView({ step, onDone }: TeachingStepViewProps): ReactNode {
  switch (step.kind) {
    case "word":
      return <WordStep step={step} onDone={onDone} />;
    case "grammar":
      return <GrammarStep step={step} onDone={onDone} />;
    case "card":
      return <CardStep step={step} onDone={onDone} />;
    case "reading":
      return <ReadingStep step={step} onDone={onDone} />;
    case "compose":
      return <ComposeStep step={step} onDone={onDone} />;
    case "pronunciation":
      return (
        <PronunciationPractice
          target={step}
          onDone={(best) => onDone(best ? { results: { speechResults: { [step.id]: best } } } : {})}
        />
      );
    case "handwriting":
      return (
        <HandwritingPractice
          step={step}
          onDone={(result) => {
            if (!result) return onDone();
            return onDone({
              results: { strokeResults: { [step.id]: result.strokeResults } },
              fact: { type: "handwritingAttempted", ...result },
            });
          }}
        />
      );
  }
}
