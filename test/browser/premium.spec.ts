import type { Page } from "@playwright/test";
import { addDays } from "date-fns/addDays";
import { millisecondsInDay } from "date-fns/constants";
import type { BillingOutcome, LocalBilling } from "../../dev/billing/LocalBilling";
import { buildProof } from "../support/proofs";
import { expect, test } from "./fixtures";
import { completeLevel } from "./support/ExamPage";
import type { BrowserLearner } from "./support/learners";
import { LessonPage } from "./support/LessonPage";

declare const localBilling: LocalBilling;

const getButton = (page: Page, name: string | RegExp) => page.getByRole("button", { name });
const getPaywall = (page: Page) => page.getByRole("dialog", { name: "Premium" });
const getLockHeading = (page: Page) => page.getByRole("heading", { name: "Necesitas Premium" });

async function openPaywall(page: Page) {
  await page.goto("/course");
  await getButton(page, /^HSK 1:/).click();
  await getButton(page, /^HSK 2:/).click();
}

async function startTrial(page: Page, outcome: BillingOutcome = "succeed") {
  await page.evaluate((value) => (localBilling.outcome = value), outcome);
  await getButton(page, "Empezar la prueba gratis").click();
}

async function getEntitlementStatus(page: Page, { headers }: BrowserLearner): Promise<string> {
  return (await (await page.request.get("/me", { headers })).json()).entitlement.status;
}

test("HSK 2 opens the paywall for a free learner, and HSK 1 stays available", async ({
  page,
  signIn,
}) => {
  await signIn();
  await openPaywall(page);
  await expect(getPaywall(page)).toContainText("Sigue con HSK 2");

  await getButton(page, "Cerrar").click();
  await getButton(page, /^HSK 1:/).click();
  await expect(getButton(page, /^Lección 1:.*Disponible$/)).toBeEnabled();
});

test("the paywall states the terms of the selected plan", async ({ page, signIn }) => {
  await signIn();
  await openPaywall(page);
  await page.getByRole("radio", { name: /Mensual/ }).click();
  await expect(getPaywall(page)).toContainText(
    /7 días gratis; después, USD\s8\.99 al mes\. Se renueva/,
  );
  await expect(getButton(page, /Términos de uso|Política de privacidad/)).toHaveCount(2);
});

test("a trial unlocks HSK 2 to 5 and returns to the course", async ({ page, signIn }) => {
  const learner = await signIn();
  await openPaywall(page);
  await startTrial(page);

  await expect(page).toHaveURL("/course");
  await expect(getButton(page, /^HSK [2-5]:/)).toHaveCount(4);
  await expect(getButton(page, /Necesita Premium/)).toHaveCount(0);
  expect(await getEntitlementStatus(page, learner)).toBe("trial");
});

test("Home offers the trial for a paid starting level, and Profile then shows the plan", async ({
  page,
  signIn,
}) => {
  await signIn({ startLevel: 3 });
  await page.goto("/");
  await getButton(page, "Probar Premium gratis").click();
  await startTrial(page);
  await expect(page.getByText("Tu avance en HSK 3")).toBeVisible();

  await page.goto("/profile");
  await expect(page.getByRole("heading", { name: "Premium anual" })).toBeVisible();
  await expect(page.getByText(/Prueba gratis hasta el \d+ de/)).toBeVisible();
});

test("a cancelled purchase is quiet", async ({ page, signIn }) => {
  const learner = await signIn();
  await openPaywall(page);
  await startTrial(page, "cancel");

  expect(await getEntitlementStatus(page, learner)).toBe("none");
  await expect(getButton(page, "Empezar la prueba gratis")).toBeEnabled();
  await expect(page.getByRole("alert")).toHaveCount(0);
});

test("a failed purchase is explained", async ({ page, signIn }) => {
  const learner = await signIn();
  await openPaywall(page);
  await startTrial(page, "fail");

  await expect(page.getByRole("alert")).toContainText("La tienda no pudo completar la compra");
  expect(await getEntitlementStatus(page, learner)).toBe("none");
});

test("restoring says when there is no purchase", async ({ page, signIn }) => {
  await signIn();
  await openPaywall(page);
  await getButton(page, "Restaurar compras").click();
  await expect(page.getByRole("alert")).toContainText("No hay ninguna suscripción");
});

test.describe("a purchase that did not reach the server", () => {
  test.beforeEach(async ({ page, signIn }) => {
    await signIn();
    await openPaywall(page);
    await page.route("/purchases", (route) => route.abort(), { times: 1 });
    await startTrial(page);
    await expect(page.getByRole("alert")).toContainText("aún no pudimos activarla");
  });

  test("can be restored", async ({ page }) => {
    await getButton(page, "Restaurar compras").click();
    await expect(page.getByText("¡Ya tienes Premium!")).toBeVisible();
  });

  test("is sent again when the app regains focus", async ({ page }) => {
    await page.evaluate(() =>
      document.dispatchEvent(new Event("visibilitychange", { bubbles: true })),
    );
    await expect(page.getByText("¡Ya tienes Premium!")).toBeVisible();
  });
});

test("a refused lesson leads to the paywall, and opens after the purchase", async ({
  page,
  signIn,
  createLearner,
}) => {
  const subscriber = await createLearner({ isPremium: true });
  const lesson = await LessonPage.load(page, subscriber.headers, { levelId: 2 });
  await signIn();
  await lesson.openLesson();
  await getButton(page, "Ver Premium").click();
  await startTrial(page);
  await expect(lesson.getButton("Continuar")).toBeVisible();
});

test("expiry locks a cached lesson and keeps the progress", async ({ page, signIn, database }) => {
  const { id, headers } = await signIn();
  const purchaseId = crypto.randomUUID();
  await page.request.post("/purchases", {
    headers,
    data: { proof: buildProof(new Date(), { id: purchaseId }) },
  });
  await completeLevel(database, id, 2);
  const lesson = await LessonPage.load(page, headers, { levelId: 2 });
  await lesson.openLesson();
  await expect(lesson.getButton("Continuar")).toBeVisible();

  // From now on, the store reports that the trial was cancelled and has ended.
  const lapsedProof = buildProof(addDays(new Date(), -8), { id: purchaseId, renewal: "cancelled" });
  await database.query(
    "update subscriptions set proof = $1, next_check_at = now() where user_id = $2",
    [lapsedProof, id],
  );
  await page.reload();
  await expect(getLockHeading(page)).toBeVisible();

  await page.goto("/course");
  await getButton(page, /^HSK 1:/).click();
  await expect(getButton(page, /^HSK 2:.*Necesita Premium/)).toContainText(
    /(\d{2,}) de \1 lecciones/,
  );
});

test("offline, Premium holds until it expires", async ({ page, context, signIn }) => {
  const { headers } = await signIn();
  await page.request.post("/purchases", { headers, data: { proof: buildProof(new Date()) } });
  const lesson = await LessonPage.load(page, headers, { levelId: 2 });
  await page.clock.install();
  await lesson.openLesson();
  await expect(lesson.getButton("Continuar")).toBeVisible();

  await context.setOffline(true);
  await page.clock.fastForward(6 * millisecondsInDay);
  await expect(lesson.getButton("Continuar")).toBeVisible();
  await page.clock.fastForward(2 * millisecondsInDay);
  await expect(getLockHeading(page)).toBeVisible();
});
