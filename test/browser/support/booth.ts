import { expect, type Page } from "@playwright/test";

/** Listens to the booth's live stream, whose microphone file loops, until speech ends. */
function waitForUtteranceEnd(page: Page): Promise<void> {
  return page.getByLabel("Imagen de la cámara").evaluate(async (video: HTMLVideoElement) => {
    const audioContext = new AudioContext();
    const analyser = new AnalyserNode(audioContext, { fftSize: 16384 });
    audioContext.createMediaStreamSource(video.srcObject as MediaStream).connect(analyser);
    const samples = new Float32Array(analyser.fftSize);
    for (const isAudible of [true, false]) {
      do {
        await new Promise((resolve) => setTimeout(resolve, 20));
        analyser.getFloatTimeDomainData(samples);
      } while (samples.some((sample) => sample > 0.01) !== isAudible);
    }
    await audioContext.close();
  });
}

/** Records whole utterances with the keyboard, and leaves the take on screen. */
export async function filmTake(page: Page, utteranceCount: number): Promise<void> {
  await waitForUtteranceEnd(page);
  await page.keyboard.press("Space");
  for (let index = 0; index < utteranceCount; index += 1) await waitForUtteranceEnd(page);
  await page.keyboard.press("Space");
  await expect(page.getByLabel("Tu toma")).toBeVisible();
}
