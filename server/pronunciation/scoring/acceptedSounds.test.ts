import { parseSyllables } from "@tonada/core/chinese/syllable";
import { SYLLABLE_TABLE } from "@tonada/core/chinese/syllableTable";
import { syllablePartSchema } from "@tonada/core/contract/pronunciation";
import { expect, it } from "vitest";
import { CLASS_NAMES } from "../model/acousticFrames";
import { listAcceptedSounds } from "./acceptedSounds";

it.each(syllablePartSchema.options)(
  "maps the %s of every syllable to the model's classes",
  (part) => {
    const classNames = [...SYLLABLE_TABLE.keys()]
      .flatMap((base) => parseSyllables(`${base}3 ${base}5 r5`))
      .flatMap((syllable) => listAcceptedSounds(syllable, syllable)[part]);
    expect(classNames.filter((name) => !CLASS_NAMES[part].includes(name))).toEqual([]);
  },
);
