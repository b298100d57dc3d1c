import type { Token } from "../../contract/text";
import type { PoolWord } from "./wordPool";

/** Function words that one Spanish translation often fails to tell apart. */
const INTERCHANGEABLE_GROUPS = `
  你 您 你们 | 他 她 它 您 | 他们 她们 它们 你们 大家 | 我们 咱们 大家 | 自己 本人 亲自
  这 那 这个 那个 这些 那些 它 此 该 | 这 那 他 她 | 这么 那么 这样 那样 如此 多么 | 每 各 所有 任何
  这儿 这里 这边 那儿 那里 那边 这 那 | 哪 哪儿 哪里 哪个 哪些 什么 | 几 多少 多
  怎么 怎样 怎么样 如何 为什么 | 有的 有些 一些 些 一点儿 有点儿 一下 一会儿 稍 稍微
  别的 其他 另 另外 其余 | 二 两 俩 | 半 一半
  吗 吧 呢 啊 呀 了 | 吧 呢 啊 呀 的 | 了 过 着 的 | 了 完 好 到 | 的 之 | 在 正 正在 着 呢
  很 非常 真 太 挺 好 十分 特别 极 极其 格外 相当 比较 多么 | 更 还 更加 比较 较
  不 没 没有 别 不要 不用 不必 | 也 还 又 再 都 | 就 才 便 都 还 已经 已 | 都 全 全都 一共 一起
  就 马上 立刻 立即 赶紧 赶快 连忙 快 快要 要 将 将要 即将 | 刚 刚刚 刚才 才 | 只 只是 仅 仅仅 光 就 才
  常 常常 经常 时常 往往 总 总是 老是 一直 | 还 还是 仍 仍然 依然 一直 | 也许 或许 可能 大概 大约 恐怕
  能 会 可以 能够 可能 | 想 要 愿意 打算 希望 会 | 要 得 必须 应该 该 需要 应当 一定 | 喜欢 爱 想
  想 觉得 认为 以为 看 | 是 叫 姓 | 叫 让 请 使 令 | 被 叫 让 给 由 | 把 将 | 去 到 走 来 回 上
  和 跟 与 同 及 以及 | 跟 对 向 给 朝 往 | 给 为 替 帮 为了 | 从 自 由 自从 离 | 在 到 于 | 里 上 中 内
  对 对于 关于 | 按 按照 根据 据 以 | 或 或者 或是 还是
  但 但是 可 可是 不过 然而 却 而 只是 | 而且 并且 并 而 还 也 此外 另外 | 因为 由于 既然
  所以 因此 因而 于是 从而 然后 那 那么 | 如果 要是 假如 只要 一旦 万一 | 虽然 尽管 即使 哪怕 就是
  对 是 好 行 | 原来 竟然 居然 | 实在 确实 的确 真 完全
  不但 不仅 不光 | 不管 不论 无论 | 否则 不然 要不`
  .split(/[|\n]/)
  .map((group) => group.trim().split(" "));

const INTERCHANGEABLE_PAIRS = new Set(
  INTERCHANGEABLE_GROUPS.flatMap((group) =>
    group.flatMap((first) => group.map((second) => `${first}/${second}`)),
  ),
);

/** From this level, words that share a character tend to be near-synonyms: 突然 and 忽然. */
const FIRST_NEAR_SYNONYM_LEVEL_ID = 3;

export function areHomographs(first: Token, second: Token): boolean {
  return first.simplified === second.simplified || first.traditional === second.traditional;
}

export function hasSharedCharacter(first: PoolWord, second: PoolWord): boolean {
  return [...first.simplified].some((hanzi) => second.simplified.includes(hanzi));
}

function canReplace(word: PoolWord, other: PoolWord): boolean {
  return (
    word.synonymIds.some((id) => id === other.id || other.synonymIds.includes(id)) ||
    word.simplified.includes(other.simplified) ||
    (word.simplified === "个" && other.partOfSpeech === "clasificador") ||
    (word.partOfSpeech === "interjección" && other.partOfSpeech === "interjección") ||
    ((word.levelId ?? 0) >= FIRST_NEAR_SYNONYM_LEVEL_ID && hasSharedCharacter(word, other))
  );
}

/** Whether one word could be right where the other is, so that they are never offered together. */
export function areInterchangeable(first: PoolWord, second: PoolWord): boolean {
  return (
    areHomographs(first.token, second.token) ||
    first.meaningStems.some((stem) => second.meaningStems.includes(stem)) ||
    INTERCHANGEABLE_PAIRS.has(`${first.simplified}/${second.simplified}`) ||
    canReplace(first, second) ||
    canReplace(second, first)
  );
}
