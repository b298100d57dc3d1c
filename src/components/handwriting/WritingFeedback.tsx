import { listStrokeResults, type WritingAttempt } from "@tonada/core/handwriting/writingAttempt";
import { LESSON_PASS_SCORE, scoreStrokes } from "@tonada/core/rules/lessonScore";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MascotMessage, type MascotMessageProps } from "@/src/components/mascots/MascotMessage";
import type { WritingStage } from "./stages";

interface WritingFeedbackProps {
  attempt: WritingAttempt;
  stage: WritingStage;
  strokeCount: number;
}

type Feedback = Omit<MascotMessageProps, "name">;

function describeResult(strokeResults: boolean[], t: TFunction): Feedback {
  const score = scoreStrokes(strokeResults);
  const message = t("handwriting.firstTryCount", {
    passedCount: strokeResults.filter(Boolean).length,
    count: strokeResults.length,
  });
  return score >= LESSON_PASS_SCORE
    ? { pose: "celebrating", color: "success", title: t("handwriting.passed"), message, score }
    : { pose: "encouraging", title: t("handwriting.notPassed"), message, score };
}

function describeAttempt(
  { attempt, stage, strokeCount }: WritingFeedbackProps,
  t: TFunction,
): Feedback {
  const number = attempt.finishedStrokes.length + 1;
  if (number > strokeCount) return describeResult(listStrokeResults(attempt), t);

  const fault = attempt.misses.at(-1)?.fault;
  if (fault) {
    const title = t(`handwriting.faultTitles.${fault}`);
    const message = t(`handwriting.faults.${fault}`, { number });
    return { pose: "encouraging", color: "danger", title, message };
  }

  const progress = t("handwriting.strokeProgress", { number, total: strokeCount });
  const message = t("handwriting.nextStroke", { number, total: strokeCount });
  switch (attempt.finishedStrokes.at(-1)?.outcome) {
    case undefined: {
      const instruction = t(`handwriting.instructions.${stage}`);
      return { pose: "greeting", title: progress, message: instruction };
    }
    case "skipped":
      return { pose: "encouraging", title: t("handwriting.skipped"), message };
    default:
      return { pose: "celebrating", color: "success", title: t("handwriting.accepted"), message };
  }
}

/** The mascot's verdict on the last stroke, and the score after the final one. */
export function WritingFeedback(props: WritingFeedbackProps): ReactNode {
  const { t } = useTranslation();
  return <MascotMessage name="lichi" {...describeAttempt(props, t)} />;
}
