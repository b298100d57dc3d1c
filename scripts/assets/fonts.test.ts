import { openSync } from "fontkit";
import { expect, test } from "vitest";
import { listCourseCharacters } from "./courseCharacters";

function listMissingCharacters(fontName, characters) {
  const font = openSync(`assets/fonts/${fontName}.ttf`);
  return [...characters].filter(
    (character) => !font.hasGlyphForCodePoint(character.codePointAt(0)),
  );
}

test.each([
  ["NotoSansSC-Medium", "⺮⻊"],
  ["NotoSansTC-Medium", "⺮⻊˙ˊˇˋㄅㄩ"],
  ["Inter-Bold", "āáǎàēěīǐōǒūǔǖǘǚǜ"],
])("%s draws %s", (fontName, characters) => {
  expect(listMissingCharacters(fontName, characters)).toEqual([]);
});

test("the bundled hanzi font covers the course; if not, run `npm run assets:fonts`", () => {
  expect(listMissingCharacters("NotoSansSC-Medium", listCourseCharacters())).toEqual([]);
});
