import type { DocumentStore } from "./DocumentStore";

/** Null when `key` is absent, or when a power loss left its value unreadable. */
export async function readJsonDocument<Value>(
  store: DocumentStore,
  key: string,
): Promise<Value | null> {
  const json = await store.getItem(key);
  try {
    return JSON.parse(json ?? "null") as Value | null;
  } catch (error) {
    console.warn(`Ignored invalid JSON at key ${key}`, error);
    return null;
  }
}
