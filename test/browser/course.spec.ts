import { expect, test } from "./fixtures";
import { LessonPage } from "./support/LessonPage";

test("only the first lesson of a level is open to a new learner", async ({ page, signIn }) => {
  await signIn();
  await page.goto("/course");

  await expect(page.getByRole("button", { name: /^Lección 1:/ })).toBeEnabled();
  await expect(page.getByRole("button", { name: /^Lección 2:/ })).toBeDisabled();
});

test("a link to a later lesson explains that it is locked", async ({ page, signIn }) => {
  const lesson = await LessonPage.load(page, (await signIn()).headers, { order: 5 });
  await lesson.openLesson();

  await expect(page.getByText("Esta lección aún no está abierta")).toBeVisible();
});

test("the first HSK 0 lesson can be opened from the map and finished", async ({ page, signIn }) => {
  const lesson = await LessonPage.load(page, (await signIn()).headers, { levelId: 0 });
  await page.goto("/course");
  await page.getByRole("button", { name: /^HSK 0:/ }).click();
  await page
    .getByRole("button", { name: `Lección 1: ${lesson.bundle.lesson.title}` })
    .first()
    .click();
  await lesson.completeRemainingTasks();

  await expect(page.getByRole("heading", { name: "¡Lección completada!" })).toBeVisible();
});
