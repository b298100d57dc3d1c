import type { Page } from "@playwright/test";
import { expect, test } from "./fixtures";
import { ConsolePage, DESKTOP_VIEWPORT } from "./support/ConsolePage";

/** Longer than the 100 ms that the router waits for `history.go`. */
const TRAVERSAL_DELAY_MS = 300;

test.use({ viewport: DESKTOP_VIEWPORT });

/** Delays `history.go`, as a busy computer does. */
async function delayHistoryTraversal(page: Page): Promise<void> {
  await page.addInitScript((delayMs) => {
    const traverseHistory = history.go.bind(history);
    history.go = (delta) => setTimeout(() => traverseHistory(delta), delayMs);
  }, TRAVERSAL_DELAY_MS);
}

async function waitForPendingTraversal(page: Page): Promise<void> {
  await page.waitForTimeout(3 * TRAVERSAL_DELAY_MS);
}

let editor: ConsolePage;

test.beforeEach(async ({ page, signIn }) => {
  await delayHistoryTraversal(page);
  await signIn({ role: "editor" });
  editor = new ConsolePage(page);
  await page.goto("/profile");
  await editor.getButton("Consola de la escuela").click();
  await editor.getButton("Palabras").click();
  await editor.getField("Buscar").fill("熊猫");
  await editor.getButton(/panda/).first().click();
  await expect(editor.getGroup("Historial")).toBeVisible();
});

test("the top bar leads from a word to another page", async ({ page }) => {
  await editor.getButton("Estudio").click();
  await waitForPendingTraversal(page);

  await expect(editor.getField("Buscar una palabra")).toBeVisible();
  await expect(page).toHaveURL("/admin/studio");
});

test("the top bar leads from a word to its list, which keeps the search", async ({ page }) => {
  await editor.getButton("Palabras").click();
  await waitForPendingTraversal(page);

  await expect(editor.getField("Buscar")).toHaveValue("熊猫");
});

test("the browser's back button then returns to the word list", async ({ page }) => {
  await editor.getButton("Estudio").click();
  await expect(page).toHaveURL("/admin/studio");
  await page.goBack();

  await expect(editor.getButton("Nueva palabra")).toBeVisible();
});

test("the top bar discards unsaved changes once the editor confirms", async ({ page }) => {
  await editor.getField("Significados").fill("sin guardar");
  await Promise.all([page.waitForEvent("dialog"), editor.getButton("Estudio").click()]);

  await expect(editor.getField("Buscar una palabra")).toBeVisible();
});

test("the exit button leads from a word to the app", async ({ page }) => {
  await editor.getButton("Volver a la app").click();
  await waitForPendingTraversal(page);

  await expect(page.getByRole("tab", { name: "Inicio" })).toBeVisible();
  await expect(page).toHaveURL("/");
});
