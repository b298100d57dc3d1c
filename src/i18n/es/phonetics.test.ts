import { SYLLABLE_TABLE } from "@tonada/core/chinese/syllableTable";
import { phonetics } from "./phonetics";

it.each(["initial", "final"])("describes the %s of every syllable", (part) => {
  const sounds = [...SYLLABLE_TABLE.values()].map((syllable) => syllable[part] || "none");
  expect(new Set(Object.keys(phonetics[`${part}s`]))).toEqual(new Set(sounds));
});
