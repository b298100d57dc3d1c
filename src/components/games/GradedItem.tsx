import { useMutation } from "@tanstack/react-query";
import type { Answer, GameItem } from "@tonada/core/contract/game";
import { isAnswerCorrect, listAcceptedAnswers } from "@tonada/core/rules/answers";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useState, type ReactNode } from "react";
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
  const submission = useMutation({
    mutationFn: (submitted: Answer) => onAnswer(submitted),
    onSuccess: (_result, submitted) => {
      const isRight = isAnswerCorrect(item, submitted);
      void notificationAsync(
        isRight ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
      );
    },
  });
  const answer = submission.isSuccess ? submission.variables : draftAnswer;
  const isCorrect = isAnswerCorrect(item, answer);
  const solution = isCorrect ? answer : listAcceptedAnswers(item)[0];

  const changeAnswer = (newAnswer: Answer): void => {
    if (submission.isPending) return;
    if (item.kind === "choice") submission.mutate(newAnswer);
    else setDraftAnswer(newAnswer);
  };

  const footer = submission.isSuccess ? (
    <>
      <AnswerFeedback isCorrect={isCorrect} xp={xp} explanation={item.explanation} />
      <Button label={t("common.continue")} onPress={onDone} />
    </>
  ) : (
    <>
      <ErrorText message={submission.error && t("lesson.saveFailed")} />
      {item.kind === "order" && (
        <Button
          label={t("games.check")}
          isDisabled={answer.length < item.tiles.length}
          isBusy={submission.isPending}
          onPress={() => submission.mutate(answer)}
        />
      )}
    </>
  );

  return (
    <ScreenBody footer={footer} keepsEndVisible={submission.isSuccess && !children}>
      {isRetry && <AppText variant="label">{t("games.retry")}</AppText>}
      <QuestionView
        question={item}
        answer={answer}
        onChange={changeAnswer}
        solution={submission.isSuccess ? solution : undefined}
      />
      {children}
    </ScreenBody>
  );
}
