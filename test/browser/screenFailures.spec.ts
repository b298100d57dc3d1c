import { expect, test } from "./fixtures";
import { getButton, openTab } from "./support/study";

const CHUNK_URL_PATTERN = /secondaryScreens.*\.js/;

test.beforeEach(({ signIn }) => signIn());

test("a screen that crashes says so, and a retry recovers", async ({ page }) => {
  await page.route("/levels", (route) => route.fulfill({ json: { levels: [null] } }));
  await page.goto("/course");
  await expect(page.getByText("Esta pantalla dejó de funcionar")).toBeVisible();

  await getButton(page, "Reintentar").click();
  await expect(page.getByRole("heading", { name: "Hola, Ana" })).toBeVisible();
});

test("a failed download of the screens can be retried", async ({ page }) => {
  await page.route(CHUNK_URL_PATTERN, (route) => route.abort());
  await page.goto("/profile");
  await expect(page.getByText("No se pudo cargar")).toBeVisible();

  await page.unrouteAll();
  await getButton(page, "Reintentar").click();
  await expect(page.getByText("Plan gratuito")).toBeVisible();
});

test("after Home has loaded, other screens open offline", async ({ page, context }) => {
  const responsePromise = page.waitForResponse(CHUNK_URL_PATTERN);
  await page.goto("/");
  await (await responsePromise).finished();
  await context.setOffline(true);
  await openTab(page, "Perfil");
  await expect(page.getByText("Plan gratuito")).toBeVisible();
});
