import type { CompiledLesson } from "@tonada/core/course/compiledCourse";
import { afterAll, beforeEach } from "vitest";
import { SYNC_TEST_TIME } from "./facts";
import { loadTestCourse } from "./testCourse";
import { startTestServer, type TestServer } from "./testServer";

interface SyncServer {
  server: TestServer;
  /** The first lesson of HSK 1, which teaches 你好. */
  lesson: CompiledLesson;
  lessons: CompiledLesson[];
}

/** A server with the test course for one test file. Each test starts at `SYNC_TEST_TIME`. */
export async function startSyncServer(): Promise<SyncServer> {
  const server = await startTestServer();
  afterAll(() => server.close());
  beforeEach(() => server.clock.setTime(SYNC_TEST_TIME));
  const { lessons } = await loadTestCourse(server);
  return { server, lessons, lesson: lessons[1]! };
}
