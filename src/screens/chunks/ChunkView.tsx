import { useQuery, type UseQueryOptions } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { QueryView } from "@/src/components/kit/QueryView";
import { Screen } from "@/src/components/kit/Screen";

/** A dynamic import makes a separate web chunk. Unlike `lazy`, a query can retry a failed download. */
export function createChunkQuery<Chunk>(
  name: string,
  importChunk: () => Promise<Chunk>,
): UseQueryOptions<Chunk> {
  return {
    queryKey: ["chunk", name],
    queryFn: importChunk,
    persister: undefined,
    staleTime: Infinity,
    gcTime: Infinity,
  };
}

interface ChunkViewProps<Chunk> {
  chunkQuery: UseQueryOptions<Chunk>;
  children: (chunk: Chunk) => ReactNode;
}

/** Fills the screen with the download's loading or failed state until the chunk is there. */
export function ChunkView<Chunk>({ chunkQuery, children }: ChunkViewProps<Chunk>): ReactNode {
  const query = useQuery(chunkQuery);
  if (query.data) return children(query.data);
  return (
    <Screen width="form" isCentered>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
