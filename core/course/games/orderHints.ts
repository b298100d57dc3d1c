import type { TileLayout } from "./tileLayouts";

const TIME_HINT = "El momento va antes del verbo: delante o detrás del sujeto.";

/** Each pattern is tested on the tiles' words, with a space around each. The first match is used. */
const HINTS: readonly (readonly [RegExp, string])[] = [
  [/(?<![一两三几这那]) 把 /, "En esta construcción, el objeto se dice antes que el verbo."],
  [/ 被 /, "Primero va quien recibe la acción; quien la hace va antes del verbo."],
  [/ 比 /, "Primero se nombran las dos cosas que comparas, y después viene la cualidad."],
  [/ 吗 $/, "La pregunta tiene el orden de una afirmación, con la partícula al final."],
  [
    / (什么|谁|哪儿|哪里|哪个|哪|几|多少) (?!.*[都也])/,
    "La palabra interrogativa no se adelanta: ocupa el lugar de la respuesta.",
  ],
  [/ 的 (?![吧呢啊了])\S/, "Lo que describe algo, o dice de quién es, va delante de ello."],
  [/ (也|都|就|才|已经|常常|经常|正在) /, "Los adverbios van delante del verbo o del adjetivo."],
  [/ (很|太|真|非常|最|更) /, "La palabra que indica el grado va delante de lo que gradúa."],
];

/** The word-order rule that the tiles illustrate, if any. */
export function findOrderHint({ tiles, canSwapFirstTiles }: TileLayout): string | undefined {
  if (canSwapFirstTiles) return TIME_HINT;
  const words = tiles.flat().map((token) => token.simplified);
  return HINTS.find(([pattern]) => pattern.test(` ${words.join(" ")} `))?.[1];
}
