import type { UseQueryOptions } from "@tanstack/react-query";
import {
  finishSittingEndpoint,
  getExamOverviewEndpoint,
  getSittingEndpoint,
  saveExamAnswersEndpoint,
  startSittingEndpoint,
  type ExamAnswers,
  type ExamOverview,
  type ExamSitting,
} from "@tonada/core/contract/exam";
import { millisecondsInSecond } from "date-fns/constants";
import { callEndpoint } from "./client";
import { queryClient, storeQueryData } from "./queryClient";

export interface TimedSitting extends ExamSitting {
  /** The server's deadline on the device's clock, which may differ from the server's. */
  deadlineMs: number;
}

function addDeadline(sitting: ExamSitting): TimedSitting {
  return { ...sitting, deadlineMs: Date.now() + sitting.remainingSec * millisecondsInSecond };
}

export function getExamOverviewQuery(levelId: number): UseQueryOptions<ExamOverview> {
  return {
    queryKey: ["examOverview", levelId],
    queryFn: () => callEndpoint(getExamOverviewEndpoint, { params: { levelId } }),
    staleTime: 0,
  };
}

export function invalidateExamOverviews(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ["examOverview"] });
}

export function getSittingQuery(id: string): UseQueryOptions<TimedSitting> {
  return {
    queryKey: ["examSitting", id],
    queryFn: async () => addDeadline(await callEndpoint(getSittingEndpoint, { params: { id } })),
  };
}

async function storeSitting(sitting: ExamSitting): Promise<void> {
  const { queryKey } = getSittingQuery(sitting.id);
  await queryClient.cancelQueries({ queryKey });
  await storeQueryData(queryKey, addDeadline(sitting));
  void invalidateExamOverviews();
}

/** Returns the sitting's id. */
export async function startSitting(levelId: number): Promise<string> {
  const sitting = await callEndpoint(startSittingEndpoint, { body: { levelId } });
  await storeSitting(sitting);
  return sitting.id;
}

/** Also updates the cached sitting, so that a restart without a network shows these answers. */
export async function saveExamAnswers(id: string, answers: ExamAnswers): Promise<void> {
  await callEndpoint(saveExamAnswersEndpoint, { params: { id }, body: { answers } });
  const { queryKey } = getSittingQuery(id);
  const sitting = queryClient.getQueryData<TimedSitting>(queryKey);
  if (sitting)
    await storeQueryData(queryKey, { ...sitting, answers: { ...sitting.answers, ...answers } });
}

export async function finishSitting(id: string, answers: ExamAnswers): Promise<void> {
  await storeSitting(
    await callEndpoint(finishSittingEndpoint, { params: { id }, body: { answers } }),
  );
}
