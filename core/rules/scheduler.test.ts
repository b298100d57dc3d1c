import fc from "fast-check";
import { describe, expect, it } from "vitest";
import type { Rating } from "../contract/fact";
import {
  calculateNextInterval,
  createCard,
  rateCard,
  replayCard,
  type RatingEvent,
} from "./scheduler";

const timeZone = "America/Mexico_City";
const newCard = createCard("word", { at: "2026-03-01T21:00:00-06:00", timeZone });

function buildRating(rating: Rating, at = "2026-03-02T08:00:00-06:00"): RatingEvent {
  return { id: `${rating} ${at}`, rating, at, timeZone };
}

const cardArbitrary = fc
  .record({
    intervalDays: fc.integer({ min: 1, max: 3650 }),
    ease: fc.integer({ min: 130, max: 400 }).map((hundredths) => hundredths / 100),
  })
  .map((schedule) => ({ ...newCard, ...schedule }));

describe("createCard", () => {
  it("makes a word learned at 21:00 due from the next local midnight", () => {
    expect(newCard.dueAt).toBe("2026-03-02T06:00:00.000Z");
  });
});

describe("rateCard", () => {
  it.each<[number, number, Rating, number, number]>([
    [4, 2.5, "again", 1, 2.3],
    [4, 2.5, "hard", 5, 2.35],
    [4, 2.5, "good", 10, 2.5],
    [4, 2.5, "easy", 13, 2.65],
    [25, 2.2, "good", 55, 2.2],
    [1, 1.4, "again", 1, 1.3],
  ])(
    "takes interval %i at ease %d, rated %s, to %i at %d",
    (intervalDays, ease, rating, expectedInterval, expectedEase) => {
      expect(rateCard({ ...newCard, intervalDays, ease }, buildRating(rating))).toMatchObject({
        intervalDays: expectedInterval,
        ease: expectedEase,
      });
    },
  );

  it("counts the interval from the local date of the rating", () => {
    const card = rateCard({ ...newCard, intervalDays: 4 }, buildRating("good"));
    expect(card?.dueAt).toBe("2026-03-12T06:00:00.000Z");
  });

  it("ignores a rating of a card that is not due", () => {
    expect(rateCard(newCard, buildRating("good", "2026-03-01T23:59:00-06:00"))).toBeNull();
  });
});

describe("calculateNextInterval", () => {
  it("orders Hard, Good and Easy for any card", () => {
    fc.assert(
      fc.property(cardArbitrary, (card) => {
        const goodInterval = calculateNextInterval(card, "good");
        expect(calculateNextInterval(card, "hard")).toBeLessThanOrEqual(goodInterval);
        expect(calculateNextInterval(card, "easy")).toBeGreaterThanOrEqual(goodInterval);
      }),
      { seed: 1 },
    );
  });

  it("grows on Good at the lowest ease", () => {
    expect(calculateNextInterval({ ...newCard, ease: 1.3 }, "good")).toBe(2);
  });
});

describe("replayCard", () => {
  it("applies only the earlier of two devices' ratings on one day", () => {
    const earlier = buildRating("good");
    const later = buildRating("good", "2026-03-02T20:00:00-06:00");
    expect(replayCard({ ...newCard, intervalDays: 4 }, [later, earlier])).toMatchObject({
      card: { intervalDays: 10 },
      appliedRatings: [earlier],
    });
  });
});
