import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { Converter } from "opencc-js";

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../..");
const SOURCE_DIRECTORIES = ["course", "core", "src", "server"];

/** Hanzi, radicals, strokes, zhuyin and full-width punctuation. */
const CHINESE_CHARACTER_PATTERN = /[\u2e80-\u9fff\uff00-\uffef\u{20000}-\u{2ffff}]/gu;

/** Every Chinese character that the course or the app's own text shows, in both scripts. */
export function listCourseCharacters(): string[] {
  const text = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true, encoding: "utf8" })
      .filter(
        (fileName) => /\.(txt|tsx?)$/.test(fileName) && !/node_modules|\.test\./.test(fileName),
      )
      .map((fileName) => readFileSync(path.join(ROOT_DIRECTORY, directory, fileName), "utf8")),
  ).join("");
  const characters = [...new Set(text.match(CHINESE_CHARACTER_PATTERN))];
  // Hanzi in prose that are not lexicon words have no traditional form written in the course.
  const convertToTraditional = Converter({ from: "cn", to: "tw" });
  return [
    ...new Set([...characters, ...characters.map((character) => convertToTraditional(character))]),
  ].sort();
}
