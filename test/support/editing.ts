import type { DocumentChange, DocumentEndpoints } from "@tonada/core/contract/editor/document";
import type { WordDraft } from "@tonada/core/contract/editor/word";
import { getLessonId } from "@tonada/core/course/ids";
import { characters, levels, recordings } from "@tonada/server/course/tables";
import { documentRevisions, documents } from "@tonada/server/editor/tables";
import { sql } from "drizzle-orm";
import { afterAll, beforeEach } from "vitest";
import type { ApiClient } from "./apiClient";
import { createLearner } from "./learners";
import { compileSampleCourse } from "./sampleCourse";
import { loadTestCourse } from "./testCourse";
import { startTestServer } from "./testServer";

/** The sample course's first lesson, "En clase". It teaches 老师 and 学生. */
export const FIRST_LESSON_ID = getLessonId("vocabulario 2-001-a");

export const MANGO: WordDraft = {
  simplified: "芒果",
  traditional: "芒果",
  pinyinNumbered: "mang2 guo3",
  spanishMeanings: ["mango"],
  partOfSpeech: "sustantivo",
  levelId: 2,
  measureWords: [],
  explanation: ["Suena casi como en español."],
  synonymIds: [],
};

/** A server with the editor Marta and a Premium learner. Each test gets an unedited sample course. */
export async function startEditingServer() {
  const server = await startTestServer();
  const course = compileSampleCourse();
  afterAll(() => server.close());
  beforeEach(async () => {
    await server.database.execute(
      sql`truncate ${levels}, ${characters}, ${recordings}, ${documents}, ${documentRevisions} cascade`,
    );
    await loadTestCourse(server, course);
  });
  const editor = await createLearner(server, { role: "editor", displayName: "Marta" });
  const learner = await createLearner(server, { isPremium: true });
  return { server, editor, learner };
}

/** An editor's open form: it sends the revision that it last saw with each change. */
export class DocumentClient<Content> {
  private revision = 0;

  constructor(
    private readonly client: ApiClient,
    private readonly endpoints: DocumentEndpoints<Content>,
    readonly id: string,
  ) {}

  async readDocument() {
    const document = await this.client.call(this.endpoints.get, { params: { id: this.id } });
    this.revision = document.revision;
    return document;
  }

  /** Throws unless the change is accepted. */
  async applyChange(change: DocumentChange<Content>, note?: string) {
    const document = await this.client.call(this.endpoints.change, this.buildInput(change, note));
    this.revision = document.revision;
    return document;
  }

  /** Returns the response, whatever its status. */
  requestChange(change: DocumentChange<Content>) {
    return this.client.request(this.endpoints.change, this.buildInput(change));
  }

  requestDeletion() {
    const body = { baseRevision: this.revision };
    return this.client.request(this.endpoints.delete, { params: { id: this.id }, body });
  }

  async saveFields(fields: Partial<Content>, note?: string) {
    const { content } = await this.readDocument();
    return this.applyChange({ action: "save", content: { ...content, ...fields } }, note);
  }

  private buildInput(change: DocumentChange<Content>, note?: string) {
    return { params: { id: this.id }, body: { baseRevision: this.revision, change, note } };
  }
}
