import type { Video } from "@tonada/core/contract/media";
import { execFileSync } from "node:child_process";
import { mkdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { createSpeechWav } from "../support/syntheticSpeech";
import { expect, test } from "./fixtures";
import { filmTake } from "./support/booth";
import { buildLaunchOptions } from "./support/chromium";
import { ConsolePage, DESKTOP_VIEWPORT } from "./support/ConsolePage";
import { LessonPage } from "./support/LessonPage";
import {
  collectLitSyllables,
  playNativePart,
  readVideoState,
  type LitSyllable,
} from "./support/video";

const DEVICE_DIRECTORY = path.join(tmpdir(), `tonada-booth-${process.pid}`);
const MICROPHONE_PATH = path.join(DEVICE_DIRECTORY, "microphone.wav");
const CAMERA_PATH = path.join(DEVICE_DIRECTORY, "camera.y4m");

const WORD = { simplified: "泥巴", meaning: "barro", explanation: "Es la tierra mojada." };
const SYLLABLE_SEC = 0.6;
const CUE_TOLERANCE_SEC = 0.15;
const RENDER_TIMEOUT_MS = 90_000;

test.use({
  launchOptions: buildLaunchOptions(MICROPHONE_PATH, CAMERA_PATH),
  viewport: DESKTOP_VIEWPORT,
});

test.beforeAll(() => {
  mkdirSync(DEVICE_DIRECTORY);
  writeFileSync(
    MICROPHONE_PATH,
    createSpeechWav("ni2 ba1", { syllableSec: SYLLABLE_SEC, silenceSec: 1 }),
  );
  const options = "-loglevel error -f lavfi -i testsrc2=size=320x180:rate=10:duration=2";
  execFileSync("ffmpeg", [...options.split(" "), CAMERA_PATH]);
});
test.afterAll(() => rmSync(DEVICE_DIRECTORY, { recursive: true }));

/** When each syllable starts, from the video's sound level and not from its cues. */
function measureSyllableStarts(mp4: Buffer): number[] {
  const sampleRate = 8000;
  const options = `-loglevel error -i pipe:0 -ar ${sampleRate} -f s8 pipe:1`;
  const samples = new Int8Array(execFileSync("ffmpeg", options.split(" "), { input: mp4 }));
  const audibleTimes = [...samples.keys()]
    .filter((index) => samples[index] > 3)
    .map((index) => index / sampleRate);
  return audibleTimes
    .filter((timeSec, index) => index === 0 || timeSec - audibleTimes[index - 1] > SYLLABLE_SEC)
    .flatMap((wordStartSec) => [wordStartSec, wordStartSec + SYLLABLE_SEC]);
}

function expectLitWhileSpoken(litSyllables: LitSyllable[], spokenStarts: number[]): void {
  expect(litSyllables.map(({ text }) => text)).toEqual(["ní", "bā", "ní", "bā"]);
  for (const [index, { timeSec }] of litSyllables.entries()) {
    expect(timeSec).toBeGreaterThan(spokenStarts[index] - CUE_TOLERANCE_SEC);
    expect(timeSec).toBeLessThan(spokenStarts[index] + SYLLABLE_SEC);
  }
}

test("an editor films a new word and publishes its lesson, and a learner sees each syllable lit in time", async ({
  page,
  signIn,
}) => {
  test.slow();
  const { headers } = await signIn({ role: "editor" });
  const editor = new ConsolePage(page);
  await page.goto("/admin");
  await editor.createWord(WORD);

  await test.step("film both parts and publish the video", async () => {
    await editor.getButton("Estudio").click();
    await editor.getField("Buscar una palabra").fill(WORD.simplified);
    await editor.getButton("泥巴: barro").click();
    await expect(page.getByText(WORD.explanation).filter({ visible: true })).toBeVisible();
    await filmTake(page, 1);
    await page.keyboard.press("ArrowRight");
    await filmTake(page, 2);
    await page.keyboard.press("ArrowRight");

    await page.getByRole("radio", { name: "Por revisar (1)" }).click();
    await editor.getButton("泥巴: barro").click();
    await editor.getButton("Publicar").click({ timeout: RENDER_TIMEOUT_MS });
    await expect(editor.getButton("Retirar")).toBeVisible();
  });

  await test.step("build and publish the lesson", async () => {
    await editor.createLesson("El barro", 5, WORD);
    await editor.writeExamples([
      ["我不喜欢泥巴。", "No me gusta el barro."],
      ["这里有很多泥巴。", "Aquí hay mucho barro."],
    ]);
    await editor.publishDocument();
    await editor.moveLessonToStart(headers);
  });

  const learner = await signIn({ isPremium: true });
  const lesson = await LessonPage.load(page, learner.headers, { levelId: 5 });
  const { videoId } = lesson.bundle.words.find((word) => word.simplified === WORD.simplified);
  const video: Video = await (
    await page.request.get(`/videos/${videoId}`, { headers: learner.headers })
  ).json();
  const spokenStarts = measureSyllableStarts(
    await (await page.request.get(video.url)).body(),
  ).slice(-4);
  await lesson.openLesson();

  await test.step("play at normal speed", async () => {
    expectLitWhileSpoken(await collectLitSyllables(page, () => playNativePart(page)), spokenStarts);
  });

  await test.step("play at 0.75×", async () => {
    const playSlowly = () => page.getByRole("switch", { name: "0,75×" }).click();
    expectLitWhileSpoken(await collectLitSyllables(page, playSlowly), spokenStarts);
    expect(await readVideoState(page)).toMatchObject({ playbackRate: 0.75, preservesPitch: true });
  });
});

test("a teacher retakes a sentence's audio with the keys, and moves on to the next", async ({
  page,
  signIn,
}) => {
  await signIn({ role: "editor" });
  const editor = new ConsolePage(page);
  await page.goto("/admin/studio");
  await page.getByRole("radio", { name: "Audio de frases" }).click();
  await editor.selectLevel(4);
  await editor.getButton("Empezar a grabar").click();
  await editor.getButton("Grabar").click();
  await page.keyboard.press("Space");
  await expect(page.getByLabel("Tu toma")).toBeVisible();
  const firstUrl = page.url();

  await page.keyboard.press("r");
  await expect(page.getByRole("timer")).toContainText(/[3-9] s/);
  await page.keyboard.press("Space");
  await editor.getButton("Guardar y seguir").click();

  await expect(editor.getGroup("Audio").getByText("1 toma guardada")).toBeVisible();
  await expect(page).not.toHaveURL(firstUrl);
});
