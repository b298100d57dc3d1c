import { test } from "../fixtures";
import { expectAccessible, expectAccessibleScreens } from "../support/accessibility";
import { ConsolePage, DESKTOP_VIEWPORT } from "../support/ConsolePage";
import { configureMicrophone } from "../support/microphone";

configureMicrophone();
test.use({ viewport: DESKTOP_VIEWPORT, permissions: ["microphone", "camera"] });

let editor: ConsolePage;

test.beforeEach(async ({ page, signIn }) => {
  await signIn({ role: "editor" });
  editor = new ConsolePage(page);
});

test("the overview, reports and accounts are accessible", async ({ page }) => {
  await expectAccessibleScreens(page, [
    ["/admin", "Lo que ya cubre el curso"],
    ["/admin/reports", "Errores que señalan"],
    ["/admin/accounts", "Editores"],
  ]);
});

test("the word and stroke pages are accessible", async ({ page }) => {
  await expectAccessibleScreens(page, [
    ["/admin/characters", "Trazos"],
    ["/admin/characters/好", "Trazo 1"],
    ["/admin/words/sheet", "Exportar palabras"],
    ["/admin/words", "El léxico del curso"],
  ]);
  await editor.getButton(/hola/).first().click();
  await expectAccessible(page, "Significados");
});

test("the lesson pages are accessible", async ({ page }) => {
  await expectAccessibleScreens(page, [
    ["/admin/lessons/new", "Palabras que enseña"],
    ["/admin/lessons", "Nueva lección"],
  ]);
  await editor.openFirstLesson(1);
  await expectAccessible(page, "Título de la lección");
  for (const stepName of ["Palabra", "Pronunciación", "Escritura", "Juego de ordenar"]) {
    await editor.selectStep(stepName);
    await expectAccessible(page, stepName);
  }
  await editor.getButton("Vista previa").click();
  await expectAccessible(page, "Comprobar");
});

test("the studio is accessible", async ({ page }) => {
  await expectAccessibleScreens(page, [["/admin/studio", "Subir archivos"]]);
  await editor.getButton("Empezar a grabar").click();
  await expectAccessible(page, "Lee la explicación");

  await page.goto("/admin/studio");
  await page.getByRole("radio", { name: "Publicados" }).click();
  await editor.getButton(/^再见/).click();
  await expectAccessible(page, "Revisión");
});
