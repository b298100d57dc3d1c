import { expect, test } from "vitest";
import { answerItem, createLessonRun, listRunTasks } from "./lessonRun";

const buildItem = (id) => ({ id, kind: "choice", answerIndex: 0 });
const gameItem = buildItem("game-item");
const content = {
  steps: [
    { id: "reading", kind: "reading", questions: [buildItem("question")] },
    { id: "game-step", kind: "game", gameId: "game" },
  ],
  games: [{ id: "game", items: [gameItem, buildItem("last-item")] }],
};
const RIGHT_ANSWER = [0];
const WRONG_ANSWER = [1];
const newRun = createLessonRun("run", 1);
const listTaskIds = (run) => listRunTasks(content, run).map((task) => task.id ?? task.item.id);

test("lists a reading before its questions, and a game as its items", () => {
  expect(listTaskIds(newRun)).toEqual(["reading", "question", "game-item", "last-item"]);
});

test("repeats a missed item at the end", () => {
  const run = answerItem(newRun, gameItem, WRONG_ANSWER);
  expect(listTaskIds(run).slice(-2)).toEqual(["last-item", "game-item"]);
});

test("does not repeat an item that is missed again", () => {
  const run = answerItem(answerItem(newRun, gameItem, WRONG_ANSWER), gameItem, WRONG_ANSWER);
  expect(listTaskIds(run)).toHaveLength(5);
});

test("keeps the first answer when the retry is right", () => {
  const run = answerItem(answerItem(newRun, gameItem, WRONG_ANSWER), gameItem, RIGHT_ANSWER);
  expect(run.results.firstAnswers).toEqual({ "game-item": WRONG_ANSWER });
});

test("counts a right retry as a correct answer", () => {
  const run = answerItem(answerItem(newRun, gameItem, WRONG_ANSWER), gameItem, RIGHT_ANSWER);
  expect(run.correctAnswerCount).toBe(1);
});
