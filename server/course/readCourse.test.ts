import { listSyllables } from "@tonada/core/chinese/tokens";
import { lessonContentSchema, type LessonContent } from "@tonada/core/contract/lesson";
import { formatProblem } from "@tonada/core/course/compileCourse";
import { listAcceptedAnswers, listLessonItems } from "@tonada/core/rules/answers";
import { gradeRun } from "@tonada/core/rules/lessonProgress";
import { expect, test } from "vitest";
import { COURSE_DIRECTORY } from "../../test/support/realCourse";
import { readCourse } from "./readCourse";

const course = await readCourse(COURSE_DIRECTORY);
const firstLesson = course.lessons.find((lesson) => lesson.levelId === 1);

function listFailingLessonKeys(isValid: (content: LessonContent) => boolean): string[] {
  return course.lessons.filter((lesson) => !isValid(lesson.content)).map((lesson) => lesson.key);
}

function playPerfectRun(content: LessonContent) {
  const answers = listLessonItems(content).map((item) => [item.id, listAcceptedAnswers(item)[0]]);
  const strokeResults = Object.fromEntries(content.steps.map((step) => [step.id, [true]]));
  return gradeRun(content, {
    firstAnswers: Object.fromEntries(answers),
    strokeResults,
    speechResults: {},
  });
}

test("the course has no problems", () => {
  expect(course.problems.map(formatProblem)).toEqual([]);
});

test("every lesson satisfies the contract", () => {
  expect(
    listFailingLessonKeys((content) => lessonContentSchema.safeParse(content).success),
  ).toEqual([]);
});

test("every lesson has six games of two or three items", () => {
  const hasSixGames = ({ games }: LessonContent) =>
    games.filter(({ items }) => items.length === 2 || items.length === 3).length === 6;
  expect(listFailingLessonKeys(hasSixGames)).toEqual([]);
});

test("every lesson's games can be played to a pass", () => {
  expect(listFailingLessonKeys((content) => playPerfectRun(content).passed)).toEqual([]);
});

test("every word id in a lesson belongs to a compiled word", () => {
  const wordIds = new Set(course.words.map((word) => word.id));
  const hasKnownIds = (content: LessonContent) =>
    [...JSON.stringify(content).matchAll(/"wordId":"(.+?)"/g)].every(([, id]) => wordIds.has(id));
  expect(listFailingLessonKeys(hasKnownIds)).toEqual([]);
});

test("HSK 1 starts with 你好", () => {
  expect(firstLesson.previewWords[0].simplified).toBe("你好");
});

test("the first lesson asks for at most four syllables at a time", () => {
  const syllableCounts = firstLesson.content.steps.flatMap((step) =>
    step.kind === "pronunciation" ? listSyllables(step.tokens).length : [],
  );
  expect(syllableCounts).toEqual([2, 2, 4]);
});
