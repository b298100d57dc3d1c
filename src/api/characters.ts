import type { UseQueryOptions } from "@tanstack/react-query";
import { getCharacterEndpoint, type Character } from "@tonada/core/contract/character";
import { callEndpoint } from "./client";

export function getCharacterQuery(hanzi: string): UseQueryOptions<Character> {
  return {
    queryKey: ["character", hanzi],
    queryFn: () => callEndpoint(getCharacterEndpoint, { params: { hanzi } }),
    staleTime: Infinity,
  };
}
