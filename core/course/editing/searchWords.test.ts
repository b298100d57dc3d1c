import { expect, test } from "vitest";
import { words } from "../../../test/support/realCourse";
import { searchWords } from "./searchWords";

const editorWords = words.map(
  (word) => ({ ...word, status: "published", reviewStatus: "pending" }) as const,
);

test.each(["女儿", "女兒", "nǚ'ér", "nv3 er2", "HIJA"])(
  "the best match of %s is 女儿",
  (searchText) => {
    expect(searchWords(editorWords, searchText)[0]?.simplified).toBe("女儿");
  },
);
