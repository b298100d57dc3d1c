import type { Locator, Page } from "@playwright/test";
import type { FactDraft } from "@tonada/core/contract/fact";
import type { LearnerState } from "@tonada/core/contract/sync";
import type { Word } from "@tonada/core/contract/word";
import { subDays } from "date-fns/subDays";
import { buildFact } from "../../support/facts";
import type { BrowserLearner } from "./learners";

/** A fact, and how many days ago it happened. */
export type PastFact = [draft: FactDraft, daysAgo: number];

/** Syncs through the API, as the learner's other phone would, and returns the server's state. */
export async function syncFromOtherDevice(
  page: Page,
  { headers }: BrowserLearner,
  pastFacts: PastFact[] = [],
): Promise<LearnerState> {
  const items = pastFacts.map(([draft, daysAgo]) =>
    buildFact(draft, subDays(new Date(), daysAgo).toISOString()),
  );
  const response = await page.request.post("/sync", {
    headers,
    data: { items },
    failOnStatusCode: true,
  });
  return (await response.json()).state;
}

/** Adds the first `wordCount` words of HSK 1 to the learner's review, `daysAgo` days ago. */
export async function addReviewWords(
  page: Page,
  learner: BrowserLearner,
  wordCount: number,
  daysAgo = 2,
): Promise<Word[]> {
  const response = await page.request.get("/words?levelId=1", { headers: learner.headers });
  const words: Word[] = (await response.json()).words.slice(0, wordCount);
  await syncFromOtherDevice(
    page,
    learner,
    words.map(({ id }) => [{ type: "wordAdded", wordId: id }, daysAgo]),
  );
  return words;
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole("tab", { name }).click();
}

export async function rateCard(page: Page, ratingName: string): Promise<void> {
  await getButton(page, "Mostrar la respuesta").click();
  await page.getByRole("button", { name: `${ratingName}:` }).click();
}
