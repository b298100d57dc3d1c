import type { UseQueryOptions } from "@tanstack/react-query";
import {
  getLeaderboardEndpoint,
  type Leaderboard,
  type LeaderboardQuery,
} from "@tonada/core/contract/leaderboard";
import { callEndpoint } from "./client";
import { queryClient } from "./queryClient";

export function getLeaderboardQuery(query: LeaderboardQuery): UseQueryOptions<Leaderboard> {
  return {
    queryKey: ["leaderboard", query],
    queryFn: () => callEndpoint(getLeaderboardEndpoint, { query }),
  };
}

export async function invalidateLeaderboards(): Promise<void> {
  // A first load that is still in flight would otherwise be kept, with its older scores.
  await queryClient.cancelQueries({ queryKey: ["leaderboard"] });
  await queryClient.invalidateQueries({ queryKey: ["leaderboard"] });
}
