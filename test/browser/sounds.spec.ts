import type { SoundDrill } from "@tonada/core/contract/sound";
import { expect, test } from "./fixtures";
import { addSpeechAttempts, openTool } from "./support/practice";
import { getButton } from "./support/study";

const ATTEMPTS = [20, 30, 40, 50].map((initial) => [
  { syllable: "pa4", tone: 90, initial, final: 90 },
]);

test("the map shows a sound's score and trend in the phonetic system", async ({
  page,
  database,
  signIn,
}) => {
  await addSpeechAttempts(database, await signIn({ phonetic: "zhuyin" }), ATTEMPTS);
  await openTool(page, "Mis sonidos");
  await expect(getButton(page, "Inicial ㄆ: 45 de 100, y subiendo")).toBeVisible();
});

test("one tap drills the weakest sound, first by ear and then by voice", async ({
  page,
  database,
  signIn,
}) => {
  await addSpeechAttempts(database, await signIn(), ATTEMPTS);
  await openTool(page, "Mis sonidos");
  const drillResponse = page.waitForResponse(/sound-drill/);
  await getButton(page, "Entrenar este sonido").click();
  const { items }: SoundDrill = await (await drillResponse).json();
  await expect(getButton(page, /^Escuchar p/)).toHaveCount(3);

  await getButton(page, "Continuar").click();
  for (const { answerIndex } of items) {
    await page.getByTestId(`option-${answerIndex}`).click();
    await getButton(page, "Continuar").click();
  }
  await expect(getButton(page, "Omitir")).toBeVisible();
});

test("a syllable of the chart opens Phonetics", async ({ page, signIn }) => {
  await signIn();
  await openTool(page, "Tabla de sílabas");
  await getButton(page, "yue").click();
  await expect(getButton(page, "Practicar yuè")).toBeVisible();
});
