import type { Answer, GameItem } from "@tonada/core/contract/game";
import { isAnswerCorrect, listAcceptedAnswers } from "@tonada/core/rules/answers";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { ErrorText } from "@/src/components/kit/ErrorText";
import { ScreenBody } from "@/src/components/kit/Screen";
import { AnswerFeedback } from "./AnswerFeedback";
import { QuestionView } from "./QuestionView";

interface GradedItemProps {
  item: GameItem;
  /** What a right answer earns. */
  xp: number;
  /** The verdict shows once this resolves, so the answer is stored first. */
  onAnswer: (answer: Answer) => Promise<void>;
  onDone: () => void;
  isRetry?: boolean;
  /** Shown under the options, such as the text that a question is about. */
  children?: ReactNode;
}

/** One item of any of the six games, from question to verdict. Give it a `key` per item. */
export function GradedItem({
  item,
  xp,
  onAnswer,
  onDone,
  isRetry,
  children,
}: GradedItemProps): ReactNode {
  const { t } = useTranslation();
  const [draftAnswer, setDraftAnswer] = useState<Answer>([]);
  const [storedAnswer, setStoredAnswer] = useState<Answer>();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  // A ref, because rendering the question again for a write of a few milliseconds delays the verdict.
  const isSubmittedRef = useRef(false);
  const isAnswered = storedAnswer !== undefined;
  const answer = storedAnswer ?? draftAnswer;
  const isCorrect = isAnswerCorrect(item, answer);
  const solution = isCorrect ? answer : listAcceptedAnswers(item)[0];

  const submitAnswer = async (newAnswer: Answer): Promise<void> => {
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    if (hasSaveFailed) setHasSaveFailed(false);
    try {
      await onAnswer(newAnswer);
    } catch {
      isSubmittedRef.current = false;
      setHasSaveFailed(true);
      return;
    }
    setStoredAnswer(newAnswer);
    void notificationAsync(
      isAnswerCorrect(item, newAnswer)
        ? NotificationFeedbackType.Success
        : NotificationFeedbackType.Error,
    );
  };

  const changeAnswer = (newAnswer: Answer): void => {
    if (item.kind === "choice") void submitAnswer(newAnswer);
    else if (!isSubmittedRef.current) setDraftAnswer(newAnswer);
  };

  const footer = isAnswered ? (
    <>
      <AnswerFeedback isCorrect={isCorrect} xp={xp} explanation={item.explanation} />
      <Button label={t("common.continue")} onPress={onDone} />
    </>
  ) : (
    <>
      <ErrorText message={hasSaveFailed ? t("lesson.saveFailed") : null} />
      {item.kind === "order" && (
        <Button
          label={t("games.check")}
          isDisabled={answer.length < item.tiles.length}
          onPress={() => void submitAnswer(answer)}
        />
      )}
    </>
  );

  return (
    <ScreenBody
      tracksScroll={Boolean(children)}
      footer={footer}
      keepsEndVisible={isAnswered && !children}
    >
      {isRetry && <AppText variant="label">{t("games.retry")}</AppText>}
      <QuestionView
        question={item}
        answer={answer}
        onChange={changeAnswer}
        solution={isAnswered ? solution : undefined}
      />
      {children}
    </ScreenBody>
  );
}
