import type { Level } from "@tonada/core/contract/level";
import { addDaysToDate, getLocalDate } from "@tonada/core/rules/calendar";
import { expect, test } from "./fixtures";
import { openTool } from "./support/practice";
import { getButton, syncFromOtherDevice } from "./support/study";

function getDateInDays(dayCount: number): string {
  return addDaysToDate(getLocalDate(new Date(), "America/Mexico_City"), dayCount);
}

test("a plan made offline shows its daily goal on Home", async ({ page, context, signIn }) => {
  const { headers } = await signIn();
  const levels: Level[] = (await (await page.request.get("/levels", { headers })).json()).levels;
  const expectedCount = Math.ceil((levels[1].lessonCount + levels[2].lessonCount) / 100);
  await openTool(page, "Plan de examen");
  await page.getByText("Plan para HSK 1").waitFor();
  await context.setOffline(true);

  await page.getByRole("radio", { name: "2" }).click();
  await page.getByLabel("Fecha del examen").fill(getDateInDays(100));
  await getButton(page, "Guardar el plan").click();
  await getButton(page, "Cambiar el plan").waitFor();
  await expect(page.getByText(`Hoy llevas 0 de ${expectedCount}`)).toBeVisible();
});

test("a past date is explained beside its field", async ({ page, signIn }) => {
  await signIn();
  await openTool(page, "Plan de examen");
  await page.getByLabel("Fecha del examen").fill(getDateInDays(-1));
  await expect(page.getByRole("alert")).toHaveText("Elige una fecha posterior a hoy.");
});

test("Home says when the learner is behind", async ({ page, signIn }) => {
  const plan = {
    firstLevelId: 1,
    levelId: 1,
    startDate: getDateInDays(-10),
    examDate: getDateInDays(90),
  };
  await syncFromOtherDevice(page, await signIn(), [[{ type: "examPlanSet", plan }, 10]]);
  await page.goto("/");
  await expect(page.getByText("lecciones de retraso")).toBeVisible();
});
