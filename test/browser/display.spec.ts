import { expect, test } from "./fixtures";
import { LessonPage } from "./support/LessonPage";
import { addReviewWords, getButton, syncFromOtherDevice } from "./support/study";

test("a chip hides the reading of a lesson's sentences, but not of the new word", async ({
  page,
  signIn,
}) => {
  await (await LessonPage.load(page, (await signIn()).headers)).openLesson();
  const examples = page.getByText("Ejemplos", { exact: true }).locator("..");
  await expect(examples).toContainText("hǎo");
  await page.getByRole("checkbox", { name: "Pinyin" }).click();
  await expect(examples).not.toContainText("hǎo");
  await expect(page.getByText("hǎo").first()).toBeVisible();
});

test("a hidden translation appears on a tap", async ({ page, signIn }) => {
  const lesson = await LessonPage.load(page, (await signIn()).headers);
  await lesson.openLesson();
  const translation = page.getByText(lesson.bundle.sentences[0].spanish, { exact: true });
  await page.getByRole("checkbox", { name: "Traducción" }).click();
  await expect(translation).toBeHidden();
  await getButton(page, "Toca para traducir").first().click();
  await expect(translation).toBeVisible();
});

test("the reading of a mastered word fades", async ({ page, signIn }) => {
  const learner = await signIn();
  const [word] = await addReviewWords(page, learner, 1, 40);
  await syncFromOtherDevice(
    page,
    learner,
    [38, 30, 2].map((daysAgo) => [{ type: "cardRated", wordId: word.id, rating: "easy" }, daysAgo]),
  );
  await page.goto("/");
  await expect(page.getByText("nǐhǎo")).toBeVisible();

  await page.goto("/settings");
  await page.getByRole("switch", { name: "Pinyin solo donde hace falta" }).click();
  await getButton(page, "Volver").click();
  await expect(page.getByRole("link", { name: "好" })).toBeVisible();
  await expect(page.getByText("nǐhǎo")).toHaveCount(0);
});
