import type { Step } from "../../contract/step";
import type { RichText } from "../../contract/text";
import type { CharacterData } from "../characterData";
import type { Keyword } from "../parsing/lineSyntax";
import { splitMeanings, type ReportProblem, type SourceFile } from "../parsing/sourceLines";
import { filterNodes, getColumn, listSentenceNodes, type SourceNode } from "../parsing/sourceNodes";
import { listProseTokens } from "../text/resolveProse";
import { buildQuestion } from "./buildQuestion";
import { buildWordSteps } from "./buildWordSteps";
import type { NodeResolver } from "./nodeResolver";

export interface BlockContext {
  /** The id of the block's step, and the parent of any further ids. */
  id: string;
  levelId: number;
  resolver: NodeResolver;
  newCharacterIndexesByWordId: ReadonlyMap<string, number[]>;
  drawingsByName: ReadonlyMap<string, SourceFile>;
  characterData: CharacterData;
  report: ReportProblem;
}

type StepBuilder = (block: SourceNode, context: BlockContext) => Step[];

function listSentenceIds(block: SourceNode, resolver: NodeResolver): string[] {
  return listSentenceNodes(block).map((node) => resolver.resolveSentence(node).id);
}

function listParagraphs(block: SourceNode, keyword: Keyword, resolver: NodeResolver): RichText[] {
  return filterNodes(block.children, keyword).map((node) => resolver.resolveProse(node));
}

function buildVocabularySteps(block: SourceNode, context: BlockContext): Step[] {
  const [word] = context.resolver.resolveTokens(block);
  if (!word?.wordId) return [];
  return buildWordSteps({
    id: context.id,
    word: { ...word, id: word.wordId, spanishMeanings: splitMeanings(getColumn(block, 1)) },
    sentenceIds: listSentenceIds(block, context.resolver),
    newCharacterIndexes: context.newCharacterIndexesByWordId.get(word.wordId) ?? [],
  });
}

function buildGrammarSteps(block: SourceNode, { id, resolver }: BlockContext): Step[] {
  return filterNodes(block.children, "error")
    .slice(0, 1)
    .map((mistake) => ({
      id,
      kind: "grammar",
      pointNumber: Number.parseInt(getColumn(block), 10) || null,
      title: resolver.resolveProse(block, 1),
      paragraphs: listParagraphs(block, "regla", resolver),
      pattern: listParagraphs(block, "patrón", resolver).flat(),
      sentenceIds: listSentenceIds(block, resolver),
      mistake: {
        wrong: resolver.resolveTokens(mistake, 0),
        right: resolver.resolveTokens(mistake, 1),
        explanation: resolver.resolveProse(mistake, 2),
      },
    }));
}

function buildReadingSteps(block: SourceNode, { id, resolver }: BlockContext): Step[] {
  const lineNodes = listSentenceNodes(block);
  const lines = lineNodes.map((node) => ({
    speaker: node.columns.length > 2 ? resolver.resolveTokens(node) : [],
    sentenceId: resolver.resolveSentence(node).id,
  }));
  const sentences = lineNodes.map((node) => resolver.resolveSentence(node));
  const questions = filterNodes(block.children, "pregunta").map((node) => {
    const columns = node.columns.map((_, index) => resolver.resolveProse(node, index));
    const [question = [], answer = [], ...distractors] = columns;
    return buildQuestion({ question, answer, distractors }, sentences, id);
  });
  return [{ id, kind: "reading", title: resolver.resolveProse(block), lines, questions }];
}

function buildHandwritingSteps(block: SourceNode, context: BlockContext): Step[] {
  const [word, ...otherWords] = listProseTokens(context.resolver.resolveProse(block));
  if (!word || otherWords.length > 0 || [...word.simplified].length > 1) {
    context.report(block.location, "«carácter:» lleva un solo carácter.");
    return [];
  }
  for (const hanzi of [word.simplified, word.traditional]) {
    if (context.characterData.hasStrokes(hanzi)) continue;
    context.report(block.location, `No hay trazos para ${hanzi}.`);
  }
  const resolver = context.resolver.withTopicWords([word]);
  const step: Step = {
    id: context.id,
    kind: "handwriting",
    word,
    characterIndex: 0,
    spanish: resolver.resolvePlainText(block, 1),
    fromMemory: context.levelId > 0,
    parts: resolver.resolveProse(block, 2),
    memoryAid: resolver.resolveProse(block, 3),
  };
  return [step];
}

function buildComposeSteps(block: SourceNode, { id, resolver }: BlockContext): Step[] {
  const instruction = resolver.resolveProse(block);
  const givenWords = resolver.resolveWordList(block, 1);
  const sentenceIds = listSentenceIds(block, resolver);
  return [{ id, kind: "compose", instruction, givenWords, sentenceIds }];
}

function findDrawing(block: SourceNode, { drawingsByName, report }: BlockContext): string | null {
  const [node] = filterNodes(block.children, "dibujo");
  if (!node) return null;
  const drawing = drawingsByName.get(getColumn(node));
  if (!drawing) report(node.location, `No existe el dibujo drawings/${getColumn(node)}.svg.`);
  return drawing?.text.trim() ?? null;
}

function buildCardSteps(block: SourceNode, context: BlockContext): Step[] {
  const { id, resolver } = context;
  const title = resolver.resolveProse(block);
  const paragraphs = listParagraphs(block, "cuerpo", resolver);
  const examples = filterNodes(block.children, "ejemplo")
    .map((node) => resolver.resolveSentence(node))
    .map(({ tokens, spanish }) => ({ tokens, spanish }));
  return [{ id, kind: "card", title, paragraphs, drawing: findDrawing(block, context), examples }];
}

function buildSpeechSteps(block: SourceNode, { id, resolver }: BlockContext): Step[] {
  const { tokens, spanish } = resolver.resolveSentence(block);
  const wordId = tokens.length === 1 ? (tokens[0]?.wordId ?? null) : null;
  return [{ id, kind: "pronunciation", tokens, spanish, wordId, sentenceId: null }];
}

/** `párrafo:` and `repaso:` are absent because they only feed the games. */
const STEP_BUILDERS: Partial<Record<Keyword, StepBuilder>> = {
  palabra: buildVocabularySteps,
  gramática: buildGrammarSteps,
  texto: buildReadingSteps,
  carácter: buildHandwritingSteps,
  componer: buildComposeSteps,
  tarjeta: buildCardSteps,
  decir: buildSpeechSteps,
};

export function buildBlockSteps(block: SourceNode, context: BlockContext): Step[] {
  return STEP_BUILDERS[block.keyword]?.(block, context) ?? [];
}
