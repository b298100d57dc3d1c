/** Finals are written in full (`iou`, `uei`, `uen`), with `v` for ü and `-i` for the vowel of zi and zhi. */
export interface SyllableParts {
  /** Empty when the syllable starts without a consonant. */
  initial: string;
  final: string;
}

const SPELLED_FINALS_BY_INITIAL: Record<string, string> = {
  b: "a o ai ei ao an en ang eng i ie iao ian in ing u",
  p: "a o ai ei ao ou an en ang eng i ie iao ian in ing u",
  m: "a o e ai ei ao ou an en ang eng i ie iao iu ian in ing u",
  f: "a o ei ou an en ang eng u",
  d: "a e ai ei ao ou an en ang eng ong i ia ie iao iu ian ing u uo ui uan un",
  t: "a e ai ao ou an ang eng ong i ie iao ian ing u uo ui uan un",
  n: "a e ai ei ao ou an en ang eng ong i ie iao iu ian in iang ing u uo uan v ve",
  l: "a o e ai ei ao ou an ang eng ong i ia ie iao iu ian in iang ing u uo uan un v ve",
  g: "a e ai ei ao ou an en ang eng ong u ua uo uai ui uan un uang",
  k: "a e ai ei ao ou an en ang eng ong u ua uo uai ui uan un uang",
  h: "a e ai ei ao ou an en ang eng ong u ua uo uai ui uan un uang",
  j: "i ia ie iao iu ian in iang ing iong u ue uan un",
  q: "i ia ie iao iu ian in iang ing iong u ue uan un",
  x: "i ia ie iao iu ian in iang ing iong u ue uan un",
  zh: "a e i ai ei ao ou an en ang eng ong u ua uo uai ui uan un uang",
  ch: "a e i ai ao ou an en ang eng ong u ua uo uai ui uan un uang",
  sh: "a e i ai ei ao ou an en ang eng u ua uo uai ui uan un uang",
  r: "e i ao ou an en ang eng ong u ua uo ui uan un",
  z: "a e i ai ei ao ou an en ang eng ong u uo ui uan un",
  c: "a e i ai ao ou an en ang eng ong u uo ui uan un",
  s: "a e i ai ao ou an en ang eng ong u uo ui uan un",
};

// prettier-ignore
const FINALS_WITHOUT_INITIAL: Record<string, string> = {
  a: "a", o: "o", e: "e", er: "er", ai: "ai", ei: "ei", ao: "ao", ou: "ou",
  an: "an", en: "en", ang: "ang", eng: "eng",
  yi: "i", ya: "ia", yo: "io", ye: "ie", yao: "iao", you: "iou",
  yan: "ian", yin: "in", yang: "iang", ying: "ing", yong: "iong",
  wu: "u", wa: "ua", wo: "uo", wai: "uai", wei: "uei",
  wan: "uan", wen: "uen", wang: "uang", weng: "ueng",
  yu: "v", yue: "ve", yuan: "van", yun: "vn",
};

const ABBREVIATED_FINALS: Record<string, string> = { iu: "iou", ui: "uei", un: "uen" };

function expandFinal(initial: string, spelledFinal: string): string {
  // After j, q and x, a written u is always ü.
  if (/^[jqx]/.test(initial) && spelledFinal.startsWith("u")) return `v${spelledFinal.slice(1)}`;
  if (/^[zcsr]/.test(initial) && spelledFinal === "i") return "-i";
  return ABBREVIATED_FINALS[spelledFinal] ?? spelledFinal;
}

function buildSyllableTable(): Map<string, SyllableParts> {
  const table = new Map<string, SyllableParts>();
  for (const [base, final] of Object.entries(FINALS_WITHOUT_INITIAL)) {
    table.set(base, { initial: "", final });
  }
  for (const [initial, spelledFinals] of Object.entries(SPELLED_FINALS_BY_INITIAL)) {
    for (const spelledFinal of spelledFinals.split(" ")) {
      table.set(initial + spelledFinal, { initial, final: expandFinal(initial, spelledFinal) });
    }
  }
  return table;
}

export const INITIALS: readonly string[] = Object.keys(SPELLED_FINALS_BY_INITIAL);

/** Every Mandarin syllable by its toneless spelling. */
export const SYLLABLE_TABLE: ReadonlyMap<string, SyllableParts> = buildSyllableTable();
