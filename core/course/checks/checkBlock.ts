import { listSyllables } from "../../chinese/tokens";
import type { Token } from "../../contract/text";
import { MAX_SPOKEN_SYLLABLES } from "../lessons/buildSentenceSpeech";
import type { NodeResolver } from "../lessons/nodeResolver";
import type { ReportProblem } from "../parsing/sourceLines";
import {
  filterNodes,
  getColumn,
  listSentenceNodes,
  listValues,
  SENTENCE_COLUMN,
  type SourceNode,
} from "../parsing/sourceNodes";
import { listSentenceKeys } from "../text/resolveSentence";

function listSpokenNodes(block: SourceNode): SourceNode[] {
  const sentenceNodes = filterNodes([block], "palabra", "gramática").flatMap(listSentenceNodes);
  return [...filterNodes([block], "decir"), ...sentenceNodes];
}

function checkAlternativeOrders(sentence: SourceNode, report: ReportProblem): void {
  const sortKeys = (text: string): string => listSentenceKeys(text).sort().join(" ");
  for (const node of sentence.children) {
    if (sortKeys(getColumn(node)) === sortKeys(getColumn(sentence, SENTENCE_COLUMN))) continue;
    report(node.location, "«orden:» debe tener exactamente las mismas palabras que su frase.");
  }
}

function checkKeyUsage(block: SourceNode, report: ReportProblem): void {
  const usedKeys = listSentenceNodes(block).flatMap((node) => listSentenceKeys(getColumn(node)));
  for (const node of filterNodes([block, ...block.children], "palabra", "hueco")) {
    if (listValues([node], node.keyword).some((key) => usedKeys.includes(key))) continue;
    report(node.location, `Ninguna frase del bloque usa ${getColumn(node)} como clave.`);
  }
}

export function findSpeechProblem(tokens: readonly Token[]): string | null {
  const syllableCount = listSyllables(tokens).length;
  if (syllableCount <= MAX_SPOKEN_SYLLABLES) return null;
  return `La frase tiene ${syllableCount} sílabas y el máximo es ${MAX_SPOKEN_SYLLABLES}.`;
}

export function findMeaningsProblem(meanings: string): string | null {
  if (!/[\p{Script=Han}{]/u.test(meanings)) return null;
  return "Los significados son opciones de juego: no llevan hanzi ni pinyin.";
}

export function checkBlock(block: SourceNode, resolver: NodeResolver, report: ReportProblem): void {
  for (const node of listSpokenNodes(block)) {
    const speechProblem = findSpeechProblem(resolver.resolveTokens(node));
    if (speechProblem) report(node.location, speechProblem);
  }
  for (const sentence of listSentenceNodes(block)) checkAlternativeOrders(sentence, report);
  checkKeyUsage(block, report);
  const meaningsProblem = block.keyword === "palabra" && findMeaningsProblem(getColumn(block, 1));
  if (meaningsProblem) report(block.location, meaningsProblem);
}
