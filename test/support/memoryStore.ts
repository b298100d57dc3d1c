import type { DocumentStore } from "@/src/storage/DocumentStore";

export function createMemoryStore(documents = new Map<string, string>()): DocumentStore {
  return {
    getItem: async (key) => documents.get(key) ?? null,
    setItem: async (key, value) => void documents.set(key, value),
    removeItem: async (key) => void documents.delete(key),
    listKeys: async () => [...documents.keys()],
    clear: async () => documents.clear(),
  };
}
