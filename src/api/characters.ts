import type { UseQueryOptions } from "@tanstack/react-query";
import { getCharacterEndpoint, type Character } from "@tonada/core/contract/character";
import { callDownloadableEndpoint } from "./storedResponses";

export function getCharacterQuery(hanzi: string): UseQueryOptions<Character> {
  return {
    queryKey: ["character", hanzi],
    queryFn: () => callDownloadableEndpoint(getCharacterEndpoint, { params: { hanzi } }),
    staleTime: Infinity,
  };
}
