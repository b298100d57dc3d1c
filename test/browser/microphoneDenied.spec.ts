import { expect, test } from "./fixtures";
import { matchPronunciationStep, openLessonStep } from "./support/lessonSteps";

test.beforeEach(async ({ page, context, signIn }) => {
  // Granting a list of permissions denies all others.
  await context.grantPermissions([]);
  await openLessonStep(page, await signIn(), matchPronunciationStep("你好"));
});

test("the step explains why it needs the microphone and where to allow it", async ({ page }) => {
  await expect(page.getByRole("heading", { name: "Necesitamos el micrófono" })).toBeVisible();
  await expect(page.getByText("junto a la dirección de la página")).toBeVisible();
});

test("skipping opens the next step", async ({ page }) => {
  await page.getByRole("button", { name: "Omitir" }).click();
  await expect(page.getByRole("img", { name: "Cuadrícula para escribir" })).toBeVisible();
});
