import { NEUTRAL_TONE, parseSyllables, type Syllable, type Tone } from "./syllable";

// prettier-ignore
export const ZHUYIN_INITIALS: Record<string, string> = {
  "": "", b: "ㄅ", p: "ㄆ", m: "ㄇ", f: "ㄈ", d: "ㄉ", t: "ㄊ", n: "ㄋ", l: "ㄌ",
  g: "ㄍ", k: "ㄎ", h: "ㄏ", j: "ㄐ", q: "ㄑ", x: "ㄒ",
  zh: "ㄓ", ch: "ㄔ", sh: "ㄕ", r: "ㄖ", z: "ㄗ", c: "ㄘ", s: "ㄙ",
};

// prettier-ignore
export const ZHUYIN_FINALS: Record<string, string> = {
  "-i": "", a: "ㄚ", o: "ㄛ", e: "ㄜ", er: "ㄦ", ai: "ㄞ", ei: "ㄟ", ao: "ㄠ", ou: "ㄡ",
  an: "ㄢ", en: "ㄣ", ang: "ㄤ", eng: "ㄥ", ong: "ㄨㄥ",
  i: "ㄧ", ia: "ㄧㄚ", io: "ㄧㄛ", ie: "ㄧㄝ", iao: "ㄧㄠ", iou: "ㄧㄡ",
  ian: "ㄧㄢ", in: "ㄧㄣ", iang: "ㄧㄤ", ing: "ㄧㄥ", iong: "ㄩㄥ",
  u: "ㄨ", ua: "ㄨㄚ", uo: "ㄨㄛ", uai: "ㄨㄞ", uei: "ㄨㄟ",
  uan: "ㄨㄢ", uen: "ㄨㄣ", uang: "ㄨㄤ", ueng: "ㄨㄥ",
  v: "ㄩ", ve: "ㄩㄝ", van: "ㄩㄢ", vn: "ㄩㄣ",
};

export const ZHUYIN_TONE_SUFFIXES: Record<Tone, string> = { 1: "", 2: "ˊ", 3: "ˇ", 4: "ˋ", 5: "" };

/** The neutral tone's dot goes before the syllable, and the ㄦ of erhua after the tone mark. */
export function formatZhuyinSyllable({ initial, final, tone, hasErhua }: Syllable): string {
  return [
    tone === NEUTRAL_TONE ? "˙" : "",
    ZHUYIN_INITIALS[initial],
    ZHUYIN_FINALS[final],
    ZHUYIN_TONE_SUFFIXES[tone],
    hasErhua ? "ㄦ" : "",
  ].join("");
}

export function formatWordZhuyin(pinyinNumbered: string): string {
  return parseSyllables(pinyinNumbered).map(formatZhuyinSyllable).join(" ");
}
