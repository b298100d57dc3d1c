import { expect, test } from "./fixtures";
import { LessonPage } from "./support/LessonPage";

let lesson: LessonPage;
let userId: string;

test.beforeEach(async ({ page, signIn }) => {
  const learner = await signIn();
  userId = learner.id;
  lesson = await LessonPage.load(page, learner.headers);
  await lesson.openLesson();
});

async function goToSecondWord() {
  await lesson.completeTask();
  await lesson.completeTasksUntil("word");
}

test("the script switch changes all hanzi without leaving the lesson", async ({ page }) => {
  await goToSecondWord();
  await lesson.getButton("Cambiar a caracteres tradicionales").click();

  await expect(page.getByText("再見").first()).toBeVisible();
  await expect(page.getByText("见")).toHaveCount(0);
});

test("the script choice survives a restart", async ({ page }) => {
  await goToSecondWord();
  await lesson.getButton("Cambiar a caracteres tradicionales").click();
  await expect(page.getByText("再見").first()).toBeVisible();
  await page.reload();

  await expect(page.getByText("再見").first()).toBeVisible();
});

test("the script choice is stored on the user", async ({ database }) => {
  await lesson.getButton("Cambiar a caracteres tradicionales").click();

  const readUser = async () =>
    (await database.query("select script from users where id = $1", [userId])).rows[0];
  await expect.poll(readUser).toEqual({ script: "traditional" });
});

test("the phonetic switch replaces all pinyin with zhuyin", async ({ page }) => {
  await lesson.getButton("Cambiar a zhuyin").click();

  await expect(page.getByText("ㄋㄧˇ ㄏㄠˇ").first()).toBeVisible();
  await expect(page.getByText("hǎo")).toHaveCount(0);
});

test("tapping a character opens the card of its word", async ({ page }) => {
  await page.getByRole("link", { name: "好" }).first().click();

  const sheet = page.getByRole("dialog", { name: "Diccionario" });
  await expect(sheet.getByText("hola", { exact: true })).toBeVisible();
  await expect(sheet.getByLabel(/orden de los trazos/).first()).toHaveAccessibleName(/好/);
});

test("a lesson resumes where it was left", async ({ page }) => {
  const { item } = await lesson.completeTasksUntil("item");
  await page.reload();

  await expect(page.getByRole("heading", { name: item.instruction })).toBeVisible();
});

test("a missed item comes back at the end", async ({ page }) => {
  const { item } = await lesson.completeTasksUntil("item");
  await lesson.answerItem(item, [(item.answerIndex + 1) % item.options.length]);
  await lesson.goToNextTask();
  await lesson.completeRemainingTasks();

  await expect(page.getByText("Otra oportunidad")).toBeVisible();
  await expect(page.getByRole("heading", { name: item.instruction })).toBeVisible();
});

test("a lesson can be finished with no recordings and no microphone", async ({ page }) => {
  await lesson.completeRemainingTasks();

  await expect(page.getByRole("heading", { name: "¡Lección completada!" })).toBeVisible();
  await expect(page.getByLabel("Puntuación: 100")).toBeVisible();
});
