export interface SyllabusLevel {
  levelId: number;
  wordCount: number;
  firstGrammarPoint: number;
  grammarPointCount: number;
}

/** The HSK syllabus of November 2025. HSK 0 is the school's own introduction. */
export const SYLLABUS: readonly SyllabusLevel[] = [
  { levelId: 0, wordCount: 0, firstGrammarPoint: 1, grammarPointCount: 0 },
  { levelId: 1, wordCount: 300, firstGrammarPoint: 1, grammarPointCount: 70 },
  { levelId: 2, wordCount: 200, firstGrammarPoint: 71, grammarPointCount: 78 },
  { levelId: 3, wordCount: 500, firstGrammarPoint: 149, grammarPointCount: 96 },
  { levelId: 4, wordCount: 1000, firstGrammarPoint: 245, grammarPointCount: 95 },
  { levelId: 5, wordCount: 1600, firstGrammarPoint: 340, grammarPointCount: 70 },
];
