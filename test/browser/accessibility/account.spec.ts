import { test } from "../fixtures";
import { expectAccessible, expectAccessibleScreens } from "../support/accessibility";
import { createEmail } from "../support/learners";
import { enterCode, pressButton, requestCode } from "../support/welcomeForms";

test("Welcome and Onboarding are accessible", async ({ page, mailbox }) => {
  const email = createEmail();
  await page.goto("/");
  await expectAccessible(page, "Aprende chino con Tonada");
  await requestCode(page, email);
  await expectAccessible(page, "Revisa tu correo");
  await enterCode(page, await mailbox.readSignInCode(email));
  await expectAccessible(page, "¿Cómo te llamas?");

  await page.getByLabel("Nombre").fill("Ana");
  for (const title of ["¿Por dónde empiezas?", "¿Cómo quieres ver", "¿A qué hora estudias?"]) {
    await pressButton(page, "Continuar");
    await expectAccessible(page, title);
  }
});

test("the placement test is accessible", async ({ page, signIn, database }) => {
  await database.query("update users set display_name = null where id = $1", [(await signIn()).id]);
  await page.goto("/");
  await page.getByLabel("Nombre").fill("Ana");
  await pressButton(page, "Continuar");
  await pressButton(page, "Hacer una prueba de 3 minutos");
  await expectAccessible(page, "No lo sé");

  while (await page.getByText("No lo sé").isVisible()) await pressButton(page, "No lo sé");
  await expectAccessible(page, "Te proponemos empezar en");
});

test("Profile and its screens are accessible", async ({ page, signIn }) => {
  await signIn({ displayName: "Maximiliano Fernández Quiroga" });
  await expectAccessibleScreens(page, [
    ["/profile", "Plan gratuito"],
    ["/badges", "Insignias"],
    ["/settings", "Exportar mis datos"],
    ["/settings/identity", "Nombre y país"],
    ["/settings/password", "Contraseña nueva"],
    ["/settings/delete-account", "¿Eliminar tu cuenta para siempre?"],
    ["/downloads", "En este dispositivo"],
    ["/downloads?levelId=1&unitNumber=1", "Por lecciones"],
    ["/paywall?levelId=2", "Empezar la prueba gratis"],
    ["/credits", "Créditos"],
  ]);
});

test("the locked and missing screens are accessible", async ({ page, signIn }) => {
  await signIn();
  await expectAccessibleScreens(page, [
    ["/exam/2", "Ver Premium"],
    ["/admin", "Solo para el equipo de la escuela"],
    ["/missing", "Esta página no existe"],
  ]);
});
