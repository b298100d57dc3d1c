import type { Page } from "@playwright/test";

export const pressButton = (page: Page, name: string) =>
  page.getByRole("button", { name, exact: true }).click();

export async function requestCode(page: Page, email: string) {
  await page.getByLabel("Correo").fill(email);
  await pressButton(page, "Enviarme un código");
}

export async function enterCode(page: Page, code: string) {
  await page.getByLabel("Código", { exact: true }).fill(code);
  await pressButton(page, "Entrar");
}
