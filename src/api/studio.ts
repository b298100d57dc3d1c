import type { UseQueryOptions } from "@tanstack/react-query";
import {
  changeRenderEndpoint,
  getSubjectEndpoint,
  listStudioQueueEndpoint,
  type RenderChange,
  type RenderKind,
  type RenderSummary,
  type SubjectDetail,
} from "@tonada/core/contract/editor/studio";
import type { EndpointResponse, ParsedEndpointInput } from "@tonada/core/contract/endpoint";
import { isUnfinished } from "@tonada/core/studio/stages";
import { callEndpoint } from "./client";
import { getEditorQuery, refreshEditorQueries } from "./editor";
import { queryClient } from "./queryClient";

export type QueueFilters = Omit<
  ParsedEndpointInput<typeof listStudioQueueEndpoint>["query"],
  "afterId"
>;
export type QueuePage = EndpointResponse<typeof listStudioQueueEndpoint>;

const PROGRESS_POLL_INTERVAL_MS = 1500;

function getPollInterval(renders: readonly RenderSummary[] = []): number | false {
  return renders.some(isUnfinished) && PROGRESS_POLL_INTERVAL_MS;
}

export function getQueueQuery(filters: QueueFilters): UseQueryOptions<QueuePage> {
  return {
    ...getEditorQuery(listStudioQueueEndpoint, { query: filters }),
    staleTime: 0,
    gcTime: 0,
    refetchInterval: ({ state }) =>
      getPollInterval(state.data?.items.flatMap((item) => item.renders)),
  };
}

export function getSubjectQuery(id: string, kind: RenderKind): UseQueryOptions<SubjectDetail> {
  return {
    ...getEditorQuery(getSubjectEndpoint, { params: { id }, query: { kind } }),
    gcTime: 0,
    // Another editor's revision would replace the cues that this one is dragging.
    refetchOnWindowFocus: false,
    refetchInterval: ({ state }) => getPollInterval(state.data?.renders),
  };
}

export async function refreshStudioQueries(): Promise<void> {
  for (const endpoint of [getSubjectEndpoint, listStudioQueueEndpoint]) {
    // A refetch would reuse a first request that was sent before the change.
    await queryClient.cancelQueries({ queryKey: [endpoint.path] });
    await refreshEditorQueries(endpoint);
  }
}

export function changeRender({ id, revision }: RenderSummary, change: RenderChange): Promise<void> {
  return callEndpoint(changeRenderEndpoint, {
    params: { id },
    body: { baseRevision: revision, change },
  });
}
