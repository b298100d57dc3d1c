import {
  formatNumberedPinyin,
  NEUTRAL_TONE,
  parseSyllables,
  TONES,
  type Syllable,
  type Tone,
} from "../../chinese/syllable";
import type { Token } from "../../contract/text";
import { sortBy } from "../collections";
import type { Random } from "../random";
import { splitCharacters } from "../text/lexicon";
import { listConfusableSyllables } from "./sounds";
import type { WordPool } from "./wordPool";

/** Standard readings that no syllabus word may show: other senses, Taiwan's, and optional neutral tones. */
const VARIANT_READINGS = new Set(
  `喝he4 喂wei2 喂wei4 号hao2 难nan4 间jian4 把ba4 场chang2 吐tu3 吐tu4 晕yun1 晕yun4 涨zhang4 扫sao4
  挑tiao1 挑tiao3 冲chong4 卷juan3 散san3 答da1 凉liang4 片pian1 结jie1 炸zha2 炸zha4 扇shan1 中zhong4
  吗ma2 吗ma3 打da2 作zuo1 正zheng1 和he4 有you4 熬ao1 横heng4 奔ben4 搂lou1 薄bo2 血xie3 血xue3 熟shou2
  期qi2 危wei2 息xi2 企qi4 质zhi2 微wei2 究jiu4 突tu2 击ji2 识shi4 绩ji1 惜xi2 拥yong3 暂zhan4 综zong4
  亚ya3 播bo4 发fa3 法fa4 储chu2 档dang3 悄qiao3 寂ji2 夕xi4 跌die2 迹ji1 夹jia2 淑shu2 叔shu2 姆mu3
  面mian5 为wei5 阳yang5 道dao5 经jing5 会hui5 来lai5 去qu5 法fa5 望wang5 亲qin5 度du5 个ge5 意yi5 顾gu5`.split(
    /\s+/,
  ),
);

export interface WordSyllable extends Syllable {
  /** Empty for bare pinyin. */
  hanzi: string;
}

export function listWordSyllables(token: Token): WordSyllable[] {
  const readings = token.pinyinNumbered.split(" ");
  const characters = splitCharacters(token).filter((_, index) => readings[index] !== "r5");
  return parseSyllables(token.pinyinNumbered).map((syllable, index) => ({
    ...syllable,
    hanzi: characters[index]?.simplified ?? "",
  }));
}

/** The tone of 一 and 不 depends on what follows, so no tone is plainly wrong for them. */
export function hasVariableTone({ hanzi }: WordSyllable): boolean {
  return hanzi === "一" || hanzi === "不";
}

export function isValidReading({ hanzi, base, tone }: WordSyllable, pool: WordPool): boolean {
  const reading = `${base}${tone}`;
  return VARIANT_READINGS.has(hanzi + reading) || pool.hasCharacterReading(hanzi, reading);
}

/** The full tones that are neither a reading of the syllable at `index` nor a sandhi form of it. */
export function listWrongTones(syllables: WordSyllable[], index: number, pool: WordPool): Tone[] {
  const syllable = syllables[index];
  if (!syllable || hasVariableTone(syllable)) return [];
  // An unstressed syllable of a longer word keeps its full tone for many speakers.
  if (syllable.tone === NEUTRAL_TONE && syllables.length > 1) return [];
  // Before a third tone, the second and third tones sound the same.
  const isSandhiPosition = [2, 3].includes(syllable.tone) && syllables[index + 1]?.tone === 3;
  const rightTones = isSandhiPosition ? [2, 3] : [syllable.tone];
  return TONES.filter(
    (tone) =>
      tone !== NEUTRAL_TONE &&
      !rightTones.includes(tone) &&
      !isValidReading({ ...syllable, tone }, pool),
  );
}

type SyllableChange = { index: number } & Partial<Pick<Syllable, "base" | "tone">>;

function applyChanges(syllables: WordSyllable[], changes: SyllableChange[]): WordSyllable[] {
  return syllables.map((syllable, index) =>
    changes
      .filter((change) => change.index === index)
      .reduce((changed: WordSyllable, change) => ({ ...changed, ...change }), syllable),
  );
}

/**
 * Wrong numbered readings of `token`, the best first. Those whose syllables all occur in real words
 * lead. Where possible the first three change a tone, a sound, and both, so that the answer is not
 * the option that has most in common with the others.
 */
export function listWrongReadings(token: Token, pool: WordPool, random: Random): string[] {
  const syllables = listWordSyllables(token);
  const countUnattested = (changes: SyllableChange[]): number =>
    applyChanges(syllables, changes).filter((syllable) => !pool.hasSyllable(syllable)).length;

  const allSoundChanges = syllables.flatMap((syllable, index) =>
    listConfusableSyllables(syllable).map(({ base }): SyllableChange[] => [{ index, base }]),
  );
  const [soundChange = [], ...otherSoundChanges] = sortBy(
    random.shuffle(allSoundChanges),
    countUnattested,
  );
  const allToneChanges = syllables.flatMap((_, index) =>
    listWrongTones(syllables, index, pool).map((tone): SyllableChange[] => [{ index, tone }]),
  );
  const [toneChange = [], ...otherToneChanges] = sortBy(
    random.shuffle(allToneChanges),
    (change) => countUnattested(change) + countUnattested([...change, ...soundChange]),
  );

  const bothChanges = [...toneChange, ...soundChange];
  const changeSets = [
    toneChange,
    soundChange,
    bothChanges,
    ...otherToneChanges,
    ...otherSoundChanges,
  ];
  const readings = sortBy(changeSets, countUnattested)
    .map((changes) => applyChanges(syllables, changes))
    .filter((changed) => changed.some((syllable) => !isValidReading(syllable, pool)))
    .map(formatNumberedPinyin);
  const rightReading = formatNumberedPinyin(syllables);
  return [...new Set(readings)].filter((reading) => reading !== rightReading);
}
