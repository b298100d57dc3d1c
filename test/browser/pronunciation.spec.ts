import { expect, test } from "./fixtures";
import { matchPronunciationStep, openLessonStep } from "./support/lessonSteps";
import { configureMicrophone, recordSpeech } from "./support/microphone";

configureMicrophone();

test.beforeEach(async ({ page, signIn }) => {
  await openLessonStep(page, await signIn(), matchPronunciationStep("你好"));
});

test("nǐ hǎo gets two rows of five scores, two pitch curves and advice", async ({ page }) => {
  const responsePromise = page.waitForResponse("/pronunciation", { timeout: 60_000 });
  await recordSpeech(page);
  const attempt = await (await responsePromise).json();

  const fiveScores = /\d+Tono.*\d+Inicial.*\d+Final\d+Fluidez\d+Ritmo/;
  await expect(page.getByTestId("syllable-scores")).toHaveText([fiveScores, fiveScores]);
  await expect(page.getByTestId("syllable-scores")).toContainText(["nǐ", "hǎo"]);
  await expect(page.getByTestId("native-pitch")).toHaveAttribute("d", /^M.+L/);
  await expect(page.getByTestId("user-pitch")).toHaveAttribute("d", /^M.+L/);
  await expect(page.getByTestId("score")).toHaveText(String(attempt.overall));
  await expect(page.getByTestId("coach-text")).toHaveText(attempt.coachText);
});

test("each playback button starts the learner's take at its own time", async ({ page }) => {
  const responsePromise = page.waitForResponse("/pronunciation", { timeout: 60_000 });
  await recordSpeech(page);
  const { syllableScores } = await (await responsePromise).json();
  const startTimes = await page.evaluateHandle(() => {
    const times: number[] = [];
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      times.push(this.currentTime);
      return play.call(this);
    };
    return times;
  });

  await page.getByRole("button", { name: "Escuchar tu voz" }).click();
  await page.getByRole("button", { name: "Escuchar hǎo con tu voz" }).click();

  const syllableStartSec = expect.closeTo(syllableScores[1].startSec, 1);
  await expect.poll(() => startTimes.jsonValue()).toEqual([0, syllableStartSec]);
});

test("holding the space bar records", async ({ page }) => {
  await recordSpeech(page, "Space");
  await expect(page.getByTestId("syllable-scores")).toHaveCount(2);
});

test("a failed upload is retried without recording again", async ({ page }) => {
  await page.route("/pronunciation", (route) => route.abort(), { times: 1 });
  await recordSpeech(page);
  await page.getByRole("button", { name: "Reintentar" }).click();
  await expect(page.getByTestId("syllable-scores")).toHaveCount(2);
});

test("a tone practised from Phonetics is scored", async ({ page }) => {
  await page.getByRole("link", { name: "hǎo" }).first().click();
  await page.getByRole("button", { name: "Practicar hào" }).click();
  await recordSpeech(page);
  await expect(page.getByTestId("syllable-scores")).toContainText(["hào"]);
});
