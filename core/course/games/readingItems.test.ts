import { expect, test } from "vitest";
import { formatContent, getWord, listSeededContexts } from "../../../test/support/realCourse";
import { buildToneItem } from "./readingItems";
import { listWrongReadings } from "./wrongReadings";

function listAllWrongReadings(key: string): string[] {
  const { token } = getWord(key);
  return listSeededContexts().flatMap(({ pool, random }) => listWrongReadings(token, pool, random));
}

test.each([
  ["你好", "ni2 hao3"],
  ["好", "hao4"],
  ["一起", "yi1 qi3"],
  ["朋友", "peng2 you3"],
  ["星期", "xing1 qi2"],
  ["长:chang2", "zhang3"],
])("never calls a valid reading of %s wrong: %s", (key, reading) => {
  expect(listAllWrongReadings(key)).not.toContain(reading);
});

test.each([
  ["八", "pa1"],
  ["是", "si4"],
  ["新", "xing1"],
  ["买", "mai4"],
])("offers a real confusion of %s: %s", (key, reading) => {
  expect(listAllWrongReadings(key)).toContain(reading);
});

test.each(["你好", "一起", "不错"])("never asks the changed first tone of %s", (key) => {
  for (const context of listSeededContexts()) {
    const item = buildToneItem(getWord(key).token, context);
    expect(item.prompt[0]).toMatchObject({ kind: "toneless", syllableIndex: 1 });
  }
});

test("omits the tone of a character's other reading", () => {
  const [context] = listSeededContexts();
  const { options } = buildToneItem(getWord("好").token, context);
  expect(options.map(formatContent)).toEqual(["1", "2", "3"]);
});
