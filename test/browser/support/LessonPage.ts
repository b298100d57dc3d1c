import type { Locator, Page } from "@playwright/test";
import type { Character } from "@tonada/core/contract/character";
import type { Answer, GameItem } from "@tonada/core/contract/game";
import type { LessonBundle } from "@tonada/core/contract/lesson";
import { listAcceptedAnswers } from "@tonada/core/rules/answers";
import { createLessonRun, listRunTasks, type RunTask } from "@tonada/core/rules/lessonRun";
import { drawStroke } from "./handwriting";

type Headers = Record<string, string>;

/** Plays a lesson of the real course as a learner would, in the simplified script. */
export class LessonPage {
  readonly tasks: RunTask[];
  /** The task on screen. The `complete…` methods keep it synchronized with the app. */
  taskIndex = 0;

  private constructor(
    private readonly page: Page,
    readonly bundle: LessonBundle,
    readonly characters: Map<string, Character>,
  ) {
    const { lesson, games } = bundle;
    this.tasks = listRunTasks({ steps: lesson.steps, games }, createLessonRun("", lesson.version));
  }

  /** Reads the lesson's answers and strokes from the API. Does not touch the page. */
  static async load(page: Page, headers: Headers, { levelId = 1, order = 1 } = {}) {
    const readJson = async (path: string) =>
      (await page.request.get(path, { headers, failOnStatusCode: true })).json();
    const { lessons } = await readJson(`/lessons?levelId=${levelId}`);
    const bundle: LessonBundle = await readJson(`/lessons/${lessons[order - 1].id}`);
    const characters = new Map<string, Character>();
    for (const step of bundle.lesson.steps) {
      if (step.kind !== "handwriting") continue;
      characters.set(
        step.id,
        await readJson(`/characters/${[...step.word.simplified][step.characterIndex]}`),
      );
    }
    return new LessonPage(page, bundle, characters);
  }

  getButton(name: string): Locator {
    return this.page.getByRole("button", { name, exact: true });
  }

  async openLesson() {
    await this.page.goto(`/lesson/${this.bundle.lesson.id}`);
  }

  /** Leaves the verdict on screen. */
  async answerItem(item: GameItem, answer: Answer = listAcceptedAnswers(item)[0]!) {
    const prefix = item.kind === "choice" ? "option" : "tile";
    for (const index of answer) await this.page.getByTestId(`${prefix}-${index}`).click();
    if (item.kind === "order") await this.getButton("Comprobar").click();
  }

  async goToNextTask(buttonName = "Continuar") {
    const button = await this.getButton(buttonName).elementHandle();
    await button.click();
    await button.waitForElementState("hidden");
    this.taskIndex += 1;
  }

  /** Does the current task without a mistake, but skips speech. */
  async completeTask() {
    const task = this.tasks[this.taskIndex]!;
    if (task.kind === "pronunciation") return this.goToNextTask("Omitir");
    if (task.kind === "item") await this.answerItem(task.item);
    if (task.kind === "handwriting") {
      for (const stroke of this.characters.get(task.id)!.strokes)
        await drawStroke(this.page, stroke.medianPoints);
    }
    if (task.kind === "compose") await this.getButton("Ver una respuesta modelo").click();
    return this.goToNextTask();
  }

  /** Stops at the next task of `kind`, and returns it. */
  async completeTasksUntil<Kind extends RunTask["kind"]>(kind: Kind) {
    while (this.tasks[this.taskIndex]!.kind !== kind) await this.completeTask();
    return this.tasks[this.taskIndex] as Extract<RunTask, { kind: Kind }>;
  }

  async completeRemainingTasks() {
    while (this.taskIndex < this.tasks.length) await this.completeTask();
  }
}
