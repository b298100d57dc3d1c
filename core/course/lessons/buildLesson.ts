import { formatRichText } from "../../chinese/tokens";
import type { Step } from "../../contract/step";
import type { Token } from "../../contract/text";
import { uniqueBy } from "../collections";
import type { CompiledLesson } from "../compiledCourse";
import { getChildId, getLessonId } from "../ids";
import {
  getColumn,
  listSentenceNodes,
  listValues,
  SENTENCE_COLUMN,
  type SourceNode,
} from "../parsing/sourceNodes";
import type { Lexicon } from "../text/lexicon";
import { listSentenceKeys } from "../text/resolveSentence";
import { buildBlockSteps, type BlockContext } from "./buildBlockSteps";
import { buildSentenceSpeech, MAX_SPOKEN_SYLLABLES } from "./buildSentenceSpeech";
import type { LessonPosition } from "./lessonPositions";
import { NodeResolver } from "./nodeResolver";

export interface CourseContext extends Omit<BlockContext, "id" | "levelId" | "resolver"> {
  lexicon: Lexicon;
}

function findTokens(keys: readonly string[], lexicon: Lexicon): Token[] {
  return keys.flatMap((key) => lexicon.tokensByKey.get(key) ?? []);
}

/** A writing lesson is about its unit's words, and any lesson about the entries that it labels. */
function listTopicKeys({ lesson, unit }: LessonPosition): string[] {
  const sentenceKeys = lesson.blocks
    .flatMap(listSentenceNodes)
    .flatMap((node) => listSentenceKeys(getColumn(node, SENTENCE_COLUMN)));
  return [
    ...(lesson.skill === "writing" ? unit.plan.wordKeys : listValues(lesson.blocks, "palabra")),
    ...sentenceKeys.filter((key) => key.includes(":")),
  ];
}

/** A block's role does not depend on its position, so inserting a block changes no other id. */
function getBlockRole(block: SourceNode, blocks: readonly SourceNode[]): string {
  const getName = (node: SourceNode): string => `${node.keyword}/${getColumn(node)}`;
  const namesakes = blocks.filter((other) => getName(other) === getName(block));
  return `${getName(block)}/${namesakes.indexOf(block)}`;
}

function listPreviewWords(blocks: SourceNode[], steps: Step[], lexicon: Lexicon): Token[] {
  const words = findTokens(listValues(blocks, "palabra"), lexicon);
  if (words.length > 0) return words;
  return steps.flatMap((step) => (step.kind === "handwriting" ? [step.word] : []));
}

export function buildLesson(position: LessonPosition, course: CourseContext): CompiledLesson {
  const { lesson, unit, order } = position;
  const { lexicon, report } = course;
  const { levelId } = unit;
  const { blocks, location } = lesson;
  const lessonId = getLessonId(lesson.key);
  const resolver = new NodeResolver(lexicon, findTokens(listTopicKeys(position), lexicon), report);

  const steps = blocks.flatMap((block) => {
    const id = getChildId(lessonId, getBlockRole(block, blocks));
    return buildBlockSteps(block, { ...course, id, levelId, resolver });
  });
  const sentences = uniqueBy(
    blocks.flatMap(listSentenceNodes).map((node) => resolver.resolveSentence(node)),
    (sentence) => sentence.id,
  );
  const isKnown = (token: Token): boolean => token.wordId !== null;
  const speech = buildSentenceSpeech({ lessonId, levelId, sentences, isKnown });
  if (speech) steps.push(speech);
  else if (levelId > 0) {
    report(location, `Falta una frase de hasta ${MAX_SPOKEN_SYLLABLES} sílabas para decir.`);
  }

  const title = resolver.resolveProse({ location, columns: [lesson.title] });
  return {
    id: lessonId,
    key: lesson.key,
    levelId,
    order,
    title: formatRichText(title, "simplified"),
    traditionalTitle: formatRichText(title, "traditional"),
    skill: lesson.skill,
    unitNumber: unit.unitNumber,
    unitTitle: unit.plan.title,
    previewWords: listPreviewWords(blocks, steps, lexicon),
    content: { steps, sentences, games: [] },
  };
}
