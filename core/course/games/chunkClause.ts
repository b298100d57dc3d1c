import * as classes from "./wordClasses";
import type { ClauseWord } from "./wordClasses";

/** Consecutive words that make one tile. */
export type Chunk = ClauseWord[];

/** `leftIndex` is the index of `left` among the clause's chunks. */
type MergeRule = (left: Chunk, right: Chunk, leftIndex: number) => boolean;

export const MAX_TILE_COUNT = 6;

function isWord(word: ClauseWord | undefined, hanzi: string): boolean {
  return word?.token.simplified === hanzi;
}

const TIME_PHRASE_CLASSES = [
  classes.isTimeWord,
  classes.isNumeral,
  classes.isMeasureWord,
  classes.isCalendarUnit,
  classes.isCalendarDeterminer,
  classes.isTimeSuffix,
];

export function isTimeChunk(chunk: Chunk = []): boolean {
  const [first, second] = chunk;
  if (isWord(first, "什么")) return chunk.length === 2 && classes.isTimeWord(second);
  const unit = chunk.find((word) => !classes.isNumeral(word));
  const hasTimeStart =
    classes.isTimeWord(first) ||
    (classes.isNumeral(first) && classes.isClockUnit(unit)) ||
    (classes.isCalendarDeterminer(first) && chunk.slice(1, 3).some(classes.isCalendarUnit));
  return (
    hasTimeStart && chunk.every((word) => TIME_PHRASE_CLASSES.some((isMember) => isMember(word)))
  );
}

function isNominalChunk(chunk: Chunk): boolean {
  return chunk.every((word, index) => classes.isNominal(word) && !isTimeChunk(chunk.slice(index)));
}

export function isSubjectChunk(chunk: Chunk | undefined): boolean {
  // The 星期 of 昨天星期几 is a noun, but it belongs to the predicate.
  if (chunk === undefined || chunk.every(classes.isCalendarUnit)) return false;
  return isNominalChunk(chunk) && !isWord(chunk.at(-1), "的");
}

/** Ends in a measure word, as 三本 and 那些 do. */
function isQuantityChunk(chunk: Chunk): boolean {
  const last = chunk.at(-1);
  if (chunk.length > 1) return last?.partOfSpeech === "clasificador";
  return /^[这那][个些]$/.test(last?.token.simplified ?? "");
}

function isPreverbal(word: ClauseWord | undefined): boolean {
  return classes.isModal(word) || (classes.isAdverb(word) && !classes.isSentenceAdverb(word));
}

/** Phrases that a learner should see as one unit. */
const PHRASE_RULES: MergeRule[] = [
  // 二十五个, 这本
  (left, [next]) =>
    (classes.isNumeral(left.at(-1)) || classes.isDeterminer(left.at(-1))) &&
    (classes.isNumeral(next) || classes.isMeasureWord(next)),
  // 下个, and then 下个月, 三个星期, 什么时候
  (left, [next]) => classes.isCalendarDeterminer(left.at(-1)) && isWord(next, "个"),
  ([first], [next]) =>
    (classes.isCalendarDeterminer(first) || classes.isNumeral(first)) &&
    (classes.isCalendarUnit(next) || isWord(next, "小时")),
  (left, [next]) => isWord(left.at(-1), "什么") && classes.isNoun(next),
  // 很多, 很少
  ([first], [next]) => isWord(first, "很") && (isWord(next, "多") || isWord(next, "少")),
  // 王老师, 三点半, 明天下午三点
  (left, [next]) => classes.isName(left.at(-1)) && classes.isTitle(next),
  (left, [next]) =>
    isTimeChunk(left) && classes.isClockUnit(left.at(-1)) && classes.isNumeral(next),
  (left, right) => isTimeChunk(left) && isTimeChunk(right),
  // 八月底, 十点整
  (left, [next]) => isTimeChunk(left) && classes.isTimeSuffix(next),
  (_, [next]) => classes.isEnclitic(next),
];

