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
