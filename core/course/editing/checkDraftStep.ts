import { formatRichText, listSyllables } from "../../chinese/tokens";
import type { DraftSentence, DraftStep, DraftStepOfKind } from "../../contract/editor/lessonDraft";
import type { GameItem, ItemContent } from "../../contract/game";
import type { RichText, Token } from "../../contract/text";
import { findSpeechProblem } from "../checks/checkBlock";
import { listStrokeProblems } from "../checks/checkCoverage";
import { checkDrawing } from "../checks/checkDrawing";
import { findItemProblem } from "../checks/checkLessonContent";
import type { CompiledWord } from "../compiledCourse";
import { LINE_SYNTAX, type CountRange } from "../parsing/lineSyntax";
import { listUnknownWords } from "./typedText";

export interface StepCheckContext {
  /** The published words. */
  wordsById: ReadonlyMap<string, CompiledWord>;
  hasStrokes: (hanzi: string) => boolean;
}

function isBlank(text: RichText): boolean {
  return formatRichText(text, "simplified").trim() === "";
}

/** `textsByName` has each field under its Spanish name, with its article. */
function checkRequired(textsByName: Record<string, RichText>): string[] {
  return Object.entries(textsByName).flatMap(([name, text]) =>
    isBlank(text) ? `Falta ${name}.` : [],
  );
}

function checkCount(
  name: string,
  items: readonly unknown[],
  [minimum]: CountRange = [0, 0],
): string[] {
  return items.length < minimum ? [`Faltan ${name}: el mínimo es ${minimum}.`] : [];
}

function checkKnownWords(tokens: readonly Token[]): string[] {
  return listUnknownWords(tokens).map((word) => `«${word}» no está en el léxico.`);
}

export function checkSentence({ tokens, spanish }: DraftSentence): string[] {
  return [
    ...checkRequired({ "el chino de una frase": [tokens], "una traducción": [spanish] }),
    ...checkKnownWords(tokens),
  ];
}

function checkSpokenSentence(sentence: DraftSentence): string[] {
  return checkSentence(sentence).concat(findSpeechProblem(sentence.tokens) ?? []);
}

function isContentComplete(content: ItemContent): boolean {
  switch (content.kind) {
    case "prose":
      return !isBlank(content.text);
    case "text":
      return (content.blankIndex ?? 0) < content.tokens.length;
    case "toneless":
      return content.syllableIndex < listSyllables(content.tokens).length;
    case "strokes":
      return content.strokeIndexes.length > 0 || content.hasOutline;
    default:
      return !("tokens" in content) || content.tokens.length > 0;
  }
}

function checkItem(item: GameItem, index: number): string[] {
  const contents = [...item.prompt, ...(item.kind === "choice" ? item.options : item.tiles)];
  if (item.instruction.trim() === "" || !contents.every(isContentComplete)) {
    return [`El ejercicio ${index + 1} tiene campos sin rellenar.`];
  }
  const problem = findItemProblem(item);
  return problem ? [problem] : [];
}

function checkWordStep(step: DraftStepOfKind<"word">, word: CompiledWord | undefined): string[] {
  if (!word) return ["La palabra no está publicada."];
  const isUsed = step.sentences.some(({ tokens }) =>
    tokens.some(({ wordId }) => wordId === word.id),
  );
  return [
    ...checkRequired({ [`la explicación en la ficha de ${word.simplified}`]: word.explanation }),
    ...checkCount("frases", step.sentences, LINE_SYNTAX.palabra.children.frase),
    ...(isUsed || step.sentences.length === 0 ? [] : [`Ninguna frase usa ${word.simplified}.`]),
    ...step.sentences.flatMap(checkSpokenSentence),
  ];
}

function checkGrammarStep(step: DraftStepOfKind<"grammar">): string[] {
  const { wrong, right, explanation } = step.mistake;
  return [
    ...checkRequired({
      "el título": step.title,
      "la regla": step.paragraphs.flat(),
      "la estructura": step.pattern,
      "la frase incorrecta": [wrong],
      "la frase corregida": [right],
      "el motivo del error": explanation,
    }),
    ...checkCount("frases", step.sentences, LINE_SYNTAX.gramática.children.frase),
    ...step.sentences.flatMap(checkSpokenSentence),
    ...checkKnownWords([...wrong, ...right]),
  ];
}

function checkCardStep(step: DraftStepOfKind<"card">): string[] {
  const problems = checkRequired({ "el título": step.title, "el texto": step.paragraphs.flat() });
  if (step.drawing !== null) {
    checkDrawing({ filePath: "", text: step.drawing }, (_location, message) =>
      problems.push(message),
    );
  }
  return [...problems, ...step.examples.flatMap(checkSentence)];
}

/** The checks that the course loader runs on a block, as Spanish messages. */
export function checkDraftStep(step: DraftStep, context: StepCheckContext): string[] {
  switch (step.kind) {
    case "word":
      return checkWordStep(step, context.wordsById.get(step.wordId));
    case "pronunciation":
      return checkSpokenSentence(step);
    case "handwriting": {
      const forms = [step.word.simplified, step.word.traditional];
      const characters = forms.flatMap((form) => [...form][step.characterIndex] ?? []);
      if (characters.length < forms.length) return ["Falta el carácter."];
      return listStrokeProblems(characters.join(""), context.hasStrokes);
    }
    case "grammar":
      return checkGrammarStep(step);
    case "card":
      return checkCardStep(step);
    case "reading":
      return [
        ...checkRequired({ "el título": step.title }),
        ...checkCount("líneas", step.lines, LINE_SYNTAX.texto.children.línea),
        ...checkCount("preguntas", step.questions, LINE_SYNTAX.texto.children.pregunta),
        ...step.lines.flatMap((line) => [...checkKnownWords(line.speaker), ...checkSentence(line)]),
        ...step.questions.flatMap(checkItem),
      ];
    case "compose":
      return [
        ...checkRequired({
          "la instrucción": step.instruction,
          "alguna palabra dada": [step.givenWords],
        }),
        ...checkCount("frases", step.sentences, LINE_SYNTAX.componer.children.frase),
        ...step.sentences.flatMap(checkSentence),
      ];
    case "game":
      return step.items.flatMap(checkItem);
  }
}
