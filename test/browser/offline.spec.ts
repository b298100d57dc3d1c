import type { Page } from "@playwright/test";
import { expect, test } from "./fixtures";
import { storeTokens, type BrowserLearner } from "./support/learners";
import { LessonPage } from "./support/LessonPage";
import { addReviewWords, getButton, openTab, rateCard, syncFromOtherDevice } from "./support/study";

/** Like a phone without signal: the app itself still starts, but the API does not answer. */
async function disconnectApi(page: Page): Promise<void> {
  await page.route("**", (route) =>
    route.request().resourceType() === "xhr" ? route.abort() : route.continue(),
  );
}

/** Leaves one rating, worth 2 XP, in the queue, and /sync unreachable. */
async function queueOneRating(page: Page, learner: BrowserLearner): Promise<void> {
  await addReviewWords(page, learner, 1);
  await page.goto("/");
  await getButton(page, "Repasar").click();
  await page.route("/sync", (route) => route.abort());
  await rateCard(page, "Bien");
  await getButton(page, "Terminar").click();
  await expect(page.getByText("1 avance por sincronizar")).toBeVisible();
}

async function expectServerXp(page: Page, learner: BrowserLearner, xp: number): Promise<void> {
  await expect.poll(() => syncFromOtherDevice(page, learner)).toMatchObject({ xp });
}

test("acceptance 10: a downloaded lesson is played offline, and its XP syncs later", async ({
  page,
  context,
  signIn,
}) => {
  test.slow();
  const learner = await signIn();
  const lesson = await LessonPage.load(page, learner.headers);
  const xp = 20 + 10 * lesson.tasks.filter(({ kind }) => kind === "item").length;
  await page.goto("/course");
  await getButton(page, "Descargar lecciones").click();
  await getButton(page, "Descargar: Toda la unidad 1").click();
  await expect(getButton(page, "Quitar la descarga: Toda la unidad 1")).toBeVisible({
    timeout: 60_000,
  });
  await getButton(page, "Volver").click();

  await context.setOffline(true);
  await getButton(page, /^Lección 1\b/).click();
  await lesson.completeRemainingTasks();
  await getButton(page, "Siguiente lección").click();
  await expect(page.getByRole("progressbar", { name: "Progreso de la lección" })).toBeVisible();
  await getButton(page, "Cerrar").click();
  await openTab(page, "Inicio");
  await expect(page.getByRole("group", { name: `XP: ${xp}` })).toBeVisible();
  await expect(page.getByText("avances por sincronizar")).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByText("avances por sincronizar")).toBeHidden();
  await expectServerXp(page, learner, xp);
});

test("the app starts without the API, and due cards are on the device", async ({
  page,
  signIn,
}) => {
  const [word] = await addReviewWords(page, await signIn(), 1);
  await page.goto("/downloads");
  await expect(page.getByText("0,1 MB")).toBeVisible();

  await disconnectApi(page);
  await page.goto("/");
  await expect(page.getByRole("heading", { name: "Hola, Ana" })).toBeVisible();
  await getButton(page, "Repasar").click();
  await getButton(page, "Mostrar la respuesta").click();
  await expect(page.getByText(word.spanishMeanings.join("; "), { exact: true })).toBeVisible();
});

test("a failed download can be retried", async ({ page, signIn }) => {
  await signIn();
  await page.route("/characters/*", (route) => route.abort());
  await page.goto("/downloads?levelId=1&unitNumber=1");
  await getButton(page, /^Descargar: 1\./).click();
  await expect(getButton(page, /^Reintentar la descarga: 1\./)).toBeVisible();

  await page.unrouteAll();
  await getButton(page, /^Reintentar la descarga: 1\./).click();
  await expect(page.getByText("Lista sin conexión")).toBeVisible();
});

test("queued study syncs after the access token stops working", async ({ page, signIn }) => {
  const learner = await signIn();
  await queueOneRating(page, learner);
  await storeTokens(page, { ...learner.tokens, accessToken: "expired" });
  await page.unrouteAll();
  await page.goto("/");
  await expectServerXp(page, learner, 2);
});

test("queued study waits for its owner while another person uses the device", async ({
  page,
  signIn,
  createLearner,
}) => {
  const owner = await signIn();
  await queueOneRating(page, owner);
  // The revocation is lost too, so that the owner can come back with the same tokens.
  await page.route("/auth/sign-out", (route) => route.abort());
  await openTab(page, "Perfil");
  await getButton(page, "Cerrar sesión").click();
  await expect(page).toHaveURL("/welcome");

  const otherLearner = await createLearner({ displayName: "Luis" });
  await addReviewWords(page, otherLearner, 1);
  await storeTokens(page, otherLearner.tokens);
  await page.unrouteAll();
  await page.goto("/");
  await expect(page.getByRole("group", { name: "XP: 0" })).toBeVisible();
  await expectServerXp(page, otherLearner, 0);

  await storeTokens(page, owner.tokens);
  await page.goto("/");
  await expectServerXp(page, owner, 2);
});
