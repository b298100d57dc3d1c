import { parsePinyin } from "../chinese/parsePinyin";
import type { TakePart } from "../contract/editor/studio";
import type { Word } from "../contract/word";
import { foldText } from "../course/editing/foldText";

type NamedWord = Pick<Word, "simplified" | "traditional" | "pinyinNumbered" | "spanishMeanings">;

export interface FileMatch<Candidate> {
  part: TakePart;
  /** More than one when the name is ambiguous. */
  candidates: Candidate[];
}

const AUDIO_EXTENSION_PATTERN = /\.(wav|mp3|m4a|ogg|opus|flac)$/i;
const SPANISH_LABELS = ["es", "esp", "espanol", "explicacion"];
const NATIVE_LABELS = ["zh", "cn", "chino", "nativa", "nativo", "pronunciacion"];

function findLabelledPart(term: string): TakePart | undefined {
  if (SPANISH_LABELS.includes(foldText(term))) return "spanish";
  return NATIVE_LABELS.includes(foldText(term)) ? "native" : undefined;
}

/** `pinyin` has no diacritics. File names often spell ü as u. */
function removeTones(pinyin: string): string {
  return pinyin.toLowerCase().replace(/[\d ]/g, "").replaceAll("v", "u");
}

/** When `pinyin` has tones, they must match too. */
function filterByPinyin<Candidate extends NamedWord>(
  words: readonly Candidate[],
  pinyin: string,
): Candidate[] {
  const toneless = removeTones(foldText(pinyin));
  return words.filter(({ simplified, pinyinNumbered }) => {
    if (removeTones(pinyinNumbered) !== toneless) return false;
    const hasTones = /[^a-zü ]/i.test(pinyin);
    const reading = parsePinyin(pinyin.toLowerCase(), simplified);
    return !hasTones || reading === pinyinNumbered.toLowerCase();
  });
}

/** `hint` is a reading or a meaning that tells homographs apart. */
function filterByHanzi<Candidate extends NamedWord>(
  words: readonly Candidate[],
  hanzi: string,
  hint: string,
): Candidate[] {
  const homographs = words.filter((word) => [word.simplified, word.traditional].includes(hanzi));
  const readingMatches = filterByPinyin(homographs, hint);
  const matches = homographs.filter(
    (word) =>
      readingMatches.includes(word) || word.spanishMeanings.map(foldText).includes(foldText(hint)),
  );
  return matches.length > 0 ? matches : homographs;
}

/** Reads names such as `你好.mov`, `012 你好-es (1).MOV`, `ni3hao3_zh.webm` and `长 cháng.wav`. */
export function matchFileName<Candidate extends NamedWord>(
  fileName: string,
  words: readonly Candidate[],
): FileMatch<Candidate> {
  // macOS decomposes the accents in file names.
  const stem = fileName.normalize("NFC").replace(/\.\w+$/, "");
  const hanzi = stem.replace(/\P{Script=Han}/gu, "");
  const terms = stem.match(/\p{Script=Latin}[\p{Script=Latin}\d]*/gu) ?? [];
  const hint = terms.filter((term) => !findLabelledPart(term)).join(" ");
  const videoPart = terms.map(findLabelledPart).find(Boolean) ?? "whole";
  return {
    part: AUDIO_EXTENSION_PATTERN.test(fileName) ? "audio" : videoPart,
    candidates: hanzi ? filterByHanzi(words, hanzi, hint) : filterByPinyin(words, hint),
  };
}
