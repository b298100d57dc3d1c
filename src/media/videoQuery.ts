import type { UseQueryOptions } from "@tanstack/react-query";
import { getVideoEndpoint, type Video } from "@tonada/core/contract/media";
import { callDownloadableEndpoint } from "@/src/api/storedResponses";
import { resolveMediaUri } from "./resolveMediaUri";

/** `uri` is the downloaded file, or the signed URL. */
export type PlayableVideo = Video & { uri: string };

/** A signed URL expires, so it is read once per player and never persisted. */
export function getVideoQuery(id: string): UseQueryOptions<PlayableVideo> {
  return {
    queryKey: ["video", id],
    async queryFn() {
      const video = await callDownloadableEndpoint(getVideoEndpoint, { params: { id } });
      return { ...video, uri: await resolveMediaUri(video.url) };
    },
    persister: undefined,
    staleTime: Infinity,
    gcTime: 0,
  };
}
