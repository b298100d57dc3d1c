import type { Token } from "../../contract/text";
import type { PartOfSpeech } from "../../contract/word";

/** A word of a sentence. Its part of speech is unknown if it has no dictionary entry. */
export interface ClauseWord {
  token: Token;
  partOfSpeech?: PartOfSpeech;
}

type WordClass = (word: ClauseWord | undefined) => boolean;

/** The lexicon has one part of speech per word, so a class also lists members by their hanzi. */
function defineClass(partsOfSpeech: PartOfSpeech[], members = ""): WordClass {
  const memberHanzi = new Set(members.split(/\s+/));
  return (word) =>
    word !== undefined &&
    (memberHanzi.has(word.token.simplified) ||
      partsOfSpeech.some((partOfSpeech) => partOfSpeech === word.partOfSpeech));
}

export const isVerb = defineClass(["verbo"]);
export const isAdjective = defineClass(["adjetivo"]);
export const isAdverb = defineClass(["adverbio"], "一定 一块儿 特别 比较");
export const isName = defineClass(["nombre"]);
export const isNoun = defineClass(["sustantivo", "nombre"]);
export const isNumeral = defineClass(["numeral", "prefijo"], "几 多少");
export const isMeasureWord = defineClass(
  ["clasificador"],
  "年 月 天 号 周 星期 小时 口 家 张 杯 瓶 碗 盘 名 包 套 部 座 片 道 门 篇 根 回 楼 点",
);
export const isDeterminer = defineClass([], "这 那 哪 每 各 某");
export const isDemonstrative = defineClass([], "这 那 这个 那个 这些 那些");
export const isPersonalPronoun = defineClass(
  [],
  "我 你 您 他 她 它 我们 咱们 你们 他们 她们 它们 大家",
);
export const isIdentityQuestion = defineClass([], "谁 哪 哪个 哪些 哪儿 哪里");
export const isNominal = defineClass(
  ["sustantivo", "nombre", "numeral", "clasificador", "sufijo"],
  "我 你 您 他 她 它 我们 咱们 你们 他们 她们 它们 大家 谁 这 那 这个 那个 这些 那些 这儿 那儿 这里 那里 每 的",
);
export const isGreeting = defineClass([], "你好 谢谢 再见 对不起");
export const isObjectMarker = defineClass([], "把 被 比");
export const isCorrelative = defineClass([], "又 一边 边 不 没 有时 一会儿");
export const isTitle = defineClass([], "老师 先生 女士 小姐 医生 经理 阿姨 叔叔 教授 师傅 人");
export const isLocalizer = defineClass([], "上 下 里 外 中 内 前 后");
export const isEnclitic = defineClass(["sufijo"], "的 地 得 了 着 过 之 的话 似的");
export const isDirectional = defineClass([], "来 去 回来 回去 过来 过去 出来 出去 进来 进去 起来");
export const isModal = defineClass([], "想 要 会 能 能够 可以 应该 该 得 愿意 需要 敢 打算");

/** Words for how often or how long, which may stand on either side of an object. */
export const isFrequency = defineClass([], "一下 一会儿 次 遍 趟 回 半天 一点儿 小时 分钟");

/** Prepositions and conjunctions whose phrase or members could stand elsewhere in the clause. */
export const isLinker = defineClass(
  ["conjunción"],
  `和 跟 与 同 还是 在 给 对 向 往 朝 从 用 为 替 为了 因为 由于 对于 关于 按 按照 根据 通过 随着 除了 沿
  以 自 自从 由 据 离 加`,
);

/** Words that may stand before or after the subject. */
export const isSentenceAdverb = defineClass(
  ["conjunción", "interjección"],
  `因为 由于 其实 当然 也许 或许 可能 大概 好像 似乎 仿佛 恐怕 到底 究竟 难道 毕竟 反正 果然 居然 竟然 突然
  忽然 终于 原来 本来 尽管 实际上 基本上 确实 的确 显然 幸亏 幸好 看来 首先 其次 另外 一般 通常 最好 至少
  一旦 万一 为什么 怎么 请问 渐渐 随后 从此 从小 至今 偶尔 改天 早晚 一共 总共 好在 难怪 说不定`,
);

export const isTimeWord = defineClass(
  [],
  `今天 明天 昨天 后天 前天 今年 明年 去年 前年 后年 现在 早上 早晨 上午 中午 下午 晚上 今晚 昨晚 白天 夜里
  半夜 傍晚 夜晚 夜间 每天 每年 周末 平时 最近 刚才 以前 以后 之前 之后 后来 最后 最初 最终 当时 当年 当初
  从前 如今 目前 当前 将来 未来 今后 近来 近期 近年来 此时 这时 那时 有时 有时候 小时候 时候 春天 夏天 秋天
  冬天 春节 暑假 寒假 假期 年底 月底 星期一 星期二 星期三 星期四 星期五 星期六 星期天 星期日`,
);

/** Units that name a point in time after a number (三点), or after 上, 下, 这 or 每 (下个月). */
export const isClockUnit = defineClass([], "点 号 日 月");
export const isCalendarUnit = defineClass(
  [],
  `年 月 天 周 星期 次 学期 周末 假期 暑假 寒假 夏天 冬天
  星期一 星期二 星期三 星期四 星期五 星期六 星期天 星期日`,
);
export const isCalendarDeterminer = defineClass([], "上 下 这 那 每 这个 那个");
export const isTimeSuffix = defineClass([], "底 初 末 整");
