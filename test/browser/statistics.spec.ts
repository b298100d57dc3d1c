import { expect, test } from "./fixtures";
import { addReviewWords, getButton, syncFromOtherDevice } from "./support/study";

test("the plots show the learner's study offline, at their first opening", async ({
  page,
  context,
  signIn,
}) => {
  const learner = await signIn();
  const [word] = await addReviewWords(page, learner, 6);
  await syncFromOtherDevice(page, learner, [
    [{ type: "cardRated", wordId: word.id, rating: "good" }, 0],
  ]);
  // "networkidle" can occur before Home has requested the words.
  const wordsResponse = page.waitForResponse("**/me/words");
  await page.goto("/");
  await (await wordsResponse).finished();
  await getButton(page, "Estadísticas").waitFor();
  await page.waitForLoadState("networkidle");
  await context.setOffline(true);

  await getButton(page, "Estadísticas").click();
  await expect(page.getByRole("img", { name: "Nuevas: 5" })).toBeVisible();
  await expect(page.getByText("6 de 300 · 2%")).toBeVisible();
  await expect(page.getByText("Estudiaste 1 día")).toBeVisible();
  await expect(page.getByRole("img", { name: /^\d+ \w+: 6$/ })).toBeVisible();
});
