import type { Character } from "@tonada/core/contract/character";
import type { HandwritingItem } from "@tonada/core/contract/exam";
import { readFile } from "node:fs/promises";
import { expect, test } from "./fixtures";
import { completeLevel, ExamPage } from "./support/ExamPage";
import { drawStroke } from "./support/handwriting";

test("a score of 75 after all HSK 1 lessons gives a diploma that downloads and is in Profile", async ({
  page,
  signIn,
  database,
}) => {
  const learner = await signIn();
  await completeLevel(database, learner.id, 1);
  await page.goto("/");
  await page.getByRole("button", { name: "Ir al examen" }).click();
  const exam = await ExamPage.startSitting(page, database);
  await exam.answerFirstQuestions(30);
  await exam.submitExam();
  await expect(page.getByTestId("score")).toHaveText("75");

  await exam.getButton("Obtener mi diploma").click();
  await page.getByRole("textbox", { name: "Nombre completo" }).fill("María José Ñáñez");
  await exam.getButton("Crear mi diploma").click();
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    exam.getButton("Descargar el PDF").click(),
  ]);

  const { rows } = await database.query("select serial from diplomas where user_id = $1", [
    learner.id,
  ]);
  const pdfSource = await readFile(await download.path(), "latin1");
  expect(pdfSource.slice(0, 5)).toBe("%PDF-");
  expect(pdfSource).toContain(rows[0].serial);
  await page.goto("/profile");
  await expect(exam.getButton("Diploma de HSK 1")).toContainText(rows[0].serial);
});

test("a sitting survives a closed app", async ({ page, signIn, database }) => {
  await signIn();
  await page.goto("/exam/1");
  const exam = await ExamPage.startSitting(page, database);
  await exam.answerFirstQuestions(2);
  await expect(page.getByText("3 de 40")).toBeVisible();

  await page.goto("/course");
  await exam.getButton("Examen de HSK 1").click();
  await exam.getButton("Continuar el examen").click();
  await expect(page.getByText("3 de 40")).toBeVisible();
  await exam.submitExam();
  await expect(page.getByTestId("score")).toHaveText("5");
});

test("answers given offline reach the server when the connection returns", async ({
  page,
  context,
  signIn,
  database,
}) => {
  await signIn();
  await page.goto("/exam/1");
  const exam = await ExamPage.startSitting(page, database);
  await context.setOffline(true);
  await exam.answerFirstQuestions(3);
  await expect(page.getByText("Tus respuestas están en este dispositivo")).toBeVisible();

  await context.setOffline(false);
  const countSavedAnswers = async () =>
    (
      await database.query("select jsonb_object_keys(answers) from exam_sittings where id = $1", [
        exam.sittingId,
      ])
    ).rowCount;
  await expect.poll(countSavedAnswers).toBe(3);
});

test("the exam is submitted when its time runs out", async ({ page, signIn, database }) => {
  await signIn();
  await page.clock.install();
  await page.goto("/exam/1");
  const exam = await ExamPage.startSitting(page, database);
  await exam.answerFirstQuestions(4);
  await page.clock.fastForward("30:00");
  await expect(page.getByTestId("score")).toHaveText("10");
});

test("a miss is explained and links to its lesson", async ({ page, signIn, database }) => {
  await completeLevel(database, (await signIn()).id, 1);
  await page.goto("/exam/1");
  const exam = await ExamPage.startSitting(page, database);
  await exam.submitExam();

  const miss = page.getByRole("group", { name: "Pregunta 1", exact: true });
  await expect(miss).toContainText("La palabra era");
  await miss.getByRole("button", { name: /^Lección/ }).click();
  await expect(page).toHaveURL(`/lesson/${exam.tasks[0]!.lessonId}`);
});

test("the writing section grades an ordering and a handwritten character", async ({
  page,
  signIn,
  database,
}) => {
  const { headers } = await signIn({ isPremium: true });
  await page.goto("/exam/2");
  const exam = await ExamPage.startSitting(page, database);
  const orderIndex = exam.tasks.findIndex(({ item }) => item.kind === "order");
  await exam.goToQuestion(orderIndex);
  await exam.answerCorrectly(orderIndex);

  const writingIndex = exam.tasks.findIndex(({ item }) => item.kind === "handwriting");
  const { simplified } = (exam.tasks[writingIndex]!.item as HandwritingItem).character;
  const { strokes }: Character = await (
    await page.request.get(`/characters/${simplified}`, { headers })
  ).json();
  await exam.goToQuestion(writingIndex);
  for (const { medianPoints } of strokes) await drawStroke(page, medianPoints);
  await expect(page.getByTestId("drawn-stroke")).toHaveCount(strokes.length);

  await exam.submitExam();
  await expect(page.getByText("Aciertos: 2 de 10")).toBeVisible();
});
