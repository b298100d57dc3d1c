import type { Page } from "@playwright/test";
import { expect, test } from "./fixtures";
import { LessonPage } from "./support/LessonPage";
import { getButton } from "./support/study";
import { collectLitSyllables, playNativePart, readVideoState } from "./support/video";

let lesson: LessonPage;

test.beforeEach(async ({ page, signIn }) => {
  lesson = await LessonPage.load(page, (await signIn()).headers);
});

/** The first lesson's second word, 再见, has the sample clip. */
async function advanceToVideo(): Promise<void> {
  await lesson.completeTask();
  await lesson.completeTasksUntil("word");
}

async function openVideoStep(): Promise<void> {
  await lesson.openLesson();
  await advanceToVideo();
}

async function expectPaused(page: Page, paused: boolean): Promise<void> {
  await expect.poll(() => readVideoState(page)).toMatchObject({ paused });
}

test("the subtitles follow both switches", async ({ page }) => {
  await openVideoStep();
  await getButton(page, "Cambiar a caracteres tradicionales").click();
  await getButton(page, "Cambiar a zhuyin").click();
  await expect(page.getByTestId("subtitles")).toContainText("ㄗㄞˋ ㄐㄧㄢˋ再見");
});

test("tapping a subtitle opens the dictionary and pauses the video", async ({ page }) => {
  await openVideoStep();
  await expectPaused(page, false);
  await page.getByTestId("subtitles").getByRole("link", { name: "见" }).click();

  await expect(page.getByRole("dialog")).toContainText("adiós");
  await expect.poll(() => readVideoState(page)).toMatchObject({ paused: true, ended: false });
});

test("a video that fails to load gives way to the word, and can be retried", async ({ page }) => {
  await page.route("/media/protected/*", (route) => route.abort());
  await openVideoStep();
  await expect(page.getByText("No se pudo cargar el video.")).toBeVisible();
  await expect(page.getByText("adiós; hasta luego")).toBeVisible();

  await page.unrouteAll();
  await getButton(page, "Reintentar").click();
  await expectPaused(page, false);
});

test("a downloaded video plays offline", async ({ page, context }) => {
  await page.goto("/course");
  await getButton(page, "Descargar lecciones").click();
  await getButton(page, /^Descargar: .*Hola y adiós/).click();
  await expect(getButton(page, /^Quitar la descarga: .*Hola y adiós/)).toBeVisible();
  await getButton(page, "Volver").click();
  await context.setOffline(true);
  await getButton(page, /^Lección 1\b/).click();
  await advanceToVideo();
  await getButton(page, "Pausar el video").click();

  const litSyllables = await collectLitSyllables(page, () => playNativePart(page));
  expect(litSyllables.map(({ text }) => text)).toEqual(["zài", "jiàn", "zài", "jiàn"]);
});
