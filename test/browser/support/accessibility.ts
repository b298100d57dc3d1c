import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

const SERIOUS_IMPACTS = ["serious", "critical"];

/** A URL, and a text that shows once its screen has loaded. */
export type ScreenAddress = [url: string, expectedText: string | RegExp];

async function listSeriousViolations(axe: AxeBuilder): Promise<string[]> {
  // The default mode opens a second page, which only cross-origin frames need.
  const { violations } = await axe.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact ?? ""))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

export async function waitForScreen(page: Page, expectedText: string | RegExp): Promise<void> {
  await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
  await expect(page.getByText("Cargando…").filter({ visible: true })).toHaveCount(0);
}

/** Runs axe in both themes on the screen that shows `expectedText`. The theme must be "system". */
export async function expectAccessible(page: Page, expectedText: string | RegExp): Promise<void> {
  await waitForScreen(page, expectedText);
  await page.emulateMedia({ colorScheme: "dark" });
  const contrastAxe = new AxeBuilder({ page }).withRules(["color-contrast", "link-in-text-block"]);
  expect.soft(await listSeriousViolations(contrastAxe), `${expectedText}, dark`).toEqual([]);

  await page.emulateMedia({ colorScheme: "light" });
  const fullAxe = new AxeBuilder({ page });
  expect.soft(await listSeriousViolations(fullAxe), `${expectedText}, light`).toEqual([]);
}

export async function expectAccessibleScreens(page: Page, screens: ScreenAddress[]): Promise<void> {
  for (const [url, expectedText] of screens) {
    await page.goto(url);
    await expectAccessible(page, expectedText);
  }
}
