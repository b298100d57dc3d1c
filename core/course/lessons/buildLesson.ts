import { formatRichText } from "../../chinese/tokens";
import type { LessonContent } from "../../contract/lesson";
import type { Step } from "../../contract/step";
import type { Sentence, Token } from "../../contract/text";
import { uniqueBy } from "../collections";
import type { CompiledLesson } from "../compiledCourse";
import type { GameMaterial } from "../games/gameMaterial";
import { generateGames } from "../games/generateGames";
import type { WordPool } from "../games/wordPool";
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
import { buildSentenceSpeech } from "./buildSentenceSpeech";
import {
  collectGameMaterial,
  listHandwritingWords,
  type MaterialSource,
} from "./collectGameMaterial";
import type { LessonPosition } from "./lessonPositions";
import { NodeResolver } from "./nodeResolver";

export interface CourseContext extends Omit<BlockContext, "id" | "levelId" | "resolver"> {
  lexicon: Lexicon;
  pool: WordPool;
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
  const sameNameBlocks = blocks.filter((other) => getName(other) === getName(block));
  return `${getName(block)}/${sameNameBlocks.indexOf(block)}`;
}

/** The steps that close a lesson: one of `sentences` to say, and the six games. */
export function buildExercises(
  material: GameMaterial,
  sentences: Sentence[],
  pool: WordPool,
): LessonContent {
  const { lessonId, levelId, lastTaughtOrder } = material;
  const games = generateGames(material, pool);
  const isKnown = (token: Token): boolean => {
    const word = pool.findWord(token.wordId);
    if (!word) return false;
    return word.levelId === null || word.courseOrder <= lastTaughtOrder;
  };
  const speech = buildSentenceSpeech({ lessonId, levelId, sentences, isKnown });
  const gameSteps = games.map((game): Step => ({
    id: getChildId(game.id, "step"),
    kind: "game",
    gameId: game.id,
  }));
  return { steps: [...(speech ? [speech] : []), ...gameSteps], sentences, games };
}

function buildContent(source: MaterialSource): LessonContent {
  const { position, resolver, pool } = source;
  const sentences = uniqueBy(
    position.lesson.blocks.flatMap(listSentenceNodes).map((node) => resolver.resolveSentence(node)),
    (sentence) => sentence.id,
  );
  const exercises = buildExercises(collectGameMaterial(source), sentences, pool);
  return { ...exercises, steps: [...source.steps, ...exercises.steps] };
}

export function buildLesson(position: LessonPosition, course: CourseContext): CompiledLesson {
  const { lesson, unit, order } = position;
  const { lexicon, pool, characterData, report } = course;
  const { levelId } = unit;
  const { blocks, location } = lesson;
  const lessonId = getLessonId(lesson.key);
  const resolver = new NodeResolver(lexicon, findTokens(listTopicKeys(position), lexicon), report);

  const steps = blocks.flatMap((block) => {
    const id = getChildId(lessonId, getBlockRole(block, blocks));
    return buildBlockSteps(block, { ...course, id, levelId, resolver });
  });
  const taughtWords = findTokens(listValues(blocks, "palabra"), lexicon);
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
    previewWords: taughtWords.length > 0 ? taughtWords : listHandwritingWords(steps),
    content: buildContent({ lessonId, position, steps, resolver, pool, characterData }),
  };
}
