import type { Answer, GameItem } from "@tonada/core/contract/game";
import { test } from "../fixtures";
import { expectAccessible } from "../support/accessibility";
import { drawStroke } from "../support/handwriting";
import { LessonPage } from "../support/LessonPage";
import { openLessonStep } from "../support/lessonSteps";
import { configureMicrophone, recordSpeech } from "../support/microphone";

configureMicrophone();

function buildWrongAnswer(item: GameItem): Answer {
  return item.kind === "choice"
    ? [(item.answerIndex + 1) % item.options.length]
    : [...item.acceptedOrders[0]].reverse();
}

test.describe("the first lesson", () => {
  let lesson: LessonPage;

  test.beforeEach(async ({ page, signIn }) => {
    lesson = await LessonPage.load(page, (await signIn()).headers);
    await lesson.openLesson();
  });

  test("has an accessible word, dictionary card, Phonetics and report form", async ({ page }) => {
    await expectAccessible(page, "Palabra nueva");
    await lesson.getButton("Avisar de un error").click();
    await expectAccessible(page, "Qué está mal");
    await page.goBack();
    await page.getByRole("link", { name: "好" }).first().click();
    await expectAccessible(page, "Orden de los trazos");
    await page.getByRole("dialog").getByRole("link", { name: "hǎo" }).first().click();
    await expectAccessible(page, "Primer tono");
    await lesson.getButton("Practicar hào").click();
    await expectAccessible(page, "Mantén para grabar");
  });

  test("has accessible speaking, writing and video", async ({ page }) => {
    await lesson.completeTasksUntil("pronunciation");
    await expectAccessible(page, "Omitir");
    await recordSpeech(page);
    await expectAccessible(page, "Fluidez");
    await lesson.goToNextTask();

    const { id } = await lesson.completeTasksUntil("handwriting");
    await expectAccessible(page, "Calca el carácter");
    for (const { medianPoints } of lesson.characters.get(id).strokes)
      await drawStroke(page, medianPoints);
    await expectAccessible(page, "¡Bien escrito!");
    await lesson.goToNextTask();

    await lesson.completeTasksUntil("word");
    await lesson.getButton("Pausar el video").click();
    await expectAccessible(page, "adiós");
  });

  test("has six accessible games and an accessible summary", async ({ page }) => {
    await lesson.completeTasksUntil("item");
    const firstItemIds = lesson.bundle.games.map(({ items }) => items[0].id);
    for (const task of lesson.tasks.slice(lesson.taskIndex)) {
      if (task.kind === "item" && firstItemIds.includes(task.item.id))
        await expectAccessible(page, task.item.instruction);
      await lesson.completeTask();
    }
    await expectAccessible(page, "¡Lección completada!");
  });

  test("has accessible verdicts", async ({ page }) => {
    await lesson.answerItem((await lesson.completeTasksUntil("item")).item);
    await expectAccessible(page, "¡Correcto!");
    await lesson.goToNextTask();

    const { item } = await lesson.completeTasksUntil("item");
    await lesson.answerItem(item, buildWrongAnswer(item));
    await expectAccessible(page, "No es así");
  });
});

const OTHER_STEPS = [
  { kind: "card", levelId: 0, expectedText: "Continuar" },
  { kind: "grammar", levelId: 1, expectedText: "Un error frecuente" },
  { kind: "reading", levelId: 1, expectedText: "Ver la traducción" },
  { kind: "compose", levelId: 5, expectedText: "Usa estas palabras" },
];

for (const { kind, levelId, expectedText } of OTHER_STEPS) {
  test(`a ${kind} step is accessible`, async ({ page, signIn }) => {
    const learner = await signIn({ isPremium: true });
    await openLessonStep(page, learner, (step) => step.kind === kind, levelId);
    await expectAccessible(page, expectedText);
  });
}
