import type { Rating } from "@tonada/core/contract/fact";
import { addDaysToDate, getLocalDate } from "@tonada/core/rules/calendar";
import { expect, test } from "./fixtures";
import { addReviewWords, getButton, openTab, rateCard, syncFromOtherDevice } from "./support/study";

test("acceptance 7: Good on a card with interval 4 and ease 2.5 makes it due in 10 days", async ({
  page,
  signIn,
  timezoneId,
}) => {
  const learner = await signIn();
  const [{ id: wordId }] = await addReviewWords(page, learner, 1, 40);
  const history: Rating[] = ["easy", "again", "easy", "again", "easy", "again", "easy"];
  const { cards } = await syncFromOtherDevice(
    page,
    learner,
    history.map((rating, index) => [{ type: "cardRated", wordId, rating }, 35 - 5 * index]),
  );
  expect(cards).toMatchObject([{ intervalDays: 4, ease: 2.5 }]);

  await page.goto("/");
  await getButton(page, "Repasar").click();
  await getButton(page, "Mostrar la respuesta").click();
  await getButton(page, "Bien: 10 días").click();

  const readDueDate = async () =>
    getLocalDate((await syncFromOtherDevice(page, learner)).cards[0].dueAt, timezoneId);
  await expect.poll(readDueDate).toBe(addDaysToDate(getLocalDate(new Date(), timezoneId), 10));
});

test("a rating that has already synced can be undone", async ({ page, signIn }) => {
  const learner = await signIn();
  await addReviewWords(page, learner, 1);
  await page.goto("/review");
  await rateCard(page, "Fácil");
  await expect.poll(() => syncFromOtherDevice(page, learner)).toMatchObject({ xp: 2 });

  await getButton(page, "Deshacer la última respuesta").click();
  await rateCard(page, "Difícil");

  await expect
    .poll(() => syncFromOtherDevice(page, learner))
    .toMatchObject({ xp: 2, cards: [{ intervalDays: 2, reps: 1 }] });
});

test("a card rated Again is shown once more", async ({ page, signIn }) => {
  await addReviewWords(page, await signIn(), 1);
  await page.goto("/review");
  await rateCard(page, "Otra vez");
  await getButton(page, "Mostrar la respuesta").click();
  await getButton(page, "Continuar").click();
  await expect(page.getByRole("group", { name: "XP: +2" })).toBeVisible();
});

test("a backlog comes in short sessions", async ({ page, signIn }) => {
  await addReviewWords(page, await signIn(), 45, 30);
  await page.goto("/");
  await expect(page.getByText("45 tarjetas")).toBeVisible();
  await getButton(page, "Repasar").click();
  await expect(page.getByRole("group", { name: "Nuevas: 20" })).toBeVisible();
});

test("a new badge is celebrated once", async ({ page, signIn }) => {
  await addReviewWords(page, await signIn(), 10);
  await page.goto("/");
  await expect(page.getByRole("heading", { name: "¡Insignia nueva!" })).toBeVisible();

  await page.reload();
  await expect(page.getByText("10 tarjetas")).toBeVisible();
  await expect(page.getByRole("heading", { name: "¡Insignia nueva!" })).toBeHidden();
  await openTab(page, "Perfil");
  await expect(page.getByRole("img", { name: "Primer bocado" })).toBeVisible();
});
