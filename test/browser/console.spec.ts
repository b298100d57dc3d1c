import { expect, test } from "./fixtures";
import { ConsolePage, DESKTOP_VIEWPORT } from "./support/ConsolePage";
import { LessonPage } from "./support/LessonPage";

// All tests share one course, so these save only what no other test plays.

test.use({ viewport: DESKTOP_VIEWPORT });

test.describe("an editor", () => {
  let editor: ConsolePage;
  let editorHeaders: Record<string, string>;

  test.beforeEach(async ({ page, signIn }) => {
    editorHeaders = (await signIn({ role: "editor", displayName: "Marta" })).headers;
    editor = new ConsolePage(page);
  });

  test("creates a word and publishes a lesson that a learner plays", async ({ page, signIn }) => {
    const word = { simplified: "羊驼", meaning: "alpaca", explanation: "Empieza con 羊, oveja." };
    await page.goto("/profile");
    await editor.getButton("Consola de la escuela").click();
    await editor.createWord(word);
    await editor.createLesson("La alpaca", 3, word);
    await editor.writeExamples([
      ["我很喜欢羊驼。", "Me gustan mucho las alpacas."],
      ["羊驼不喝茶。", "Las alpacas no beben té."],
    ]);
    await editor.publishDocument();

    await editor.moveLessonToStart(editorHeaders);
    const learner = await signIn({ isPremium: true });
    const lesson = await LessonPage.load(page, learner.headers, { levelId: 3 });
    await lesson.openLesson();
    await expect(page.getByText("Las alpacas no beben té.")).toBeVisible();
    await lesson.completeRemainingTasks();
    await expect(page.getByText("¡Lección completada!")).toBeVisible();
  });

  test("gets pinyin, traditional form and zhuyin while typing hanzi", async ({ page }) => {
    await page.goto("/admin/words");
    await editor.getButton("Nueva palabra").click();
    await editor.getField("Simplificado").fill("头发");

    await expect(editor.getField("Tradicional")).toHaveValue("頭髮");
    await expect(editor.getField("Pinyin")).toHaveValue("tóufa");
    await expect(editor.getField("Zhuyin")).toHaveValue("ㄊㄡˊ ˙ㄈㄚ");
  });

  test("chooses another reading for a word of a sentence", async () => {
    await editor.openFirstLesson(1);
    await editor.selectStep("Palabra");
    await editor.getField("Chino", "Frase 1").fill("我还书。");
    await editor.getButton("Cambiar la lectura de 还").click();
    await editor.getButton(/devolver/).click();

    await expect(editor.getButton("Cambiar la lectura de 还")).toContainText("huán");
  });

  test("keeps unsaved text by declining to leave", async ({ page }) => {
    page.removeAllListeners("dialog");
    page.on("dialog", (dialog) => dialog.dismiss());
    await editor.openFirstLesson(1);
    await editor.getField("Título de la lección").fill("Sin guardar");
    await Promise.all([page.waitForEvent("dialog"), editor.getButton("Palabras").click()]);

    await expect(editor.getField("Título de la lección")).toHaveValue("Sin guardar");
  });

  test("is told of another editor's change, and can then save over it", async ({
    page,
    createLearner,
  }) => {
    const otherEditor = await createLearner({ role: "editor", displayName: "Luis" });
    await editor.openFirstLesson(4);
    await editor.getField("Título de la lección").fill("Título de Marta");
    await page.request.post(`/editor/lessons/${page.url().split("/").at(-1)}/revisions`, {
      headers: otherEditor.headers,
      data: { baseRevision: 0, change: { action: "review", reviewStatus: "approved" } },
    });

    await editor.getButton("Guardar borrador").click();
    await expect(page.getByText("Luis guardó un cambio mientras editabas.")).toBeVisible();
    await editor.getButton("Guardar la mía").click();
    await expect(page.getByRole("heading", { name: "Título de Marta" })).toBeVisible();
  });

  test("imports a CSV file after its dry run", async ({ page }) => {
    const buffer = Buffer.from(
      "Simplificado;Significados;Categoría;Nivel\n骆驼;camello;sustantivo;extra",
    );
    await page.goto("/admin/words/sheet");
    await page
      .locator("input[type=file]")
      .setInputFiles({ name: "a.csv", mimeType: "text/csv", buffer });
    await editor.getButton("Importar y publicar 1 palabra").click();
    await editor.getField("Buscar").fill("骆驼");

    await expect(editor.getButton(/camello/)).toContainText("Publicado");
  });

  test("corrects a stroke's direction", async ({ page }) => {
    const readFirstMedian = async () => {
      const response = await page.request.get("/characters/乜", { headers: editorHeaders });
      return (await response.json()).strokes[0].medianPoints;
    };
    const expectedMedian = (await readFirstMedian()).reverse();
    await page.goto("/admin/characters/乜");
    await editor.getButton("Invertir la dirección: Trazo 1").click();
    await editor.publishDocument();

    expect(await readFirstMedian()).toEqual(expectedMedian);
  });
});

test("a learner's report leads an editor to the reported step", async ({ page, signIn }) => {
  const lesson = await LessonPage.load(page, (await signIn()).headers);
  await lesson.openLesson();
  await lesson.getButton("Avisar de un error").click();
  await page.getByRole("radio", { name: "Traducción" }).click();
  await lesson.getButton("Enviar el aviso").click();
  await expect(lesson.getButton("Continuar")).toBeVisible();

  await signIn({ role: "editor" });
  await page.goto("/admin/reports");
  await lesson.getButton("Abrir la lección").click();
  await expect(page.getByRole("tab", { selected: true })).toContainText("1. Palabra");
});

test("a learner neither sees nor downloads the console", async ({ page, signIn }) => {
  const requestedUrls: string[] = [];
  page.on("request", (request) => requestedUrls.push(request.url()));
  await signIn();
  await page.goto("/admin/lessons");

  await expect(page.getByText("Solo para el equipo de la escuela")).toBeVisible();
  expect(requestedUrls.filter((url) => url.includes("ConsoleRouter"))).toEqual([]);
});
