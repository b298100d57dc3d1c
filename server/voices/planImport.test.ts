import { expect, it } from "vitest";
import { buildTokens } from "../../test/support/tokens";
import { planImport } from "./planImport";

function planWords(...words: string[]) {
  const tasks = planImport(
    buildTokens(...words).map((token) => ({ ...token, id: token.simplified })),
  );
  return new Map(tasks.map((task) => [task.key, task]));
}

it("starts with the first word and the syllables that it is spoken with", () => {
  const keys = [...planWords("你好 ni3 hao3", "人 ren2").keys()];
  expect(keys.slice(0, 5)).toEqual(["你好/ni3 hao3", "ni2", "hao3", "人/ren2", "ren2"]);
});

it("lists the other reading that the course has for the same hanzi", () => {
  const task = planWords("地道 di4 dao5", "地道 di4 dao4").get("地道/di4 dao5");
  expect(task?.word?.otherReadings).toEqual(["di4 dao4"]);
});

it("lists a character's other reading that is not in the course", () => {
  expect(planWords("长 zhang3").get("长/zhang3")?.word?.otherReadings).toEqual(["chang2"]);
});

it("lists no other reading for a longer word that contains such a character", () => {
  expect(planWords("银行 yin2 hang2").get("银行/yin2 hang2")?.word?.otherReadings).toEqual([]);
});

it.each([
  ["ju4", ["audio-cmn/64k/syllabs/cmn-jv4.mp3"]],
  ["ju3", ["audio-cmn/64k/syllabs/cmn-ju3.mp3"]],
  ["nv3", ["audio-cmn/64k/syllabs/cmn-nv3.mp3"]],
  ["ma5", ["yali-voice/wav-syllables/ma5.wav"]],
  ["ma2", ["audio-cmn/64k/hsk/cmn-麻.mp3", "audio-cmn/64k/syllabs/cmn-ma2.mp3"]],
])("reads %s from %j", (key, expected) => {
  expect(planWords().get(key)?.sourcePaths).toEqual(expected);
});
