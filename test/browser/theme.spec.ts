import type { Page } from "@playwright/test";
import { expect, test } from "./fixtures";

const LIGHT_SURFACES = ["rgb(250, 250, 250)", "rgb(255, 255, 255)", "rgb(245, 245, 245)"];
const DARK_PAGE = "rgb(11, 22, 34)";
/** Larger than the thumb of a switch, which is light in both themes. */
const MIN_SURFACE_WIDTH = 40;

async function expectDarkScreen(page: Page) {
  const backgrounds = await page
    .locator("div")
    .evaluateAll(
      (elements, minWidth) =>
        elements
          .filter((element) => element.clientWidth > minWidth)
          .map((element) => getComputedStyle(element).backgroundColor),
      MIN_SURFACE_WIDTH,
    );
  expect(backgrounds).toContain(DARK_PAGE);
  expect(backgrounds.filter((color) => LIGHT_SURFACES.includes(color))).toEqual([]);
}

test("choosing the dark theme in Profile darkens every screen", async ({ page, signIn }) => {
  await signIn({ theme: "light" });
  await page.goto("/profile");
  await page.getByRole("radio", { name: "Oscuro" }).click();
  await expectDarkScreen(page);

  await page.getByRole("tab", { name: "Curso" }).click();
  await page.getByText("Unidad 1", { exact: true }).waitFor();
  await expectDarkScreen(page);

  await page.getByRole("tab", { name: "Inicio" }).click();
  await page.getByRole("heading", { name: "Hola, Ana" }).waitFor();
  await expectDarkScreen(page);

  await page.getByRole("button", { name: "Empezar la lección" }).click();
  await page.getByText("Palabra nueva").waitFor();
  await expectDarkScreen(page);

  await page.getByRole("link", { name: "好" }).first().click();
  await page.getByText("Orden de los trazos").waitFor();
  await expectDarkScreen(page);
});

test("every tool on Home follows the dark theme", async ({ page, signIn }) => {
  const toolNames = [
    "Diccionario",
    "Mis errores",
    "Guardadas",
    "Mis caracteres",
    "Mis sonidos",
    "Tabla de sílabas",
    "Plan de examen",
    "Estadísticas",
  ];
  await signIn({ theme: "dark" });
  await page.goto("/");
  for (const name of toolNames) {
    await page.getByRole("button", { name }).click();
    await page.getByRole("heading", { name, exact: true }).waitFor();
    await expectDarkScreen(page);
    await page.getByRole("button", { name: "Volver" }).click();
  }
});
