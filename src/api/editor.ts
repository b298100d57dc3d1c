import type { UseQueryOptions } from "@tanstack/react-query";
import type { DocumentEndpoints, EditorDocument } from "@tonada/core/contract/editor/document";
import type { Endpoint, EndpointInput, EndpointResponse } from "@tonada/core/contract/endpoint";
import { toFormData } from "axios";
import { callEndpoint } from "./client";
import { getErrorStatus } from "./errors";
import { queryClient } from "./queryClient";

const UPLOAD_TIMEOUT_MS = 120_000;

/** A console read. It is never persisted, because editors must work on the server's current data. */
export function getEditorQuery<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
): UseQueryOptions<EndpointResponse<E>> {
  return {
    queryKey: [endpoint.path, input],
    queryFn: () => callEndpoint(endpoint, input),
    persister: undefined,
  };
}

/** Call after a change. Refetches the mounted queries of `endpoint` and marks all others stale. */
export async function refreshEditorQueries(endpoint: Endpoint): Promise<void> {
  await queryClient.invalidateQueries({ refetchType: "none" });
  await queryClient.refetchQueries({ queryKey: [endpoint.path], type: "active" });
}

/** Read once per opened form. With `emptyContent`, an unknown `id` gives a new document. */
export function getDocumentQuery<Content>(
  endpoints: DocumentEndpoints<Content>,
  id: string,
  emptyContent?: Content,
): UseQueryOptions<EditorDocument<Content>> {
  const input = { params: { id } };
  const createIfMissing = (error: unknown): EditorDocument<Content> => {
    if (emptyContent === undefined || getErrorStatus(error) !== 404) throw error;
    const statuses = { status: "draft", reviewStatus: "pending" } as const;
    return { id, revision: 0, content: emptyContent, problems: [], history: [], ...statuses };
  };
  return {
    ...getEditorQuery(endpoints.get, input),
    queryFn: () => callEndpoint(endpoints.get, input).catch(createIfMissing),
    staleTime: "static",
    gcTime: 0,
  };
}

export function uploadFile<E extends Endpoint & { fileField: string }>(
  endpoint: E,
  input: EndpointInput<E> & { body?: object },
  file: File,
): Promise<EndpointResponse<E>> {
  const data = toFormData({ ...input.body, [endpoint.fileField]: file });
  return callEndpoint(endpoint, input, { data, timeout: UPLOAD_TIMEOUT_MS });
}
