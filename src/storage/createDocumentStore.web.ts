import { clear, createStore, del, get, keys, set } from "idb-keyval";
import type { DocumentStore } from "./DocumentStore";

/** One IndexedDB database per store. */
export function createDocumentStore(name: string): DocumentStore {
  const store = createStore(`tonada.${name}`, "documents");
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    listKeys: () => keys<string>(store),
    clear: () => clear(store),
  };
}
