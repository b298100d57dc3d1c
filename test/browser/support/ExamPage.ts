import { expect, type Locator, type Page } from "@playwright/test";
import type { ExamTask } from "@tonada/core/contract/exam";
import { listAcceptedAnswers } from "@tonada/core/rules/answers";
import type { Pool } from "pg";

/** Sits an exam as a learner would. The answer key comes from the database, as the API has none. */
export class ExamPage {
  private constructor(
    private readonly page: Page,
    readonly sittingId: string,
    readonly tasks: ExamTask[],
  ) {}

  /** Starts from the level's exam screen. */
  static async startSitting(page: Page, database: Pool): Promise<ExamPage> {
    await page.getByRole("button", { name: "Empezar el examen" }).click();
    await page.waitForURL("/exam/sitting/*");
    const sittingId = page.url().split("/").at(-1)!;
    const { rows } = await database.query("select tasks from exam_sittings where id = $1", [
      sittingId,
    ]);
    return new ExamPage(page, sittingId, rows[0].tasks);
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole("button", { name, exact: true });
  }

  /** For a choice or an ordering question, which must be on screen. */
  async answerCorrectly(questionIndex: number) {
    const { item } = this.tasks[questionIndex]!;
    if (item.kind === "handwriting") throw new Error(`Question ${questionIndex} needs strokes`);
    const position = `${questionIndex + 1} de ${this.tasks.length}`;
    await expect(this.page.getByText(position, { exact: true })).toBeVisible();
    const prefix = item.kind === "choice" ? "option" : "tile";
    for (const index of listAcceptedAnswers(item)[0]!) {
      await this.page.getByTestId(`${prefix}-${index}`).click();
    }
  }

  async answerFirstQuestions(count: number) {
    for (let questionIndex = 0; questionIndex < count; questionIndex += 1) {
      await this.answerCorrectly(questionIndex);
      await this.getButton("Siguiente").click();
    }
  }

  async goToQuestion(questionIndex: number) {
    await this.getButton("Ver la hoja de respuestas").click();
    await this.getButton(new RegExp(`^Pregunta ${questionIndex + 1},`)).click();
  }

  async submitExam() {
    await this.getButton("Ver la hoja de respuestas").click();
    await this.getButton("Entregar el examen").click();
  }
}

/** Marks every lesson of the level as done, with a score of 90. */
export async function completeLevel(database: Pool, userId: string, levelId: number) {
  await database.query(
    `insert into lesson_progress (user_id, revision, lesson_id, level_id, status, best_score,
       has_passed_speech, completed_at, last_studied_at)
     select $1, 1, id, level_id, 'done', 90, false, now(), now() from lessons where level_id = $2`,
    [userId, levelId],
  );
}
