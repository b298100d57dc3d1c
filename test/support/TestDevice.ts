import type { Fact } from "@tonada/core/contract/fact";
import { syncEndpoint, type SyncRequest } from "@tonada/core/contract/sync";
import type { CompiledLesson } from "@tonada/core/course/compiledCourse";
import { gradeFact, type PendingFact } from "@tonada/core/rules/pendingFacts";
import { AxiosError, type AxiosResponse } from "axios";
import { SyncQueue } from "@/src/sync/SyncQueue";
import { createDocumentStore } from "../screens/memoryDocumentStore";
import type { ApiClient } from "./apiClient";

export function createHttpError(status: number): AxiosError {
  return new AxiosError(`Status ${status}`, undefined, undefined, undefined, {
    status,
  } as AxiosResponse);
}

export function buildPendingFact(fact: Fact, { levelId, content }: CompiledLesson): PendingFact {
  return { fact, outcome: gradeFact(fact, { levelId, ...content }) };
}

/** The app's own sync queue, on a store in memory, talking to the real server. */
export class TestDevice {
  readonly store = createDocumentStore();
  queue!: SyncQueue;

  private constructor(private readonly client: Pick<ApiClient, "call">) {}

  static async start(client: Pick<ApiClient, "call">): Promise<TestDevice> {
    const device = new TestDevice(client);
    await device.restartApp();
    return device;
  }

  /** Keeps only what was stored. */
  async restartApp(): Promise<void> {
    this.queue = await SyncQueue.open({
      store: this.store,
      sendRequest: (body) => this.sendRequest(body),
    });
  }

  /** The network. A test mocks it to inject a fault. */
  sendRequest(body: SyncRequest): Promise<unknown> {
    return this.client.call(syncEndpoint, { body });
  }
}
