import type { RichText, Token } from "../../contract/text";
import {
  describeUnknownKey,
  hasNeutralTone,
  segmentHanzi,
  splitCharacters,
  type Lexicon,
} from "./lexicon";
import { resolvePinyin } from "./resolveSentence";
import {
  applyOverride,
  createLiteralWord,
  HANZI,
  joinWords,
  LABEL,
  parseOverride,
  PUNCTUATION,
  type Override,
  type ReportError,
  type ResolvedWord,
} from "./wordSyntax";

export interface ProseContext {
  lexicon: Lexicon;
  /** The words that the text is about. They decide what an ambiguous form means. */
  topicWords: readonly Token[];
  report: ReportError;
}

/** An override in prose starts with a reading, so 女(mujer) and 没(有) are ordinary parentheses. */
const OVERRIDE = String.raw`\([A-Za-zü]+\d[^()]*\)`;
const WORD = `${HANZI}+(?:${LABEL})?(?:${OVERRIDE})?`;
const RUN_PATTERN = new RegExp(
  String.raw`(\{[^{}]*\}|${WORD}(?: ?(?:${WORD}|${PUNCTUATION}))*)`,
  "u",
);
const RUN_PART_PATTERN = new RegExp(`(${HANZI}+)(${LABEL})?(${OVERRIDE})?|${PUNCTUATION}`, "gu");

/** What a form without a label may mean, the likeliest first. */
function listCandidates(hanzi: string, { lexicon, topicWords }: ProseContext): Token[] {
  const bareEntry = lexicon.tokensByKey.get(hanzi);
  const entries = lexicon.entriesByHanzi.get(hanzi);
  if (!entries) return [...hanzi].length === 1 ? lexicon.listCharacterForms(hanzi) : [];
  return [
    ...(bareEntry ? [bareEntry] : []),
    ...topicWords.filter((word) => word.simplified === hanzi),
    ...entries.map((entry) => entry.token),
  ];
}

function resolveSegments(hanzi: string, context: ProseContext): Token[] {
  return segmentHanzi(hanzi, context.lexicon).flatMap((segment) =>
    listCandidates(segment, context).slice(0, 1),
  );
}

/** A lone character of a topic word is read as in that word: 行 is háng in a text on 银行. */
function resolveTopicCharacter(run: string, context: ProseContext): Token | undefined {
  const character = context.topicWords
    .filter((word) => word.simplified.includes(run))
    .flatMap(splitCharacters)
    .find(({ simplified }) => simplified === run);
  const isTopicWord = context.topicWords.some((word) => word.simplified === run);
  if (!character || isTopicWord || /[一不]/.test(run)) return undefined;

  const forms = [
    ...listCandidates(run, context),
    ...context.lexicon.listCharacterForms(run),
  ].filter(
    (form) =>
      form.traditional === character.traditional &&
      form.pinyinNumbered.slice(0, -1) === character.pinyinNumbered.slice(0, -1),
  );
  const exactForm = forms.find((form) => form.pinyinNumbered === character.pinyinNumbered);
  // A syllable that is unstressed in the word has its full tone when it stands alone.
  return exactForm ?? (hasNeutralTone(character) ? forms[0] : undefined) ?? character;
}

function findOverriddenWord(hanzi: string, override: Override, context: ProseContext): Token {
  const candidates = listCandidates(hanzi, context);
  const sameReading = candidates.find((word) => word.pinyinNumbered === override.pinyinNumbered);
  if (sameReading) return sameReading;
  const traditional = resolveSegments(hanzi, context).map((token) => token.traditional);
  return { ...createLiteralWord(hanzi).token, traditional: traditional.join("") };
}

/** A label or an override applies to the last word of hanzi that are written without spaces. */
function findLastWord(hanzi: string, label: string, override: Override, lexicon: Lexicon): string {
  const characters = [...hanzi];
  if (label) {
    const suffixes = characters.map((_, index) => characters.slice(index).join(""));
    return suffixes.find((suffix) => lexicon.tokensByKey.has(suffix + label)) ?? "";
  }
  const syllableCount = override.pinyinNumbered?.split(" ").length;
  return syllableCount ? characters.slice(-syllableCount).join("") : "";
}

function resolveRunPart(match: RegExpMatchArray, context: ProseContext): ResolvedWord[] {
  const [text, hanzi, label = "", parenthesis = ""] = match;
  if (!hanzi) return [createLiteralWord(text)];

  const { lexicon, report } = context;
  const override = parseOverride(parenthesis.slice(1, -1));
  const lastHanzi = findLastWord(hanzi, label, override, lexicon);
  if (label && !lastHanzi) report(describeUnknownKey(hanzi + label, lexicon));

  const leadingTokens = resolveSegments(hanzi.slice(0, hanzi.length - lastHanzi.length), context);
  const words = leadingTokens.map((token) => ({ token, hasExplicitReading: false }));
  if (!lastHanzi) return words;
  const labelledWord = label ? lexicon.tokensByKey.get(lastHanzi + label) : undefined;
  const lastWord = labelledWord ?? findOverriddenWord(lastHanzi, override, context);
  return [...words, applyOverride(lastWord, override, report)];
}

function resolveRun(run: string, context: ProseContext): Token[] {
  if (run.startsWith("{")) return [resolvePinyin(run.slice(1, -1), context.report)];
  const topicCharacter = resolveTopicCharacter(run, context);
  if (topicCharacter) return [topicCharacter];
  const matches = [...run.matchAll(RUN_PART_PATTERN)];
  return joinWords(matches.flatMap((match) => resolveRunPart(match, context)));
}

/** Resolves Spanish text with runs of hanzi and `{pinyin}`. The hanzi need not be lexicon words. */
export function resolveProse(text: string, context: ProseContext): RichText {
  // Splitting on a capturing group puts the runs at the odd indexes.
  return text
    .split(RUN_PATTERN)
    .map((part, index) => (index % 2 === 1 ? resolveRun(part, context) : part))
    .filter((part) => part !== "");
}

export function listProseTokens(text: RichText): Token[] {
  return text.flatMap((run) => (typeof run === "string" ? [] : run));
}
