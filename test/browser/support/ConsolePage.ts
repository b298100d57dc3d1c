import { expect, type Locator, type Page } from "@playwright/test";

export const DESKTOP_VIEWPORT = { width: 1440, height: 900 };

export interface NewWord {
  simplified: string;
  meaning: string;
  explanation: string;
}

/** Uses the console as an editor would. Every confirmation dialog is accepted. */
export class ConsolePage {
  constructor(private readonly page: Page) {
    page.on("dialog", (dialog) => dialog.accept());
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole("button", { name, exact: true });
  }

  getField(name: string, groupName?: string): Locator {
    const scope = groupName ? this.getGroup(groupName) : this.page;
    return scope.getByRole("textbox", { name, exact: true });
  }

  getGroup(name: string): Locator {
    return this.page.getByRole("group", { name, exact: true });
  }

  async openFirstLesson(levelId: number) {
    await this.page.goto("/admin/lessons");
    await this.selectLevel(levelId);
    await this.getButton(/^Lección 1 ·/).click();
  }

  async selectLevel(levelId: number) {
    await this.page.getByRole("radio", { name: `HSK ${levelId}` }).click();
  }

  async selectStep(name: string) {
    await this.page.getByRole("tab", { name }).first().click();
  }

  async publishDocument() {
    await this.getButton("Publicar").click();
    await expect(this.getGroup("Historial").getByText("publicó")).toBeVisible();
  }

  /** Leaves the published word's page open. Its pinyin and traditional form are the proposed ones. */
  async createWord({ simplified, meaning, explanation }: NewWord) {
    await this.getButton("Palabras").click();
    await this.getButton("Nueva palabra").click();
    await this.getField("Simplificado").fill(simplified);
    await expect(this.getField("Pinyin")).not.toBeEmpty();
    await this.getField("Significados").fill(meaning);
    await this.getField("Explicación").fill(explanation);
    await this.publishDocument();
  }

  /** Leaves the draft open. It is the last lesson of the level's first unit. */
  async createLesson(title: string, levelId: number, word: NewWord) {
    await this.getButton("Lecciones").click();
    await this.getButton("Nueva lección").click();
    await this.getField("Título de la lección").fill(title);
    await this.selectLevel(levelId);
    await this.getField("Palabras que enseña").fill(word.simplified);
    await this.getButton(new RegExp(word.meaning)).click();
    await this.getButton("Crear la lección").click();
  }

  /** Makes the open lesson the first of its level, which a learner can play without any progress. */
  async moveLessonToStart(headers: Record<string, string>) {
    const path = `/editor/lessons/${this.page.url().split("/").at(-1)}/position`;
    await this.page.request.put(path, {
      headers,
      data: { unitNumber: 1, index: 0 },
      failOnStatusCode: true,
    });
  }

  /** Adds the sentences to the first word step, which must have none, and makes games from them. */
  async writeExamples(sentences: [chinese: string, spanish: string][]) {
    await this.selectStep("Palabra");
    for (const [index, [chinese, spanish]] of sentences.entries()) {
      await this.getButton("Añadir frase").click();
      await this.getField("Chino", `Frase ${index + 1}`).fill(chinese);
      await this.getField("Traducción", `Frase ${index + 1}`).fill(spanish);
    }
    await this.getButton("Regenerar los juegos").click();
    await expect(this.page.getByText("Ejercicios generados")).toBeVisible();
  }
}
