import { useMutation } from "@tanstack/react-query";
import type { ExamAnswers } from "@tonada/core/contract/exam";
import { useEffect, useState } from "react";
import { isTemporaryError } from "@/src/api/errors";
import { getSittingQuery, saveExamAnswers } from "@/src/api/exams";
import { queryClient } from "@/src/api/queryClient";

const RETRY_DELAY_MS = 2000;

/** Sends each change of `answers`, and retries until the server answers. True while it is retrying. */
export function useAnswerUpload(sittingId: string, answers: ExamAnswers): boolean {
  const [uploadedAnswers, setUploadedAnswers] = useState<ExamAnswers>({});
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
    const changes = Object.entries(answers).filter(
      ([index, answer]) => answer !== uploadedAnswers[index],
    );
    if (changes.length > 0) mutate(Object.fromEntries(changes));
  }, [answers, uploadedAnswers, isPending, isError, mutate]);

  return failureCount > 0;
}
