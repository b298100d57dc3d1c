import type { Page } from "@playwright/test";
import type { LessonBundle, LessonSummary } from "@tonada/core/contract/lesson";
import type { Step } from "@tonada/core/contract/step";
import type { BrowserLearner } from "./learners";

/**
 * Opens the level's first step that satisfies `isMatch`. The lessons and steps before it are removed
 * from the server's replies, so that the test need not complete them.
 */
export async function openLessonStep(
  page: Page,
  { headers }: BrowserLearner,
  isMatch: (step: Step) => boolean,
  levelId = 1,
): Promise<void> {
  const listUrl = `/lessons?levelId=${levelId}`;
  const listResponse = await page.request.get(listUrl, { headers });
  const { lessons }: { lessons: LessonSummary[] } = await listResponse.json();

  for (const [lessonIndex, { id }] of lessons.entries()) {
    const lessonUrl = `/lessons/${id}`;
    const bundle: LessonBundle = await (await page.request.get(lessonUrl, { headers })).json();
    const stepIndex = bundle.lesson.steps.findIndex(isMatch);
    if (stepIndex < 0) continue;

    bundle.lesson.steps = bundle.lesson.steps.slice(stepIndex);
    const list = { lessons: lessons.slice(lessonIndex) };
    await page.route(listUrl, (route) => route.fulfill({ json: list }));
    await page.route(lessonUrl, (route) => route.fulfill({ json: bundle }));
    await page.goto(`/lesson/${id}`);
    return;
  }
  throw new Error(`No step of level ${levelId} satisfies isMatch`);
}

export function matchPronunciationStep(word: string): (step: Step) => boolean {
  return (step) => step.kind === "pronunciation" && step.tokens[0]?.simplified === word;
}

export function matchHandwritingStep(hanzi: string): (step: Step) => boolean {
  return (step) =>
    step.kind === "handwriting" && step.word.simplified[step.characterIndex] === hanzi;
}
