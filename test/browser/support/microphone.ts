import type { Page } from "@playwright/test";
import { rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { createNiHaoWav } from "../../support/syntheticSpeech";
import { expect, test } from "../fixtures";
import { buildLaunchOptions } from "./chromium";

const MICROPHONE_WAV_PATH = path.join(tmpdir(), `tonada-microphone-${process.pid}.wav`);
const SPEECH_DURATION_MS = 1300;

/** Gives the calling spec file a microphone that says nǐ hǎo. */
export function configureMicrophone(): void {
  test.use({ launchOptions: buildLaunchOptions(MICROPHONE_WAV_PATH), permissions: ["microphone"] });
  test.beforeAll(() => writeFileSync(MICROPHONE_WAV_PATH, createNiHaoWav()));
  test.afterAll(() => rmSync(MICROPHONE_WAV_PATH));
}

/** Holds the record button with the mouse, or with `key`. */
export async function recordSpeech(page: Page, key?: string): Promise<void> {
  const button = page.getByRole("button", { name: "Mantén para grabar" });
  await expect(button).toBeEnabled();
  await (key ? button.focus() : button.hover());
  await (key ? page.keyboard.down(key) : page.mouse.down());
  await expect(page.getByText("Te escucho")).toBeVisible();
  await page.waitForTimeout(SPEECH_DURATION_MS);
  await (key ? page.keyboard.up(key) : page.mouse.up());
}
