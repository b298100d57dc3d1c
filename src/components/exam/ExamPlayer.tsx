import { useMutation } from "@tanstack/react-query";
import type { ExamAnswer } from "@tonada/core/contract/exam";
import { isAnswerComplete } from "@tonada/core/exams/gradeExam";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "@/src/api/errors";
import { finishSitting, type TimedSitting } from "@/src/api/exams";
import { Button } from "@/src/components/kit/Button";
import { ErrorText } from "@/src/components/kit/ErrorText";
import { ProgressBar } from "@/src/components/kit/ProgressBar";
import { Screen, ScreenBody, ScreenFrame } from "@/src/components/kit/Screen";
import { StatusCard } from "@/src/components/kit/StatusCard";
import { TopBar } from "@/src/components/kit/TopBar";
import { useLeavePrompt } from "@/src/components/navigation/leavePrompts";
import { useIsPastDeadline } from "@/src/exams/countdown";
import { saveExamDraft, type ExamDraft } from "@/src/exams/examDrafts";
import { useAnswerUpload } from "@/src/exams/useAnswerUpload";
import { AnswerSheet } from "./AnswerSheet";
import { ExamTimer } from "./ExamTimer";
import { QuestionPage } from "./QuestionPage";

interface ExamPlayerProps {
  sitting: TimedSitting;
  initialDraft: ExamDraft;
}

export function ExamPlayer({ sitting, initialDraft }: ExamPlayerProps): ReactNode {
  const { t } = useTranslation();
  const { id, questions, deadlineMs } = sitting;
  const [draft, setDraft] = useState(initialDraft);
  const { unsentAnswers, isRetrying } = useAnswerUpload(id, draft.answers);
  const isPastDeadline = useIsPastDeadline(deadlineMs);
  useLeavePrompt(!isPastDeadline, { title: t("exam.leaveTitle"), message: t("exam.clockNote") });
  const {
    mutate: submitExam,
    isPending,
    error,
  } = useMutation({
    mutationFn: () => finishSitting(id, unsentAnswers),
  });

  useEffect(() => {
    saveExamDraft(id, { ...draft, answers: unsentAnswers }).catch((cause: unknown) =>
      console.warn("Exam draft not saved", cause),
    );
  }, [id, draft, unsentAnswers]);

  useEffect(() => {
    if (isPastDeadline) submitExam();
  }, [isPastDeadline, submitExam]);

  if (isPastDeadline) {
    return (
      <Screen header={<TopBar exit="close" />} isCentered>
        <StatusCard
          icon="time-outline"
          title={t("exam.timeUp.title")}
          message={error ? getErrorMessage(error) : t("exam.timeUp.message")}
          action={{ label: t("exam.timeUp.action"), isBusy: isPending, onPress: submitExam }}
        />
      </Screen>
    );
  }

  const { questionIndex } = draft;
  const question = questions[questionIndex];
  const answers = { ...sitting.answers, ...draft.answers };
  const answeredFlags = questions.map((entry, index) => isAnswerComplete(entry, answers[index]));
  const goToQuestion = (index: number): void => setDraft({ ...draft, questionIndex: index });
  const changeAnswer = (answer: ExamAnswer): void =>
    setDraft({ ...draft, answers: { ...draft.answers, [questionIndex]: answer } });

  const header = (
    <>
      <TopBar exit="close">
        <ExamTimer deadlineMs={deadlineMs} />
        <ProgressBar
          fraction={answeredFlags.filter(Boolean).length / questions.length}
          accessibilityLabel={t("exam.progress")}
        />
      </TopBar>
      <ErrorText message={isRetrying ? t("exam.offline") : null} />
    </>
  );
  const submitFooter = (
    <>
      <ErrorText message={error && getErrorMessage(error)} />
      <Button label={t("exam.sheet.submit")} isBusy={isPending} onPress={submitExam} />
    </>
  );
  return (
    <ScreenFrame header={header}>
      {question ? (
        <QuestionPage
          key={questionIndex}
          question={question}
          questionIndex={questionIndex}
          questionCount={questions.length}
          answer={answers[questionIndex] ?? {}}
          onAnswer={changeAnswer}
          onNavigate={goToQuestion}
        />
      ) : (
        <ScreenBody footer={submitFooter}>
          <AnswerSheet answeredFlags={answeredFlags} onNavigate={goToQuestion} />
        </ScreenBody>
      )}
    </ScreenFrame>
  );
}
