import { expect, test } from "./fixtures";
import { createEmail } from "./support/learners";

test("a code sent over SMTP creates an account", async ({ page, mailbox, database }) => {
  const email = createEmail();
  await page.goto("/");
  await page.getByRole("textbox", { name: "Correo" }).fill(email);
  await page.getByRole("button", { name: "Enviarme un código" }).click();
  await page.getByRole("textbox", { name: "Código" }).fill(await mailbox.readSignInCode(email));
  await page.keyboard.press("Enter");

  await expect(page).toHaveURL("/onboarding");
  const { rows } = await database.query("select role from users where email = $1", [email]);
  expect(rows).toEqual([{ role: "learner" }]);
});

test("a screen's URL opens that screen, within the content security policy", async ({
  page,
  signIn,
}) => {
  await signIn({ displayName: "Carmen" });
  const violations: string[] = [];
  page.on("console", (message) => {
    if (message.text().includes("Content Security Policy")) violations.push(message.text());
  });

  await page.goto("/profile");
  await expect(page.getByText("Carmen").first()).toBeVisible();
  await expect(page).toHaveURL("/profile");
  expect(violations).toEqual([]);
});
