import { v7 as createTimeOrderedId } from "uuid";
import { files } from "@/test/screens/memoryFileSystem";
import { loadSyncData, storePendingFact } from "./syncStorage";

jest.mock("expo-file-system", () => jest.requireActual("@/test/screens/memoryFileSystem"));

const { createDocumentStore } = jest.requireActual("@/src/storage/createDocumentStore");

test("keeps a queue of more than 2 MB in small files, and reads it back in order", async () => {
  const ids = Array.from({ length: 6000 }, () => createTimeOrderedId());
  for (const id of ids) {
    await storePendingFact(createDocumentStore("sync"), {
      fact: { id, padding: "x".repeat(350) },
      outcome: {},
    });
  }

  const { pendingFacts } = await loadSyncData(createDocumentStore("sync"));

  expect(JSON.stringify(pendingFacts).length).toBeGreaterThan(2 * 1024 * 1024);
  expect(pendingFacts.map(({ fact }) => fact.id)).toEqual(ids);
  expect(Math.max(...[...files.values()].map(({ length }) => length))).toBeLessThan(1000);
});
