import { test } from "../fixtures";
import { expectAccessible, expectAccessibleScreens } from "../support/accessibility";
import { addMistake, addSpeechAttempts } from "../support/practice";
import { addReviewWords, getButton } from "../support/study";

test("mistakes and saved lessons are accessible", async ({ page, signIn }) => {
  const { item } = await addMistake(page, await signIn());
  await expectAccessibleScreens(page, [
    ["/saved", "Aún no guardas ninguna lección"],
    ["/mistakes", item.instruction],
  ]);
  await getButton(page, "Practicar mis errores").click();
  await page.getByRole("progressbar", { name: "Progreso de la práctica" }).waitFor();
  await expectAccessible(page, item.instruction);
});

test("the sound tools are accessible", async ({ page, signIn, database }) => {
  const attempt = [{ syllable: "pa4", tone: 90, initial: 40, final: 90 }];
  await addSpeechAttempts(database, await signIn(), [attempt, attempt, attempt]);
  await expectAccessibleScreens(page, [
    ["/sounds/chart", "Sin inicial"],
    ["/sounds", "El que más te cuesta"],
  ]);
  await getButton(page, "Entrenar este sonido").click();
  await expectAccessible(page, "Escucha cada pareja");
});

test("the writing tools are accessible", async ({ page, signIn }) => {
  await addReviewWords(page, await signIn(), 3);
  await expectAccessibleScreens(page, [
    ["/writing/sheets", "Una hoja por lección"],
    ["/writing", "De tus palabras"],
  ]);
  await getButton(page, "Escribir de memoria").click();
  await expectAccessible(page, "Escríbelo sin modelo");
});

test("statistics, the exam plan and search are accessible", async ({ page, signIn }) => {
  await addReviewWords(page, await signIn(), 3);
  await expectAccessibleScreens(page, [
    ["/statistics", "Calendario de estudio"],
    ["/exam-plan", "Plan para HSK 1"],
    ["/search", "Buscar una palabra"],
  ]);
  await page.getByLabel("Buscar una palabra").fill("tren");
  await expectAccessible(page, "火车");
});
