import { expect, test } from "./fixtures";
import { LessonPage } from "./support/LessonPage";
import { addMistake, openTool } from "./support/practice";
import { getButton, syncFromOtherDevice } from "./support/study";

test("a mistake is practised offline, and its XP syncs later", async ({
  page,
  context,
  signIn,
}) => {
  const learner = await signIn();
  const { lesson, item } = await addMistake(page, learner);
  await openTool(page, "Mis errores");
  await expect(page.getByText(item.instruction)).toBeVisible();
  await context.setOffline(true);

  await getButton(page, "Practicar mis errores").click();
  await lesson.answerItem(item);
  await lesson.goToNextTask();
  await getButton(page, "Terminar").click();
  await expect(page.getByText("No tienes errores pendientes")).toBeVisible();

  await context.setOffline(false);
  await expect.poll(() => syncFromOtherDevice(page, learner)).toMatchObject({ xp: 10 });
});

test("a mistake can be dismissed", async ({ page, signIn }) => {
  await addMistake(page, await signIn());
  await openTool(page, "Mis errores");
  await getButton(page, "Quitar de mis errores").click();
  await expect(page.getByText("No tienes errores pendientes")).toBeVisible();
});

test("a lesson saved from the course map gives a run of its items", async ({ page, signIn }) => {
  const lesson = await LessonPage.load(page, (await signIn()).headers);
  await page.goto("/course");
  await getButton(page, "Guardar la lección").click();
  await getButton(page, "Quitar de guardadas").waitFor();

  await openTool(page, "Guardadas");
  await getButton(page, "Practicar las guardadas").click();
  await page.getByRole("progressbar", { name: "Progreso de la práctica" }).waitFor();
  const instructions = lesson.bundle.games.flatMap(({ items }) =>
    items.map((item) => item.instruction),
  );
  expect(instructions).toContain(await page.getByRole("heading").textContent());
});
