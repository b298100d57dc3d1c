import {
  changeRenderEndpoint,
  getSubjectEndpoint,
  uploadTakeEndpoint,
  type RenderChange,
  type RenderKind,
  type RenderSummary,
  type TakePart,
} from "@tonada/core/contract/editor/studio";
import { isUnfinished } from "@tonada/core/studio/stages";
import { recordings, words } from "@tonada/server/course/tables";
import { startRenderWorker } from "@tonada/server/studio/renderQueue";
import { renders, takes } from "@tonada/server/studio/tables";
import { rm } from "node:fs/promises";
import { afterAll, beforeEach, vi } from "vitest";
import type { ApiClient } from "./apiClient";
import { createLearner } from "./learners";
import { createSpeechWav } from "./syntheticSpeech";
import { loadTestCourse } from "./testCourse";
import { startTestServer } from "./testServer";

const RENDER_TIMEOUT_MS = 55_000;

/** 你好 twice. Its syllables start at 0.5, 1, 2 and 2.5 s. */
export const NI_HAO_TWICE_WAV = createSpeechWav("ni2 hao3 _ ni2 hao3", {
  syllableSec: 0.5,
  silenceSec: 0.5,
});

/** A server with a render worker, the editor Marta and a free learner. Each test starts unfilmed. */
export async function startStudioServer() {
  const server = await startTestServer();
  const course = await loadTestCourse(server);
  const worker = await startRenderWorker(server.app);
  afterAll(async () => {
    await worker.stop();
    await server.close();
  });
  beforeEach(async () => {
    for (const table of [takes, renders, recordings]) await server.database.delete(table);
    await server.database.update(words).set({ videoId: null });
    await rm(server.context.mediaStore.protectedDirectory, { recursive: true, force: true });
  });
  const editor = await createLearner(server, { role: "editor", displayName: "Marta" });
  return { server, course, worker, editor, learner: await createLearner(server) };
}

/** An editor's calls about the video or the audio of one word or sentence. */
export class SubjectClient {
  constructor(
    private readonly client: ApiClient,
    readonly id: string,
    private readonly kind: RenderKind = "video",
  ) {}

  readDetail() {
    return this.client.call(getSubjectEndpoint, {
      params: { id: this.id },
      query: { kind: this.kind },
    });
  }

  /** Returns the response, whatever its status. */
  requestUpload(part: TakePart, file: Uint8Array, headers?: Record<string, string>) {
    return this.client.request(uploadTakeEndpoint, {
      params: { id: this.id, part },
      file,
      headers,
    });
  }

  uploadTake(part: TakePart, file: Uint8Array) {
    return this.client.call(uploadTakeEndpoint, { params: { id: this.id, part }, file });
  }

  /** Returns the newest render when it is finished. */
  waitForRender() {
    const findFinishedRender = async () => {
      const [render] = (await this.readDetail()).renders;
      return render && !isUnfinished(render) && render;
    };
    return vi.waitUntil(findFinishedRender, { timeout: RENDER_TIMEOUT_MS, interval: 200 });
  }

  async renderTake(part: TakePart, file: Uint8Array) {
    await this.uploadTake(part, file);
    return this.waitForRender();
  }

  /** Returns the response, whatever its status. */
  requestChange({ id, revision }: RenderSummary, change: RenderChange) {
    const input = { params: { id }, body: { baseRevision: revision, change } };
    return this.client.request(changeRenderEndpoint, input);
  }

  /** Changes the render at `renderIndex`, counted from the newest. Throws unless it is accepted. */
  async applyChange(change: RenderChange, renderIndex = 0) {
    const response = await this.requestChange(
      (await this.readDetail()).renders[renderIndex],
      change,
    );
    if (response.statusCode !== 204) throw new Error(`${change.action} failed: ${response.body}`);
  }

  async publishTake(part: TakePart, file: Uint8Array) {
    await this.renderTake(part, file);
    await this.applyChange({ action: "publish" });
  }
}
