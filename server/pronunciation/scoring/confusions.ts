import type { SyllablePart } from "@tonada/core/contract/pronunciation";

/** Groups of sounds that Spanish speakers often say for one another. */
// prettier-ignore
const CONFUSION_GROUPS: Record<SyllablePart, string[][]> = {
  tone: [["1", "2", "3", "4"]],
  initial: [
    ["b", "p"], ["d", "t"], ["g", "k"], ["j", "q"], ["zh", "ch"], ["z", "c", "s"],
    ["z", "zh", "j"], ["c", "ch", "q"], ["s", "sh", "x"], ["ch", "sh"], ["q", "x"],
    ["r", "l"], ["h", "f"], ["h", "k"], ["h", ""],
  ],
  final: [
    ["an", "ang"], ["en", "eng"], ["in", "ing"], ["ian", "iang"], ["uan", "uang"], ["uen", "ong"],
    ["ai", "ei"], ["ao", "ou"], ["iao", "iou"], ["uai", "uei"], ["ou", "uo"],
    ["e", "ei"], ["e", "uo"], ["e", "-i"], ["-i", "i"],
    ["v", "u"], ["v", "i"], ["v", "iou"], ["ve", "ie"], ["van", "uan"], ["van", "ian"],
    ["vn", "uen"], ["vn", "in"],
  ],
};

export function isUsualConfusion(part: SyllablePart, expected: string, heard: string): boolean {
  return CONFUSION_GROUPS[part].some((group) => group.includes(expected) && group.includes(heard));
}
