import type { Character } from "@tonada/core/contract/character";
import { expect, test } from "./fixtures";
import { drawStroke } from "./support/handwriting";
import { openTool } from "./support/practice";
import { addReviewWords, getButton } from "./support/study";

test("a character is written from memory offline, and keeps its score", async ({
  page,
  context,
  signIn,
}) => {
  const learner = await signIn();
  await addReviewWords(page, learner, 1);
  const response = await page.request.get("/characters/你", { headers: learner.headers });
  const { strokes }: Character = await response.json();
  await page.goto("/downloads");
  await page.getByText("0,1 MB").waitFor();
  await openTool(page, "Mis caracteres");
  await getButton(page, "Escribir 你").waitFor();
  await context.setOffline(true);

  await getButton(page, "Escribir de memoria").click();
  await expect(page.getByText("Escríbelo sin modelo")).toBeVisible();
  for (const stroke of strokes) await drawStroke(page, stroke.medianPoints);
  await getButton(page, "Continuar").click();
  await getButton(page, "Cerrar").click();
  await expect(getButton(page, "Escribir 你. Última nota: 100")).toBeVisible();
});

test("a tapped character starts with tracing", async ({ page, signIn }) => {
  await addReviewWords(page, await signIn(), 1);
  await openTool(page, "Mis caracteres");
  await getButton(page, "Escribir 好").click();
  await expect(page.getByTestId("model-stroke")).toHaveCount(6);
});

test("a lesson's sheet prints in the learner's script and phonetic system", async ({
  page,
  signIn,
}) => {
  await signIn({ script: "traditional", phonetic: "zhuyin" });
  await page.addInitScript(() => {
    window.print = () => sessionStorage.setItem("printedText", document.body.textContent);
  });
  await openTool(page, "Mis caracteres");
  await getButton(page, "Hojas para imprimir").click();
  await getButton(page, /^1\. /).click();
  await getButton(page, "Imprimir la hoja de la lección 1").click();
  await expect
    .poll(() => page.evaluate(() => sessionStorage.getItem("printedText") ?? ""))
    .toContain("再見 · ㄗㄞˋ ㄐㄧㄢˋ");
});
