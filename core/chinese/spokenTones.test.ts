import { expect, test } from "vitest";
import { buildTokens } from "../../test/support/tokens";
import { applySpokenToneChanges } from "./spokenTones";

test.each([
  [["你好 ni3 hao3"], ["ni2 hao3"]],
  [
    ["我 wo3", "很 hen3", "好 hao3"],
    ["wo2", "hen2", "hao3"],
  ],
  [
    ["买 mai3", "水果 shui3 guo3"],
    ["mai3", "shui2 guo3"],
  ],
  [
    ["好 hao3", "，", "我 wo3"],
    ["hao3", "", "wo3"],
  ],
])("speaks %j as %j", (words, expected) => {
  const spokenTokens = applySpokenToneChanges(buildTokens(...words));
  expect(spokenTokens.map((token) => token.pinyinNumbered)).toEqual(expected);
});
