import { experimental_createQueryPersister } from "@tanstack/query-persist-client-core";
import { QueryClient } from "@tanstack/react-query";
import { createDocumentStore } from "@/src/storage/createDocumentStore";
import { getErrorStatus } from "./errors";

const STALE_TIME_MS = 60_000;
/** Change it only when a stored reply no longer fits the contract: the next start needs a network. */
const CACHE_SCHEMA_VERSION = "1";

const cacheStore = createDocumentStore("query-cache");

// Each query is stored by itself and read back on first use, so start-up reads only what it shows.
const persister = experimental_createQueryPersister({
  storage: cacheStore,
  buster: CACHE_SCHEMA_VERSION,
  maxAge: Infinity,
  refetchOnRestore: "always",
});

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      persister: persister.persisterFn,
      staleTime: STALE_TIME_MS,
      // Offline, a query restores its stored copy or fails; it never waits with a spinner.
      networkMode: "always",
      refetchOnReconnect: true,
      retry: (failureCount, error) => failureCount < 1 && (getErrorStatus(error) ?? 0) >= 500,
    },
    mutations: { networkMode: "always" },
  },
});

/** Like `setQueryData`, and the value also survives a restart. */
export async function storeQueryData<Data>(
  queryKey: readonly unknown[],
  data: Data,
): Promise<void> {
  queryClient.setQueryData(queryKey, data);
  await persister.persistQueryByKey(queryKey, queryClient);
}

export async function clearQueryCache(): Promise<void> {
  queryClient.clear();
  await cacheStore.clear();
}
