import { expect, test } from "./fixtures";
import { createEmail } from "./support/learners";
import { LessonPage } from "./support/LessonPage";
import { configureMicrophone, recordSpeech } from "./support/microphone";
import { enterCode, pressButton, requestCode } from "./support/welcomeForms";

configureMicrophone();

test("a new learner signs up and finishes lesson 1", async ({ page, mailbox, database }) => {
  const email = createEmail();
  await page.goto("/");
  await requestCode(page, email);
  await enterCode(page, await mailbox.readSignInCode(email));

  await page.getByLabel("Nombre").fill("María José");
  await page.getByRole("radio", { name: "Perú" }).click();
  for (const nextPage of [2, 3, 4]) {
    await pressButton(page, "Continuar");
    await page.getByLabel(`Paso ${nextPage} de 4`).waitFor();
  }
  await pressButton(page, "Empezar");
  await pressButton(page, "Empezar la lección");

  const { accessToken } = JSON.parse(await page.evaluate(() => localStorage["tonada.tokens"]));
  const lesson = await LessonPage.load(page, { authorization: `Bearer ${accessToken}` });
  await lesson.completeTasksUntil("pronunciation");
  await recordSpeech(page);
  await expect(page.getByTestId("syllable-scores")).toHaveCount(2);
  await lesson.goToNextTask();
  await lesson.completeRemainingTasks();

  const itemCount = lesson.bundle.games.flatMap((game) => game.items).length;
  const readUser = async () =>
    (await database.query("select xp from users where email = $1", [email])).rows[0];
  await expect.poll(readUser).toEqual({ xp: itemCount * 10 + 20 });

  await pressButton(page, "Siguiente lección");
  await expect(page.getByText("yo; me; mí")).toBeVisible();
});
