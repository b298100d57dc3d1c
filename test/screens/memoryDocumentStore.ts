export function createDocumentStore() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    listKeys: async () => [...values.keys()],
    clear: async () => values.clear(),
  };
}
