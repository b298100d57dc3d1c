import { expect, it } from "vitest";
import { listSeededContexts } from "../../test/support/realCourse";
import { listSyllables } from "../chinese/tokens";
import { SOUND_IDS, SOUND_KINDS } from "./soundCatalog";
import { drawSoundDrill } from "./soundDrill";

const context = listSeededContexts()[0]!;

it.each(SOUND_KINDS)("has three pairs and their items for every %s", (kind) => {
  const incompleteIds = SOUND_IDS[kind].filter((id) => {
    const { pairs, items } = drawSoundDrill({ kind, id }, context);
    return pairs.length < 3 || items.length < pairs.length;
  });
  expect(incompleteIds).toEqual([]);
});

it("contrasts an initial with the one that it is confused with", () => {
  for (const pair of drawSoundDrill({ kind: "initial", id: "p" }, context).pairs) {
    expect(pair[1].pinyinNumbered).toBe(pair[0].pinyinNumbered.replace("p", "b"));
  }
});

it("contrasts the second tone with the third", () => {
  for (const pair of drawSoundDrill({ kind: "tone", id: "2" }, context).pairs) {
    expect(listSyllables(pair).map(({ tone }) => tone)).toEqual([2, 3]);
  }
});

it("drills a tone pair with words that have it", () => {
  for (const [word] of drawSoundDrill({ kind: "tonePair", id: "42" }, context).pairs) {
    expect(word).toMatchObject({
      wordId: expect.any(String),
      pinyinNumbered: expect.stringMatching(/4 \w+2$/),
    });
  }
});
