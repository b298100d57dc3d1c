import { expect, test } from "./fixtures";
import { LessonPage } from "./support/LessonPage";
import { addReviewWords, getButton, openTab, syncFromOtherDevice } from "./support/study";

test("acceptance 8: three right answers give 30 XP, also on the weekly leaderboard", async ({
  page,
  signIn,
}) => {
  const lesson = await LessonPage.load(page, (await signIn()).headers);
  await lesson.openLesson();
  await lesson.completeTasksUntil("item");
  for (let answerCount = 0; answerCount < 3; answerCount++) await lesson.completeTask();
  await getButton(page, "Cerrar").click();

  await expect(page.getByRole("group", { name: "XP: 30" })).toBeVisible();
  await openTab(page, "Clasificación");
  await expect(page.getByRole("listitem", { name: "Ana, Tú · México, 30 XP" })).toBeVisible();
});

test("an unreachable leaderboard shows its last copy with the time", async ({ page, signIn }) => {
  const learner = await signIn();
  const [{ id: wordId }] = await addReviewWords(page, learner, 1);
  await syncFromOtherDevice(page, learner, [[{ type: "cardRated", wordId, rating: "good" }, 0]]);
  const ownRow = page.getByRole("listitem", { name: "Tú · México, 2 XP" });
  await page.goto("/ranking");
  await expect(ownRow).toBeVisible();

  await page.route("/leaderboard?*", (route) => route.abort());
  await page.reload();

  await expect(page.getByText(/Esta copia es del .*\d:\d\d/)).toBeVisible();
  await expect(ownRow).toBeVisible();
});
