import { test } from "../fixtures";
import { expectAccessible, expectAccessibleScreens } from "../support/accessibility";
import { completeLevel, ExamPage } from "../support/ExamPage";
import { addReviewWords, getButton, openTab } from "../support/study";

test("Home, Review, the map and the leaderboard are accessible", async ({ page, signIn }) => {
  await addReviewWords(page, await signIn({ displayName: "Guadalupe Hernández" }), 1);
  await page.goto("/");
  await expectAccessible(page, "Empezar la lección");

  await getButton(page, "Repasar").click();
  await expectAccessible(page, "¿Cómo suena y qué significa?");
  await getButton(page, "Mostrar la respuesta").click();
  await expectAccessible(page, "Difícil");
  await getButton(page, /^Bien:/).click();
  await expectAccessible(page, "¡Repaso terminado!");
  await getButton(page, "Terminar").click();

  await openTab(page, "Curso");
  await expectAccessible(page, "Unidad 1");
  await openTab(page, "Clasificación");
  await expectAccessible(page, "Tú · México");
});

test("the lesson rankings are accessible", async ({ page, signIn, database }) => {
  await completeLevel(database, (await signIn()).id, 0);
  await page.goto("/ranking");
  await page.getByRole("radio", { name: "Lecciones" }).click();
  await expectAccessible(page, "Tus últimas lecciones");
  await getButton(page, /^HSK 0 · Lección/)
    .first()
    .click();
  await expectAccessible(page, "Cuenta tu mejor intento");
});

test("an exam is accessible from start to result", async ({ page, signIn, database }) => {
  await signIn({ isPremium: true });
  await page.goto("/exam/2");
  await expectAccessible(page, "Nota para aprobar");
  const exam = await ExamPage.startSitting(page, database);
  await expectAccessible(page, `1 de ${exam.tasks.length}`);

  const writingIndex = exam.tasks.findIndex(({ item }) => item.kind === "handwriting");
  await exam.goToQuestion(writingIndex);
  await expectAccessible(page, `${writingIndex + 1} de ${exam.tasks.length}`);
  await exam.getButton("Ver la hoja de respuestas").click();
  await expectAccessible(page, "Hoja de respuestas");
  await exam.getButton("Entregar el examen").click();
  await expectAccessible(page, "Esta vez no alcanzó");
});

test("a diploma is accessible", async ({ page, signIn, database }) => {
  const { id: userId } = await signIn();
  await completeLevel(database, userId, 1);
  await page.goto("/exam/1");
  const exam = await ExamPage.startSitting(page, database);
  await exam.submitExam();
  await page.getByTestId("score").waitFor();
  await database.query(
    `update exam_sittings set grade = grade || '{"score": 90}' where user_id = $1`,
    [userId],
  );

  await expectAccessibleScreens(page, [["/diploma/1", "¿A nombre de quién?"]]);
  await page.getByLabel("Nombre completo").fill("María José Ñáñez");
  await exam.getButton("Crear mi diploma").click();
  await expectAccessible(page, "Diploma otorgado a");
});
