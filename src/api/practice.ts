import { queryOptions, type UseQueryOptions } from "@tanstack/react-query";
import { getPlacementTestEndpoint } from "@tonada/core/contract/placement";
import {
  getSoundDrillEndpoint,
  listSoundScoresEndpoint,
  type Sound,
  type SoundDrill,
} from "@tonada/core/contract/sound";
import { callEndpoint } from "./client";

/** For a random draw, which must not change under the learner, and is drawn again next time. */
export const SINGLE_USE_OPTIONS = { persister: undefined, staleTime: "static", gcTime: 0 } as const;

export const placementTestQuery = queryOptions({
  ...SINGLE_USE_OPTIONS,
  queryKey: ["placementTest"],
  queryFn: () => callEndpoint(getPlacementTestEndpoint, {}),
});

export const soundScoresQuery = queryOptions({
  queryKey: ["soundScores"],
  queryFn: async () => (await callEndpoint(listSoundScoresEndpoint, {})).sounds,
});

export function getSoundDrillQuery(sound: Sound, runId: string): UseQueryOptions<SoundDrill> {
  return {
    ...SINGLE_USE_OPTIONS,
    queryKey: ["soundDrill", sound, runId],
    queryFn: () => callEndpoint(getSoundDrillEndpoint, { query: sound }),
  };
}
