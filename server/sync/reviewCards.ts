import type { Fact } from "@tonada/core/contract/fact";
import type { ReviewCard } from "@tonada/core/contract/sync";
import {
  createCard,
  createCardDueAt,
  replayCard,
  type ZonedInstant,
} from "@tonada/core/rules/scheduler";
import { min } from "date-fns/min";
import { and, eq, getTableColumns, gt } from "drizzle-orm";
import type { Queryable } from "../database/database";
import { buildUpsertSet, equalsAny, splitIntoBatches } from "../database/queries";
import { getSyncedColumns, type LearnerUpdate } from "./LearnerUpdate";
import { facts, reviewCards, type ReviewCardRow } from "./tables";
import { addXpEvent, removeXpEvent, type XpReason } from "./xpEvents";

/** With `since`, only the cards changed after that revision. */
export async function listReviewCards(
  database: Queryable,
  userId: string,
  since = 0,
): Promise<ReviewCard[]> {
  const rows = await database
    .select()
    .from(reviewCards)
    .where(and(eq(reviewCards.userId, userId), gt(reviewCards.revision, since)));
  return rows.map((row) => ({
    wordId: row.wordId,
    ease: row.ease,
    intervalDays: row.intervalDays,
    dueAt: row.dueAt.toISOString(),
    reps: row.reps,
    lapses: row.lapses,
    lastRatingId: row.lastRatingId,
  }));
}

function keepEarliestTime(times: Map<string, Date>, wordId: string, time: Date): void {
  times.set(wordId, min([time, times.get(wordId) ?? time]));
}

/** Adding a word again keeps its history. */
export function addReviewCard(update: LearnerUpdate, wordId: string, added: ZonedInstant): void {
  keepEarliestTime(update.addedWords, wordId, new Date(createCard(wordId, added).dueAt));
}

/** A late fact can change which ratings found the card due, so the XP of each one is recalculated. */
function replayWordFacts(
  update: LearnerUpdate,
  newCard: ReviewCard,
  wordFacts: Fact[],
): ReviewCard {
  const undoneIds = new Set(
    wordFacts.flatMap((fact) => (fact.type === "ratingUndone" ? fact.ratingId : [])),
  );
  const ratings = wordFacts.filter((fact) => fact.type === "cardRated");
  const { card, appliedRatings } = replayCard(
    newCard,
    ratings.filter(({ id }) => !undoneIds.has(id)),
  );
  for (const rating of ratings) {
    const reason: XpReason = { source: "review", key: rating.id };
    if (appliedRatings.includes(rating)) addXpEvent(update, reason, rating);
    else removeXpEvent(update, reason);
  }
  return card;
}

/** A rated word that has no card yet is replayed when the fact that adds it arrives. */
async function replayCards(update: LearnerUpdate, wordIds: string[]): Promise<ReviewCardRow[]> {
  const { transaction, user } = update;
  const storedCards = await transaction
    .select()
    .from(reviewCards)
    .where(and(eq(reviewCards.userId, user.id), equalsAny(reviewCards.wordId, wordIds)));
  const factRows = await transaction
    .select()
    .from(facts)
    .where(and(eq(facts.userId, user.id), equalsAny(facts.wordId, wordIds)));

  const firstDueTimes = new Map(update.addedWords);
  for (const card of storedCards) keepEarliestTime(firstDueTimes, card.wordId, card.firstDueAt);
  update.summary.totals.cardCount += firstDueTimes.size - storedCards.length;
  return [...firstDueTimes].map(([wordId, firstDueAt]) => {
    const wordFacts = factRows.filter((row) => row.wordId === wordId).map((row) => row.fact);
    const card = replayWordFacts(
      update,
      createCardDueAt(wordId, firstDueAt.toISOString()),
      wordFacts,
    );
    return { ...card, ...getSyncedColumns(update), firstDueAt, dueAt: new Date(card.dueAt) };
  });
}

export async function saveReviewCards(update: LearnerUpdate): Promise<void> {
  const wordIds = [...update.addedWords.keys(), ...update.ratedWordIds];
  if (wordIds.length === 0) return;
  for (const batch of splitIntoBatches(await replayCards(update, wordIds))) {
    await update.transaction
      .insert(reviewCards)
      .values(batch)
      .onConflictDoUpdate({
        target: [reviewCards.userId, reviewCards.wordId],
        set: buildUpsertSet(getTableColumns(reviewCards)),
      });
  }
}
