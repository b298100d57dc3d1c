import { formatPinyinSyllable } from "@tonada/core/chinese/pinyin";
import type { Syllable } from "@tonada/core/chinese/syllable";
import { SYLLABLE_TABLE, type SyllableParts } from "@tonada/core/chinese/syllableTable";
import type { SyllablePart } from "@tonada/core/contract/pronunciation";
import type { PartJudgment } from "../scoring/judgeSyllables";
import { getFinalAdvice, isUmlautMissing, UNWRITTEN_UMLAUT_NOTE } from "./finalAdvice";
import { getInitialAdvice } from "./initialAdvice";
import { getToneAdvice, SANDHI_ADVICE, TONE_NAMES } from "./toneAdvice";

type Substitution = Pick<PartJudgment, "expected" | "heard">;

/** The finals whose spelling after a consonant is not their full form. */
const SPELLED_FINALS: Record<string, string> = { iou: "iu", uei: "ui", uen: "un" };

export function quoteSyllable(syllable: Syllable): string {
  return `«${formatPinyinSyllable(syllable)}»`;
}

/** The whole syllable when Mandarin has it, and otherwise only the sound. */
function describeHeardSound(syllable: Syllable, part: keyof SyllableParts, heard: string): string {
  const heardParts = { ...syllable, [part]: heard };
  for (const [base, parts] of SYLLABLE_TABLE) {
    if (parts.initial === heardParts.initial && parts.final === heardParts.final) {
      return quoteSyllable({ ...syllable, base });
    }
  }
  if (part === "initial") return heard ? `una «${heard}» al inicio` : "la vocal sin su consonante";
  if (heard === "-i") return "la vocal zumbada de «zi»";
  if (heard === "i") return "la i española";
  if (syllable.final.startsWith("v") && heard.startsWith("u")) return "la u española";
  return `el final «${SPELLED_FINALS[heard] ?? heard.replace("v", "ü")}»`;
}

function describeToneError(syllable: Syllable, { expected, heard }: Substitution): string {
  const isSandhi = expected !== String(syllable.tone);
  const advice = isSandhi ? SANDHI_ADVICE : getToneAdvice(expected, heard);
  const contrast = `el ${TONE_NAMES[heard]} en vez del ${TONE_NAMES[expected]}`;
  return `En ${quoteSyllable(syllable)} oímos ${contrast}. ${advice}`;
}

/** Names the syllable, what was heard, and how to fix it. */
export function describeError(syllable: Syllable, part: SyllablePart, error: Substitution): string {
  if (part === "tone") return describeToneError(syllable, error);
  const getAdvice = part === "initial" ? getInitialAdvice : getFinalAdvice;
  const heardSound = describeHeardSound(syllable, part, error.heard);
  const hasUnwrittenUmlaut =
    isUmlautMissing(error.expected, error.heard) && !syllable.base.includes("v");
  return [
    `En ${quoteSyllable(syllable)} oímos ${heardSound}.`,
    ...(hasUnwrittenUmlaut ? [UNWRITTEN_UMLAUT_NOTE] : []),
    getAdvice(error.expected, error.heard),
  ].join(" ");
}
