import { queryOptions, type UseQueryOptions } from "@tanstack/react-query";
import {
  getLessonEndpoint,
  listLessonsEndpoint,
  type LessonBundle,
  type LessonSummary,
} from "@tonada/core/contract/lesson";
import { listLevelsEndpoint } from "@tonada/core/contract/level";
import { callEndpoint } from "./client";
import { queryClient } from "./queryClient";
import { callDownloadableEndpoint } from "./storedResponses";

export const levelsQuery = queryOptions({
  queryKey: ["levels"],
  queryFn: async () => (await callEndpoint(listLevelsEndpoint, {})).levels,
});

export function getLessonListQuery(levelId: number): UseQueryOptions<LessonSummary[]> {
  return {
    queryKey: ["lessons", levelId],
    queryFn: async () => (await callEndpoint(listLessonsEndpoint, { query: { levelId } })).lessons,
  };
}

export function getLessonQuery(id: string): UseQueryOptions<LessonBundle> {
  return {
    queryKey: ["lesson", id],
    queryFn: () => callDownloadableEndpoint(getLessonEndpoint, { params: { id } }),
  };
}

export function listLoadedLessons(): LessonBundle[] {
  return queryClient
    .getQueriesData<LessonBundle>({ queryKey: ["lesson"] })
    .flatMap(([, bundle]) => bundle ?? []);
}
