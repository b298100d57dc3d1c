import { formatWordZhuyin } from "../../chinese/zhuyin";
import type { CharacterData } from "../characterData";
import { sortBy, uniqueBy } from "../collections";
import type { CompiledWord } from "../compiledCourse";
import { getWordId } from "../ids";
import type { CourseSource } from "../parsing/parseCourse";
import type { WordSource } from "../parsing/parseLexicon";
import { splitMeanings, type ReportProblem } from "../parsing/sourceLines";
import { filterNodes, getColumn, listBlocks, type SourceNode } from "../parsing/sourceNodes";
import { createLexicon, type Lexicon } from "../text/lexicon";
import { listProseTokens } from "../text/resolveProse";
import { NodeResolver } from "./nodeResolver";

export interface Vocabulary {
  lexicon: Lexicon;
  words: CompiledWord[];
}

type WordDetails = Pick<CompiledWord, "explanation" | "measureWords" | "synonymIds">;

/** A written unit orders its words as its lessons do, and an unwritten one as its plan does. */
function sortInCourseOrder({ words, units }: CourseSource): WordSource[] {
  const orderedKeys = new Set(
    units.flatMap((unit) => [
      ...listBlocks(unit.lessons, "palabra").map((block) => getColumn(block)),
      ...unit.plan.wordKeys,
    ]),
  );
  const indexesByKey = new Map([...orderedKeys].map((key, index) => [key, index]));
  const uniqueWords = uniqueBy(words, (word) => word.key);
  return sortBy(uniqueWords, (word) => indexesByKey.get(word.key) ?? indexesByKey.size);
}

function resolveWordDetails(lines: readonly SourceNode[], resolver: NodeResolver): WordDetails {
  return {
    explanation: filterNodes(lines, "explicación").flatMap((node) => resolver.resolveProse(node)),
    measureWords: filterNodes(lines, "clasificador").flatMap((node) =>
      listProseTokens(resolver.resolveProse(node)),
    ),
    synonymIds: filterNodes(lines, "sinónimos")
      .flatMap((node) => resolver.resolveWordList(node))
      .flatMap((token) => token.wordId ?? []),
  };
}

export function buildVocabulary(
  source: CourseSource,
  { lookUpCharacter }: CharacterData,
  report: ReportProblem,
): Vocabulary {
  const blocks = source.units.flatMap((unit) => listBlocks(unit.lessons, "palabra"));
  const blocksByKey = new Map(blocks.map((block) => [getColumn(block), block]));
  const entries = sortInCourseOrder(source).map((word) => {
    const { key, simplified, traditional, pinyinNumbered, levelId } = word;
    // A syllabus word has no meanings, and so no dictionary entry, until its lesson is written.
    const wordId = levelId === null || blocksByKey.has(key) ? getWordId(key) : null;
    return { key, word, token: { wordId, simplified, traditional, pinyinNumbered } };
  });
  const lexicon = createLexicon(entries, lookUpCharacter);

  const words = entries.flatMap(({ key, word, token }, index): CompiledWord[] => {
    const { wordId, ...forms } = token;
    if (wordId === null) return [];
    const block = blocksByKey.get(key);
    const compiledWord = {
      id: wordId,
      key,
      ...forms,
      zhuyin: formatWordZhuyin(word.pinyinNumbered),
      spanishMeanings: block ? splitMeanings(getColumn(block, 1)) : word.meanings,
      partOfSpeech: word.partOfSpeech,
      levelId: word.levelId,
      courseOrder: index + 1,
      ...resolveWordDetails(block?.children ?? [], new NodeResolver(lexicon, [token], report)),
    };
    return [compiledWord];
  });
  return { lexicon, words };
}
