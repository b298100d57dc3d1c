import type { SyllablePart } from "@tonada/core/contract/pronunciation";

/** Groups of sounds that Spanish speakers often say for one another. */
// prettier-ignore
const CONFUSION_GROUPS: Record<SyllablePart, string[][]> = {
  tone: [["1", "2", "3", "4"]],
  initial: [
    ["b", "p"], ["d", "t"], ["g", "k"], ["j", "q"], ["zh", "ch"], ["z", "c"],
    ["z", "zh", "j"], ["c", "ch", "q"], ["s", "sh", "x"], ["ch", "sh"], ["q", "x"],
    ["r", "l"], ["h", "f"],
  ],
  final: [
    ["an", "ang"], ["en", "eng"], ["in", "ing"], ["ian", "iang"], ["uan", "uang"], ["uen", "ong"],
    ["ai", "ei"], ["ao", "ou"], ["iao", "iou"], ["uai", "uei"], ["ou", "uo"],
  ],
};

/** What replaces a sound that Spanish lacks. The reverse is rare: nobody says ü for i by habit. */
// prettier-ignore
const SUBSTITUTES: Record<SyllablePart, Record<string, string[]>> = {
  tone: {},
  initial: { z: ["s"], c: ["s"], h: ["k", ""] },
  final: {
    e: ["ei", "uo"], "-i": ["i", "e"],
    v: ["u", "i", "iou"], ve: ["ie"], van: ["uan", "ian"], vn: ["uen", "in"],
  },
};

export function isUsualConfusion(part: SyllablePart, expected: string, heard: string): boolean {
  if (SUBSTITUTES[part][expected]?.includes(heard)) return true;
  return CONFUSION_GROUPS[part].some((group) => group.includes(expected) && group.includes(heard));
}
