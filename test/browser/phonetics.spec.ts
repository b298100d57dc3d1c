import { getSyllableSourcePath } from "@tonada/server/voices/collections";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { waitForExit } from "../../dev/childProcesses";
import { forkVoiceImport, type DevServerInfo } from "../../dev/forkDevServer";
import { createSpeechWav } from "../support/syntheticSpeech";
import { expect, test } from "./fixtures";
import { matchPronunciationStep, openLessonStep } from "./support/lessonSteps";

const PINYIN_BY_RECORDING_KEY = { ma1: "mā", ma2: "má", ma3: "mǎ", ma4: "mà", ma5: "ma" };

async function importSyntheticTones(
  serverInfo: DevServerInfo,
  voicesDirectory: string,
): Promise<void> {
  for (const key of Object.keys(PINYIN_BY_RECORDING_KEY)) {
    const filePath = path.join(voicesDirectory, getSyllableSourcePath(key));
    await mkdir(path.dirname(filePath), { recursive: true });
    // The synthesiser has no neutral tone, so a short third tone stands in for it.
    const wav = key === "ma5" ? createSpeechWav("ma3", { syllableSec: 0.2 }) : createSpeechWav(key);
    await writeFile(filePath, wav);
  }
  await waitForExit(forkVoiceImport(serverInfo, voicesDirectory));
}

test("tapping mā opens the syllable ma with audio for all tones", async ({
  page,
  signIn,
  serverInfo,
}) => {
  await importSyntheticTones(serverInfo, test.info().outputPath("voices"));
  await openLessonStep(page, await signIn(), matchPronunciationStep("妈妈"));
  const entryResponse = page.waitForResponse("/syllables/ma");
  await page.getByRole("link", { name: "mā", exact: true }).click();
  await expect(page).toHaveURL("/phonetics/ma?tone=1");

  const { recordings } = await (await entryResponse).json();
  for (const [key, pinyin] of Object.entries(PINYIN_BY_RECORDING_KEY)) {
    const audioResponse = page.waitForResponse(recordings[key].url);
    await page
      .getByRole("button", { name: `Escuchar ${pinyin}`, exact: true })
      .first()
      .click();
    expect((await audioResponse).ok()).toBe(true);
  }
});

test("the initial and final follow the phonetic switch", async ({ page, signIn }) => {
  await signIn();
  await page.goto("/phonetics/xue");
  await expect(page.getByText("üe", { exact: true })).toBeVisible();
  await page.getByRole("button", { name: "Cambiar a zhuyin" }).click();
  await expect(page.getByText("ㄒ", { exact: true })).toBeVisible();
  await expect(page.getByText("ㄩㄝ", { exact: true })).toBeVisible();
});

test("a syllable that does not exist shows the not-found page", async ({ page, signIn }) => {
  await signIn();
  await page.goto("/phonetics/xyz");
  await expect(page.getByText("Esta página no existe")).toBeVisible();
});
