import { useQuery } from "@tanstack/react-query";
import { listDueCards } from "@tonada/core/rules/reviewQueue";
import { addDays } from "date-fns/addDays";
import { useToday } from "@/src/clock/useNow";
import { useSyncStore } from "@/src/sync/syncSession";
import { fetchWordResources } from "./fetchResources";
import {
  changeDownloads,
  listManifests,
  removeDownloads,
  saveManifest,
  useManifests,
  type Manifest,
} from "./manifests";

/** A card that is due within this many days is kept on the device. */
const LOOKAHEAD_DAYS = 14;
const RETRY_INTERVAL_MS = 60_000;

async function downloadMissingWord(wordId: string): Promise<void> {
  if (wordId in useManifests.getState()) return;
  await saveManifest(await fetchWordResources(wordId));
}

/** Most overdue first. Returns the number of cards that are kept. */
async function updateReviewDownloads(signal: AbortSignal): Promise<number> {
  const { cards } = useSyncStore.getState().learnerState;
  const wordIds = new Set(
    listDueCards(cards, addDays(new Date(), LOOKAHEAD_DAYS)).map(({ wordId }) => wordId),
  );
  const isObsolete = ({ id, lesson }: Manifest): boolean => lesson === null && !wordIds.has(id);
  // A removal lists every stored file, so it runs only when there is something to remove.
  if ((await listManifests()).some(isObsolete)) await removeDownloads(isObsolete);
  for (const wordId of wordIds) {
    if (signal.aborted) break;
    await changeDownloads(() => downloadMissingWord(wordId));
  }
  return wordIds.size;
}

/** Keeps the words of upcoming reviews on the device. It runs each day, and when a card is added. */
export function useReviewDownloads(): void {
  const cardCount = useSyncStore((store) => store.learnerState.cards.length);
  const today = useToday();
  useQuery({
    queryKey: ["reviewDownloads", today, cardCount],
    queryFn: ({ signal }) => updateReviewDownloads(signal),
    persister: undefined,
    refetchInterval: ({ state }) => state.status === "error" && RETRY_INTERVAL_MS,
  });
}
