import type { Character, Point } from "@tonada/core/contract/character";
import { LIGHT_COLORS } from "../../constants/colors";
import { expect, test } from "./fixtures";
import { drawStroke } from "./support/handwriting";
import { matchHandwritingStep, openLessonStep } from "./support/lessonSteps";

test.use({ viewport: { width: 360, height: 640 } });

test.describe("writing 人", () => {
  let character: Character;
  let medians: Point[][];

  test.beforeEach(async ({ page, request, signIn }) => {
    const learner = await signIn();
    character = await (await request.get("/characters/人", { headers: learner.headers })).json();
    medians = character.strokes.map((stroke) => stroke.medianPoints);
    await openLessonStep(page, learner, matchHandwritingStep("人"));
  });

  test("the second stroke drawn first is red, and the hint shows the first", async ({ page }) => {
    const [firstStroke, secondStroke] = character.strokes;
    await drawStroke(page, secondStroke.medianPoints);

    await expect(page.getByTestId("refused-stroke")).toHaveAttribute("stroke", LIGHT_COLORS.danger);
    await expect(page.getByTestId("expected-stroke")).toHaveAttribute("d", firstStroke.path);
    await expect(page.getByText("Ahora toca el trazo 1")).toBeVisible();
  });

  test("a right stroke turns green when the finger lifts", async ({ page }) => {
    await drawStroke(page, medians[0]);
    await expect(page.getByTestId("accepted-stroke")).toHaveAttribute("fill", LIGHT_COLORS.success);
  });

  test("three taps show the stroke and go on", async ({ page }) => {
    for (let tapCount = 0; tapCount < 3; tapCount++) await drawStroke(page, [[500, 500]]);
    await expect(page.getByTestId("skipped-stroke")).toBeVisible();
    await expect(page.getByText("Sigue con el trazo 2 de 2")).toBeVisible();
  });

  test("the score is the share of first-try strokes", async ({ page }) => {
    for (const stroke of [medians[1], ...medians]) await drawStroke(page, stroke);
    await expect(page.getByTestId("score")).toHaveText("50");
  });

  test("the last stage shows the character nowhere", async ({ page }) => {
    for (const name of ["Repetir con pistas", "Repetir de memoria"]) {
      for (const stroke of medians) await drawStroke(page, stroke);
      await page.getByRole("button", { name }).click();
    }
    await expect(page.getByText("Escríbelo sin modelo")).toBeVisible();
    await expect(page.getByTestId("model-stroke")).toHaveCount(0);
    await expect(page.getByText("人").filter({ visible: true })).toHaveCount(0);
  });

  test("a finger drawing upwards does not scroll the page", async ({ page, context }) => {
    await page.setViewportSize({ width: 360, height: 480 });
    const grid = page.getByRole("img", { name: "Cuadrícula para escribir" });
    const boxBefore = await grid.boundingBox();
    const session = await context.newCDPSession(page);
    await session.send("Input.synthesizeScrollGesture", {
      x: 180,
      y: boxBefore.y + 180,
      yDistance: -150,
      gestureSourceType: "touch",
    });

    await expect(page.getByTestId("refused-stroke")).toBeAttached();
    expect((await grid.boundingBox()).y).toBe(boxBefore.y);
  });
});

test("the script switch changes the character to write", async ({ page, signIn }) => {
  await openLessonStep(page, await signIn(), matchHandwritingStep("见"));
  await expect(page.getByTestId("model-stroke")).toHaveCount(4);
  await page.getByRole("button", { name: "Cambiar a caracteres tradicionales" }).click();
  await expect(page.getByTestId("model-stroke")).toHaveCount(7);
});
