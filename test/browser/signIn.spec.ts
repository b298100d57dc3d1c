import logins from "../../dev/logins.json";
import { expect, test } from "./fixtures";
import { createEmail } from "./support/learners";
import { enterCode, pressButton, requestCode } from "./support/welcomeForms";

test.beforeEach(({ page }) => page.goto("/"));

test("a test login signs in with its password and lands on Home", async ({ page }) => {
  await pressButton(page, "Entrar con contraseña");
  await page.getByLabel("Correo").fill(logins.free.email);
  await page.getByLabel("Contraseña").fill(logins.free.password);
  await pressButton(page, "Entrar");

  await expect(page.getByRole("heading", { name: /^Hola,/ })).toBeVisible();
});

test("an invalid address is explained beside its field", async ({ page }) => {
  await requestCode(page, "ana@");

  await expect(page.getByRole("alert")).toContainText("Escribe un correo válido");
});

test("a wrong code is refused", async ({ page, mailbox }) => {
  const email = createEmail();
  await requestCode(page, email);
  const code = await mailbox.readSignInCode(email);
  await enterCode(page, code === "000000" ? "111111" : "000000");

  await expect(page.getByRole("alert")).toContainText("código");
});

test("signing in offline says that it needs a connection", async ({ page, context }) => {
  await page.waitForLoadState("networkidle");
  await context.setOffline(true);
  await requestCode(page, createEmail());

  await expect(page.getByRole("alert")).toContainText("necesitas conexión");
});
