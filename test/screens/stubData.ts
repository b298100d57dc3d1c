import { createWordToken } from "@tonada/core/chinese/tokens";
import { concealTask } from "@tonada/core/exams/concealTask";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { compileSampleCourse } from "../support/sampleCourse";

// The real module's dictionaries are Node-only packages.
jest.mock("@tonada/server/course/characterData", () => ({
  createCharacterData: () => ({
    lookUpCharacter: (hanzi) => ({ traditional: hanzi, pinyinNumbered: "" }),
    hasStrokes: () => true,
    countStrokes: () => 5,
  }),
}));

const FREE_LEVEL_ID = 1;
const course = compileSampleCourse();

export const USER = {
  id: randomUUID(),
  authId: "ana@example.com",
  email: "ana@example.com",
  role: "learner",
  hasPassword: false,
  displayName: "Ana",
  country: "MX",
  startLevel: FREE_LEVEL_ID,
  xp: 0,
  rank: "semilla",
  streakDays: 0,
  lastStudyDate: null,
  createdAt: "2020-01-01T00:00:00.000Z",
};

export const WORDS = course.words.map((word) => ({ ...word, videoId: null, audioUrl: null }));
export const STROKE = {
  path: "M100 480H900V540H100Z",
  medianPoints: [
    [100, 512],
    [900, 512],
  ],
};

const TOKEN = createWordToken(WORDS[0]);
const CARD_STEP = {
  id: randomUUID(),
  kind: "card",
  title: ["Los tonos"],
  paragraphs: [["Cada sílaba tiene uno."]],
  drawing: readFileSync("course/drawings/ba-significados.svg", "utf8"),
  examples: [{ tokens: [TOKEN], spanish: "" }],
};

/** The sample course has every kind of step but a card, so each lesson gets one. */
export const LESSONS = course.lessons.map(({ content, ...lesson }) => ({
  ...lesson,
  content: { ...content, steps: [...content.steps, CARD_STEP] },
  levelId: FREE_LEVEL_ID,
  published: true,
  version: 1,
}));

export const LEVELS = course.levels.map((level) => ({
  ...level,
  freeAccess: level.id <= FREE_LEVEL_ID,
  lessonCount: LESSONS.length,
  wordCount: WORDS.length,
}));

const SECTION_SCORES = [{ section: "reading", correctCount: 0, questionCount: 3, score: 0 }];

export const DIPLOMA = {
  id: randomUUID(),
  userId: USER.id,
  levelId: FREE_LEVEL_ID,
  fullName: "Ana Pérez",
  average: 90,
  examScore: 80,
  sectionScores: SECTION_SCORES,
  pdfUrl: "/me/files/diploma.pdf",
  serial: "ABC",
  issuedAt: USER.createdAt,
};

const gameItems = LESSONS.flatMap(({ content }) => content.games).flatMap(({ items }) => items);
const EXAM_TASKS = [
  { kind: "handwriting", instruction: "Escribe.", prompt: [], explanation: [], character: TOKEN },
  gameItems.find(({ kind }) => kind === "choice"),
  gameItems.find(({ kind }) => kind === "order"),
].map((item) => ({ section: "reading", lessonId: LESSONS[0].id, passage: [], item }));

export const SITTING_IDS = { open: randomUUID(), graded: randomUUID() };

export function buildSitting(id) {
  const misses = EXAM_TASKS.map((task, questionIndex) => ({ ...task, questionIndex }));
  return {
    id,
    levelId: FREE_LEVEL_ID,
    remainingSec: 600,
    questions: EXAM_TASKS.map((task) => concealTask(task, { showsReadings: true })),
    answers: {},
    result: id === SITTING_IDS.graded ? { score: 0, sectionScores: SECTION_SCORES, misses } : null,
  };
}
