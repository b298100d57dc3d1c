import { useMutation } from "@tanstack/react-query";
import type { ExamAnswers } from "@tonada/core/contract/exam";
import { useEffect, useMemo, useState } from "react";
import { isTemporaryError } from "@/src/api/errors";
import { getSittingQuery, saveExamAnswers } from "@/src/api/exams";
import { queryClient } from "@/src/api/queryClient";

const RETRY_DELAY_MS = 2000;

interface AnswerUpload {
  unsentAnswers: ExamAnswers;
  isRetrying: boolean;
}

/** Sends each change of `answers`, and retries until the server answers. */
export function useAnswerUpload(sittingId: string, answers: ExamAnswers): AnswerUpload {
  const [uploadedAnswers, setUploadedAnswers] = useState<ExamAnswers>({});
  const unsentAnswers = useMemo(
    () =>
      Object.fromEntries(
        Object.entries(answers).filter(([index, answer]) => answer !== uploadedAnswers[index]),
      ),
    [answers, uploadedAnswers],
  );
  const { mutate, isPending, isError, failureCount } = useMutation({
    mutationFn: (changes: ExamAnswers) => saveExamAnswers(sittingId, changes),
    // Retries outlive the screen. The scope keeps one from overwriting a newer answer.
    scope: { id: sittingId },
    retry: (_failureCount, error) => isTemporaryError(error),
    retryDelay: RETRY_DELAY_MS,
    onSuccess: (_result, changes) =>
      setUploadedAnswers((uploaded) => ({ ...uploaded, ...changes })),
    // A refusal means that the sitting has ended or is locked, which refetching it shows.
    onError: () => queryClient.invalidateQueries({ queryKey: getSittingQuery(sittingId).queryKey }),
  });

  useEffect(() => {
    if (isPending || isError) return;
    if (Object.keys(unsentAnswers).length > 0) mutate(unsentAnswers);
  }, [unsentAnswers, isPending, isError, mutate]);

  return { unsentAnswers, isRetrying: failureCount > 0 };
}
