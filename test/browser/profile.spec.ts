import { json } from "node:stream/consumers";
import { expect, test } from "./fixtures";
import { getButton } from "./support/study";

test("Profile shows a changed name and country", async ({ page, signIn }) => {
  await signIn();
  await page.goto("/profile");
  await getButton(page, "Editar nombre y país").click();
  await page.getByRole("textbox", { name: "Nombre" }).fill("<b>Íñigo</b>");
  await page.getByRole("radio", { name: "Perú" }).click();
  await getButton(page, "Guardar").click();
  await expect(page.getByText("<b>Íñigo</b>")).toBeVisible();
  await expect(page.getByText("Perú")).toBeVisible();
});

test("a password set in Settings signs in", async ({ page, signIn }) => {
  const { email } = await signIn();
  const password = "mango y lichi";
  await page.goto("/settings");
  await getButton(page, "Contraseña").click();
  await page.getByLabel("Contraseña nueva").fill(password);
  await getButton(page, "Guardar").click();
  await expect(page.getByText("Cámbiala con un código por correo")).toBeVisible();
  await expect(await page.request.post("/auth/session", { data: { email, password } })).toBeOK();
});

test("the space bar toggles a switch", async ({ page, signIn }) => {
  await signIn();
  await page.goto("/settings");
  const translationSwitch = page.getByRole("switch", { name: "Traducción" });
  await translationSwitch.press("Space");
  await expect(translationSwitch).not.toBeChecked();
});

test("Settings says that reminders are for the phone app", async ({ page, signIn }) => {
  await signIn();
  await page.goto("/settings");
  await expect(page.getByText("Los recordatorios son para la app del teléfono")).toBeVisible();
});

test("the data export downloads as a file", async ({ page, signIn }) => {
  const { email } = await signIn();
  await page.goto("/settings");
  const download = page.waitForEvent("download");
  await getButton(page, "Exportar mis datos").click();
  expect(await json(await (await download).createReadStream())).toMatchObject({ user: { email } });
});

test("deleting the account needs a confirmation and ends the session", async ({ page, signIn }) => {
  const { headers } = await signIn();
  await page.goto("/settings");
  await getButton(page, "Eliminar cuenta").click();
  await expect(getButton(page, "Eliminar mi cuenta")).toBeDisabled();
  await page.getByRole("switch", { name: "Entiendo que lo perderé todo" }).click();
  await getButton(page, "Eliminar mi cuenta").click();
  await expect(page).toHaveURL("/welcome");
  expect((await page.request.get("/me", { headers })).status()).toBe(401);
});
