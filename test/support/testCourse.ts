import { createWordToken } from "@tonada/core/chinese/tokens";
import { formatWordZhuyin } from "@tonada/core/chinese/zhuyin";
import type { ChoiceItem } from "@tonada/core/contract/game";
import type { LessonContent } from "@tonada/core/contract/lesson";
import { LEVEL_IDS } from "@tonada/core/contract/level";
import type {
  CompiledCourse,
  CompiledLesson,
  CompiledWord,
} from "@tonada/core/course/compiledCourse";
import { storeCourse } from "@tonada/server/course/loader/storeCourse";
import { v5 as uuidV5 } from "uuid";
import type { TestServer } from "./testServer";

/** Level, simplified, traditional, reading and meaning. Each word has one lesson. */
const WORD_TABLE = [
  [0, "妈", "媽", "ma1", "mamá"],
  [1, "你好", "你好", "ni3 hao3", "hola"],
  [1, "人", "人", "ren2", "persona"],
  [1, "马", "馬", "ma3", "caballo"],
  [2, "头发", "頭髮", "tou2 fa5", "pelo"],
] as const;
type TestHanzi = (typeof WORD_TABLE)[number][1];

function createId(name: string): string {
  return uuidV5(name, uuidV5.URL);
}

export function getTestWordId(hanzi: TestHanzi): string {
  return createId(`word/${hanzi}`);
}

/** The id of the lesson that teaches `hanzi`. */
export function getTestLessonId(hanzi: TestHanzi): string {
  return createId(`lesson/${hanzi}`);
}

function buildItem(word: CompiledWord, itemIndex: number): ChoiceItem {
  return {
    id: createId(`item/${word.key}/${itemIndex}`),
    kind: "choice",
    wordId: word.id,
    instruction: "¿Qué significa?",
    prompt: [{ kind: "text", tokens: [createWordToken(word)] }],
    options: [word.spanishMeanings, ["mesa"], ["lluvia"]].map((text) => ({ kind: "prose", text })),
    answerIndex: 0,
    explanation: word.explanation,
  };
}

function buildContent(lessonId: string, word: CompiledWord): LessonContent {
  const createPartId = (name: string): string => createId(`${name}/${word.key}`);
  const [sentenceId, gameId] = [createPartId("sentence"), createPartId("game")];
  const token = createWordToken(word);
  const tokens = [token];
  const spanish = word.spanishMeanings.join("; ");
  const wordId = word.id;
  const items = [0, 1, 2].map((itemIndex) => buildItem(word, itemIndex));
  return {
    sentences: [{ id: sentenceId, tokens, spanish }],
    games: [{ id: gameId, lessonId, type: "matchMeaning", items }],
    steps: [
      { id: createPartId("wordStep"), kind: "word", wordId, sentenceIds: [sentenceId] },
      {
        id: createPartId("speechStep"),
        kind: "pronunciation",
        tokens,
        spanish,
        wordId,
        sentenceId: null,
      },
      {
        id: createPartId("handwritingStep"),
        kind: "handwriting",
        word: token,
        characterIndex: 0,
        spanish,
        fromMemory: false,
        parts: [],
        memoryAid: [],
      },
      { id: createPartId("gameStep"), kind: "game", gameId },
    ],
  };
}

function buildLesson(word: CompiledWord, order: number): CompiledLesson {
  const id = createId(`lesson/${word.key}`);
  return {
    id,
    key: `lesson-${word.courseOrder}`,
    levelId: word.levelId ?? 0,
    order,
    title: word.simplified,
    traditionalTitle: word.traditional,
    skill: "vocab",
    unitNumber: 1,
    unitTitle: "Primeras palabras",
    previewWords: [createWordToken(word)],
    content: buildContent(id, word),
  };
}

/**
 * One lesson in HSK 0, three in HSK 1 and one in HSK 2. Each has a word step, a pronunciation step, a
 * handwriting step and a game of three choice items whose right answer is `[0]`.
 */
export function buildTestCourse(): CompiledCourse {
  const words = WORD_TABLE.map(
    ([levelId, simplified, traditional, pinyinNumbered, meaning], index): CompiledWord => ({
      id: getTestWordId(simplified),
      key: simplified,
      simplified,
      traditional,
      pinyinNumbered,
      zhuyin: formatWordZhuyin(pinyinNumbered),
      spanishMeanings: [meaning],
      partOfSpeech: "sustantivo",
      measureWords: [],
      explanation: [`Significa «${meaning}».`],
      synonymIds: [],
      levelId,
      courseOrder: index + 1,
    }),
  );
  const lessons = LEVEL_IDS.flatMap((levelId) =>
    words
      .filter((word) => word.levelId === levelId)
      .map((word, index) => buildLesson(word, index + 1)),
  );
  const levels = LEVEL_IDS.map((id) => ({ id, title: `HSK ${id}`, isFinished: id <= 2 }));
  return { levels, words, lessons, problems: [] };
}

/** Stores `course` through the real loader. Load a changed copy to publish new lesson versions. */
export async function loadTestCourse(
  { database, clock }: TestServer,
  course = buildTestCourse(),
): Promise<CompiledCourse> {
  await database.transaction((transaction) => storeCourse(transaction, course, clock.now()));
  return course;
}
