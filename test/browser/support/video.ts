import { expect, type Page } from "@playwright/test";

export interface LitSyllable {
  text: string;
  /** The video's time when the syllable lit up. */
  timeSec: number;
}

export function readVideoState(page: Page) {
  return page.locator("video").evaluate((video: HTMLVideoElement) => {
    const { ended, paused, playbackRate, preservesPitch, readyState } = video;
    return { ended, paused, playbackRate, preservesPitch, readyState };
  });
}

export async function playNativePart(page: Page): Promise<void> {
  await expect.poll(async () => (await readVideoState(page)).readyState).toBeGreaterThan(0);
  await page.getByRole("radio", { name: "Ver la pronunciación en chino" }).click();
}

/** Calls `startPlayback`, and returns each syllable that lights up until the video ends. */
export async function collectLitSyllables(
  page: Page,
  startPlayback: () => Promise<void>,
): Promise<LitSyllable[]> {
  // The loading state has subtitles too, and they are replaced when the video mounts.
  await page.locator("video").waitFor();
  const collector = await page.getByTestId("subtitles").evaluateHandle((subtitles) => {
    const video = document.querySelector("video");
    const syllables: LitSyllable[] = [];
    const observer = new MutationObserver(() => {
      const text = subtitles.querySelector("[data-testid=active-syllable]")?.textContent;
      if (text) syllables.push({ text, timeSec: video.currentTime });
    });
    observer.observe(subtitles, { subtree: true, attributeFilter: ["data-testid"] });
    return {
      result: new Promise<LitSyllable[]>((resolve) =>
        video.addEventListener("ended", () => resolve(syllables)),
      ),
    };
  });
  await startPlayback();
  return collector.evaluate(({ result }) => result);
}
