import type { Page } from "@playwright/test";
import { expect, test } from "./fixtures";
import { openTool } from "./support/practice";
import { getButton } from "./support/study";

async function searchDictionary(page: Page, text: string) {
  await openTool(page, "Diccionario");
  await page.getByLabel("Buscar una palabra").fill(text);
}

test("results follow the script and the phonetic system", async ({ page, signIn }) => {
  await signIn({ script: "traditional", phonetic: "zhuyin" });
  await searchDictionary(page, "XIE xie");
  await expect(getButton(page, /^謝謝:/)).toContainText("ㄒㄧㄝˋ ˙ㄒㄧㄝ");
});

test("a word's card shows the parts of its character", async ({ page, signIn }) => {
  await signIn();
  await searchDictionary(page, "hao3");
  await getButton(page, /^好:/).first().click();
  await expect(page.getByRole("dialog").getByText(/女.*\+ 子/)).toBeVisible();
});

test("a related word opens its own card", async ({ page, signIn }) => {
  await signIn();
  await searchDictionary(page, "tren");
  await getButton(page, /^火车:/).click();
  await page.getByRole("dialog").getByRole("button", { name: /^车:/ }).click();
  await expect(page.getByRole("dialog").getByRole("button", { name: /^开车:/ })).toBeVisible();
});

test("a search without results says what to try", async ({ page, signIn }) => {
  await signIn();
  await searchDictionary(page, "zzzz");
  await expect(page.getByText("No encontramos esa palabra")).toBeVisible();
});
