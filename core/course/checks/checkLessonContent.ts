import { formatRichText, formatTokens } from "../../chinese/tokens";
import {
  gameTypeSchema,
  type ChoiceItem,
  type GameItem,
  type GameType,
  type ItemContent,
  type OrderItem,
} from "../../contract/game";
import type { LessonContent } from "../../contract/lesson";
import type { Script } from "../../contract/user";
import { isAnswerCorrect, listLessonItems } from "../../rules/answers";
import { listIndexes, sortBy } from "../collections";
import { MIN_GAME_ITEMS } from "../games/gameMaterial";
import { areHomophones, listSpokenSyllables } from "../games/sounds";

const SCRIPTS: readonly Script[] = ["simplified", "traditional"];

const GAME_NAMES: Record<GameType, string> = {
  matchMeaning: "significados",
  audioToHanzi: "escuchar",
  choosePinyin: "pinyin",
  orderWords: "ordenar",
  fillBlank: "completar",
  chooseTone: "tonos",
};

/** What the learner sees of `content`, as a string that can be compared. */
function getAppearance(content: ItemContent, script: Script): string {
  if (content.kind === "prose") return formatRichText(content.text, script).toLowerCase();
  if (content.kind === "reading") {
    return content.tokens.map((token) => token.pinyinNumbered.toLowerCase()).join(" ");
  }
  return "tokens" in content ? formatTokens(content.tokens, script) : JSON.stringify(content);
}

function hasHomophoneOption({ prompt, options }: ChoiceItem): boolean {
  const isListening = prompt.length === 1 && prompt[0]?.kind === "audio";
  const [heard = [], ...readings] = [...prompt, ...options].map((content) =>
    isListening && "tokens" in content ? listSpokenSyllables(content.tokens) : [],
  );
  return isListening && readings.filter((reading) => areHomophones(heard, reading)).length > 1;
}

function findChoiceProblem(item: ChoiceItem): string | null {
  if (item.answerIndex >= item.options.length) return "no tiene respuesta correcta";
  for (const script of SCRIPTS) {
    const appearances = new Set(item.options.map((option) => getAppearance(option, script)));
    if (appearances.size < item.options.length) return "tiene dos opciones iguales";
  }
  return hasHomophoneOption(item) ? "tiene dos opciones que suenan igual" : null;
}

function findOrderProblem(item: OrderItem): string | null {
  const tileIndexes = listIndexes(item.tiles.length);
  const isPermutation = (order: number[]): boolean =>
    sortBy(order, (index) => index).join() === tileIndexes.join();
  const [modelOrder] = item.acceptedOrders;
  if (!modelOrder || !item.acceptedOrders.every(isPermutation)) {
    return "no tiene un orden correcto que use cada ficha una vez";
  }
  if (isAnswerCorrect(item, tileIndexes)) return "empieza ya resuelto";

  const appearances = item.tiles.map((tile) => getAppearance(tile, "simplified"));
  const acceptsSwaps = appearances.every((appearance, index) => {
    const duplicateIndex = appearances.indexOf(appearance);
    const swaps = { [index]: duplicateIndex, [duplicateIndex]: index };
    const swappedOrder = modelOrder.map((tileIndex) => swaps[tileIndex] ?? tileIndex);
    return isAnswerCorrect(item, swappedOrder);
  });
  return acceptsSwaps ? null : "rechaza el intercambio de dos fichas iguales";
}

/** A Spanish message if `item` has two right answers, or none. */
export function findItemProblem(item: GameItem): string | null {
  const problem = item.kind === "choice" ? findChoiceProblem(item) : findOrderProblem(item);
  return problem && `El ejercicio «${item.instruction}» ${problem}.`;
}

/** Spanish messages for whatever keeps the lesson's games and questions from being played fairly. */
export function checkLessonContent(content: Pick<LessonContent, "steps" | "games">): string[] {
  const items = listLessonItems(content);
  const problems = items.flatMap((item) => findItemProblem(item) ?? []);
  if (new Set(items.map((item) => item.id)).size < items.length) {
    problems.push("La lección repite un ejercicio.");
  }
  for (const type of gameTypeSchema.options) {
    const game = content.games.find((candidate) => candidate.type === type);
    if (game && game.items.length >= MIN_GAME_ITEMS) continue;
    problems.push(
      `Falta material para ${MIN_GAME_ITEMS} ejercicios del juego de ${GAME_NAMES[type]}.`,
    );
  }
  return problems;
}
