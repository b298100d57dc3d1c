import type { Page } from "@playwright/test";
import { createSpeechWav } from "../support/syntheticSpeech";
import { expect, test } from "./fixtures";
import { ConsolePage, DESKTOP_VIEWPORT } from "./support/ConsolePage";

// These tests publish nothing, because all tests share one course.

test.use({ viewport: DESKTOP_VIEWPORT });

let editor: ConsolePage;

test.beforeEach(async ({ page, signIn }) => {
  await signIn({ role: "editor" });
  editor = new ConsolePage(page);
  await page.goto("/admin/studio");
});

async function dropFiles(page: Page, contentsByName: Record<string, Buffer>): Promise<void> {
  const entries = Object.entries(contentsByName).map(([name, content]) => ({
    name,
    bytes: [...content],
  }));
  const dataTransfer = await page.evaluateHandle((files) => {
    const transfer = new DataTransfer();
    for (const { name, bytes } of files)
      transfer.items.add(new File([new Uint8Array(bytes)], name));
    return transfer;
  }, entries);
  await page.getByText("Suelta aquí").dispatchEvent("drop", { dataTransfer });
}

test("each dropped file is stored, or says what is wrong with it", async ({ page }) => {
  const wav = createSpeechWav("ba4 ba1");
  await dropFiles(page, {
    "爸爸.wav": wav,
    "长.wav": wav,
    "IMG_0042.wav": wav,
    "妈妈-es.mov": Buffer.from("roto"),
  });

  await expect(editor.getGroup("IMG_0042.wav")).toContainText("ninguna palabra");
  await expect(editor.getGroup("妈妈-es.mov")).toContainText("dañado");
  await editor.getGroup("长.wav").getByRole("button", { name: "cháng" }).click();
  await expect(page.getByText("2 tomas guardadas")).toBeVisible();
});

test("a cue that is dragged on the waveform is saved", async ({ page }) => {
  await dropFiles(page, { "hao4ma3.wav": createSpeechWav("hao4 ma3") });
  await page.getByRole("radio", { name: "Audio de palabras" }).click();
  await page.getByRole("radio", { name: "Por revisar" }).click();
  await editor.getButton(/^号码/).click();
  const handle = page.getByRole("slider", { name: "Inicio de la marca 2" });
  const readTime = async () =>
    Number(await handle.getAttribute("aria-valuenow", { timeout: 60_000 }));
  const alignedSec = await readTime();

  await handle.hover();
  await page.mouse.down();
  const { x, y } = await handle.boundingBox();
  await page.mouse.move(x + 70, y);
  await page.mouse.up();
  const draggedSec = await readTime();
  await editor.getButton("Guardar sin publicar").click();
  await expect(editor.getButton("Siguiente")).toBeVisible();
  await page.reload();

  expect(draggedSec).toBeGreaterThan(alignedSec);
  expect(await readTime()).toBe(draggedSec);
});

test("the booth says how to allow a denied camera", async ({ page }) => {
  await editor.getButton("Empezar a grabar").click();
  await expect(page.getByText("Permite la cámara y el micrófono")).toBeVisible();
});
