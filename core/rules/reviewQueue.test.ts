import { describe, expect, it } from "vitest";
import type { ReviewCard } from "../contract/sync";
import {
  advanceReviewQueue,
  createReviewQueue,
  listDueCards,
  REVIEW_SESSION_SIZE,
} from "./reviewQueue";
import { createCard } from "./scheduler";

function buildCard(addedDate: string): ReviewCard {
  return createCard(addedDate, { at: `${addedDate}T12:00:00Z`, timeZone: "UTC" });
}

describe("listDueCards", () => {
  it("lists the due cards, most overdue first", () => {
    const cards = ["2026-03-05", "2026-03-10", "2026-02-01"].map(buildCard);
    const dueCards = listDueCards(cards, new Date("2026-03-10T13:00:00Z"));
    expect(dueCards.map((card) => card.wordId)).toEqual(["2026-02-01", "2026-03-05"]);
  });
});

describe("the review queue", () => {
  const card = buildCard("2026-03-01");

  it("takes one short session from a backlog", () => {
    expect(createReviewQueue(Array(300).fill(card))).toHaveLength(REVIEW_SESSION_SIZE);
  });

  it("repeats a card rated Again", () => {
    expect(advanceReviewQueue(createReviewQueue([card]), "again")).toEqual([
      { card, isRepeat: true },
    ]);
  });

  it("repeats a card only once", () => {
    expect(advanceReviewQueue([{ card, isRepeat: true }], "again")).toEqual([]);
  });
});
