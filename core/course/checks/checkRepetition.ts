import { groupBy } from "../collections";
import type { SourceLocation } from "../compiledCourse";
import type { CourseSource } from "../parsing/parseCourse";
import { getKeyHanzi, type ReportProblem } from "../parsing/sourceLines";
import {
  filterNodes,
  getColumn,
  listBlocks,
  listSentenceNodes,
  type SourceNode,
} from "../parsing/sourceNodes";
import { listSentenceKeys } from "../text/resolveSentence";

/** How many words may share one sentence frame, or one explanation. */
const MAX_FRAME_USES = 5;
const MAX_EXPLANATION_USES = 2;

interface Occurrence {
  value: string;
  location: SourceLocation;
}

interface RepetitionRule {
  occurrences: readonly Occurrence[];
  maxCount: number;
  describe: (value: string) => string;
}

/** Reports at every occurrence, so that the problem shows whichever of the files is checked. */
function checkRule(rule: RepetitionRule, report: ReportProblem): void {
  for (const [value, group] of groupBy(rule.occurrences, (occurrence) => occurrence.value)) {
    if (group.length <= rule.maxCount) continue;
    group.forEach(({ location }, index) => {
      const other = group.at(index - 1)?.location ?? location;
      report(location, `${rule.describe(value)} Mira ${other.filePath}:${other.lineNumber}.`);
    });
  }
}

/** Word boundaries and punctuation aside, except that a question differs from its statement. */
function normalizeSentence(node: SourceNode): Occurrence {
  const text = getColumn(node);
  const hanzi = listSentenceKeys(text).map(getKeyHanzi).join("");
  return { value: text.endsWith("？") ? `${hanzi}？` : hanzi, location: node.location };
}

/** The sentences of a `palabra:` block with the taught word and all names masked. */
function listFrames(block: SourceNode, nameKeys: ReadonlySet<string>): Occurrence[] {
  return listSentenceNodes(block).flatMap((node) => {
    const keys = listSentenceKeys(getColumn(node)).map((key) =>
      key === getColumn(block) || nameKeys.has(key) ? "_" : key,
    );
    const hasFrame = keys.some((key) => key !== "_");
    return hasFrame ? [{ value: keys.join(" "), location: node.location }] : [];
  });
}

function listExplanationTemplates(block: SourceNode): Occurrence[] {
  return filterNodes(block.children, "explicación").map((node) => ({
    value: getColumn(node).replace(/\p{Script=Han}+|«[^«»]*»|\{[^{}]*\}/gu, "_"),
    location: node.location,
  }));
}

export function checkRepetition({ words, units }: CourseSource, report: ReportProblem): void {
  const lessons = units.flatMap((unit) => unit.lessons);
  const wordBlocks = listBlocks(lessons, "palabra");
  const sentenceNodes = listBlocks(lessons, "palabra", "gramática").flatMap(listSentenceNodes);
  const names = words.filter((word) => word.partOfSpeech === "nombre");
  const nameKeys = new Set(names.map((word) => word.key));
  const rules: RepetitionRule[] = [
    {
      occurrences: words.map(({ key, location }) => ({ value: key, location })),
      maxCount: 1,
      describe: (key) => `La clave ${key} se declara más de una vez.`,
    },
    {
      occurrences: lessons.map(({ key, location }) => ({ value: key, location })),
      maxCount: 1,
      describe: (key) => `La lección «${key}» se repite.`,
    },
    {
      occurrences: sentenceNodes.map(normalizeSentence),
      maxCount: 1,
      describe: (sentence) => `La frase «${sentence}» se repite.`,
    },
    {
      occurrences: wordBlocks.flatMap((block) => listFrames(block, nameKeys)),
      maxCount: MAX_FRAME_USES,
      describe: (frame) => `El molde «${frame}» se usa más de ${MAX_FRAME_USES} veces.`,
    },
    {
      occurrences: wordBlocks.flatMap(listExplanationTemplates),
      maxCount: MAX_EXPLANATION_USES,
      describe: () => `La misma explicación sirve a más de ${MAX_EXPLANATION_USES} palabras.`,
    },
  ];
  for (const rule of rules) checkRule(rule, report);
}