/** A word that could also stand elsewhere joins a neighbour, which leaves it one position. */
const MOVABLE_WORD_RULES: MergeRule[] = [
  // 都已经 or 已经都; 也应该 or 应该也
  (left, [next]) => isPreverbal(left.at(-1)) && isPreverbal(next),
  // 去买菜 or 买菜去; 带来书 or 带书来
  (left, [next]) => classes.isDirectional(left.at(-1)) && classes.isVerb(next),
  ([first], [next]) =>
    classes.isVerb(first) && !classes.isModal(first) && classes.isDirectional(next),
  // 去过两次北京 or 去过北京两次
  (_, right) => !classes.isVerb(right[0]) && !isTimeChunk(right) && right.some(classes.isFrequency),
  // 车很多 or 很多车
  (_, [next, second]) => isWord(next, "很") && (isWord(second, "多") || isWord(second, "少")),
  // 茶和咖啡 or 咖啡和茶; 住在北京 or 在北京住; 我其实 or 其实我
  (_, [next]) => classes.isLinker(next) || classes.isSentenceAdverb(next),
];

/** Applied in order, and only while the clause has too many tiles. */
const SHORTENING_RULES: MergeRule[] = [
  (left, [next]) => classes.isNoun(left.at(-1)) && classes.isLocalizer(next),
  (left, [next]) => classes.isLinker(left.at(-1)) && classes.isNominal(next),
  (left, [next]) => classes.isMeasureWord(left.at(-1)) && classes.isNoun(next),
  (left, [next]) => classes.isAdverb(left.at(-1)) && classes.isAdjective(next),
  (left, [next]) => isWord(left.at(-1), "的") && classes.isNoun(next),
  (left, [next]) => classes.isAdverb(left.at(-1)) && classes.isVerb(next),
];

function mergeChunks(chunks: readonly Chunk[], rule: MergeRule, minCount = 1): Chunk[] {
  const merged: Chunk[] = [];
  chunks.forEach((chunk, index) => {
    const left = merged.at(-1);
    const count = merged.length + chunks.length - index;
    if (left && count > minCount && rule(left, chunk, merged.length - 1)) left.push(...chunk);
    else merged.push([...chunk]);
  });
  return merged;
}

/** Makes a subject beside a time phrase one tile, and fixes any later time phrase in its position. */
function mergeAroundTime(chunks: readonly Chunk[]): Chunk[] {
  const timeIndex = chunks.findIndex(isTimeChunk);
  if (timeIndex === -1) return [...chunks];
  const subjectIndex = timeIndex === 0 ? 1 : 0;
  const withSubject = mergeChunks(
    chunks,
    (left, right, index) =>
      index === subjectIndex &&
      isNominalChunk(left) &&
      isNominalChunk(right) &&
      !classes.isPersonalPronoun(right[0]),
  );
  return mergeChunks(
    withSubject,
    (left, right, index) =>
      isTimeChunk(right) && right !== withSubject.at(-1) && !(index === 0 && isSubjectChunk(left)),
  );
}

/** The first word of a pair such as 又…又…, whose two members could trade places. */
export function findCorrelative(words: readonly ClauseWord[]): ClauseWord | undefined {
  return words.find(
    (word, index) =>
      classes.isCorrelative(word) &&
      words.slice(index + 1).some((other) => isWord(other, word.token.simplified)),
  );
}

/** Rules for the constructions that the clause has. */
function listConstructionRules(words: readonly ClauseWord[]): MergeRule[] {
  const rules: MergeRule[] = [];
  // 我买的那本书 or 那本我买的书
  if (words.some((word) => isWord(word, "的"))) rules.push(isQuantityChunk);
  // 已经把书还了 or 把书已经还了
  if (words.some((word) => isWord(word, "把"))) {
    rules.push(
      (left, [next]) =>
        (classes.isAdverb(left.at(-1)) || classes.isAdjective(left.at(-1))) &&
        (isWord(next, "把") || classes.isVerb(next)),
    );
  }
  const correlative = findCorrelative(words);
  if (correlative) rules.push((left, [next]) => [left.at(-1), next].includes(correlative));
  return rules;
}

/** Groups the words of one clause into tiles that have as few right orders as possible. */
export function chunkClause(words: readonly ClauseWord[]): Chunk[] {
  let chunks = words.map((word) => [word]);
  for (const rule of PHRASE_RULES) chunks = mergeChunks(chunks, rule);
  chunks = mergeAroundTime(chunks);
  // In a clause of three phrases, such as 我 在 家 or 给 我 钱, nothing has anywhere to move.
  if (chunks.length > 3 || !classes.isVerb(chunks[1]?.[0])) {
    for (const rule of MOVABLE_WORD_RULES) chunks = mergeChunks(chunks, rule);
  }
  for (const rule of listConstructionRules(words)) chunks = mergeChunks(chunks, rule);
  for (const rule of SHORTENING_RULES) chunks = mergeChunks(chunks, rule, MAX_TILE_COUNT);
  return chunks;
}
