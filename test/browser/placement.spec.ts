import type { PlacementTest } from "@tonada/core/contract/placement";
import { chooseNextQuestion, type PlacementAnswer } from "@tonada/core/practice/placement";
import { expect, test } from "./fixtures";
import { getButton } from "./support/study";

test("a learner who knows HSK 2 is placed in HSK 3 during Onboarding", async ({
  page,
  database,
  signIn,
}) => {
  const { id, headers } = await signIn();
  await database.query("update users set display_name = null where id = $1", [id]);
  await page.goto("/");
  await page.getByLabel("Nombre").fill("Ana");
  await getButton(page, "Continuar").click();
  const testResponse = page.waitForResponse("/placement-test");
  await getButton(page, "Hacer una prueba de 3 minutos").click();
  const { questions }: PlacementTest = await (await testResponse).json();

  const answers: PlacementAnswer[] = [];
  let question = chooseNextQuestion(questions, answers);
  while (question) {
    const isCorrect = question.levelId <= 2;
    if (isCorrect) await page.getByTestId(`option-${question.item.answerIndex}`).click();
    await getButton(page, isCorrect ? "Continuar" : "No lo sé").click();
    answers.push({ question, isCorrect });
    question = chooseNextQuestion(questions, answers);
  }
  for (const name of ["Elegir HSK 3", "Continuar", "Empezar"]) await getButton(page, name).click();

  await page.getByRole("heading", { name: "Hola, Ana" }).waitFor();
  expect((await (await page.request.get("/me", { headers })).json()).user.startLevel).toBe(3);
});
