import {
  refreshSessionEndpoint,
  requestCodeEndpoint,
  signOutEndpoint,
} from "@tonada/core/contract/auth";
import { scorePronunciationEndpoint } from "@tonada/core/contract/pronunciation";
import { getAccountEndpoint } from "@tonada/core/contract/user";
import { afterAll, describe, expect, it } from "vitest";
import { buildAnswer, buildFact, syncFacts } from "../support/facts";
import { createHttpClient } from "../support/httpClient";
import { createLearner } from "../support/learners";
import { buildSpeechUpload } from "../support/speechUpload";
import { loadTestCourse } from "../support/testCourse";
import { connectTestServer } from "../support/testServer";
import { createDeployment } from "./deployment";

const deployment = await createDeployment();
// They start at the same time, so both try to migrate the empty database and load the course.
const [first, second] = await Promise.all([deployment.startProcess(), deployment.startProcess()]);
const fixtureServer = await connectTestServer({ environment: deployment.environment });
afterAll(() => fixtureServer.close());
const { lessons } = await loadTestCourse(fixtureServer);

/** One session, with a client for each process. */
async function createClients() {
  const { tokens } = await createLearner(fixtureServer);
  return {
    tokens,
    firstClient: createHttpClient(first.origin, tokens.accessToken),
    secondClient: createHttpClient(second.origin, tokens.accessToken),
  };
}

function buildAnswerFacts(answerCount: number) {
  return Array.from({ length: answerCount }, () => buildFact(buildAnswer(lessons[0]!)));
}

describe("sign-in", () => {
  it("accepts a code that the other process sent", async () => {
    const { accessToken } = await deployment.signIn("ana@escuela.test", first, second);
    const { user } = await createHttpClient(first.origin, accessToken).call(getAccountEndpoint);
    expect(user.email).toBe("ana@escuela.test");
  });

  it("refuses a refresh token whose successor was used on the other process", async () => {
    const { tokens } = await createClients();
    const successor = await first.visitor.call(refreshSessionEndpoint, { body: tokens });
    await second.visitor.call(refreshSessionEndpoint, { body: successor });
    expect((await first.visitor.request(refreshSessionEndpoint, { body: tokens })).status).toBe(
      401,
    );
  });

  it("refuses a session that was signed out on the other process", async () => {
    const { tokens, secondClient } = await createClients();
    await secondClient.call(getAccountEndpoint);
    await first.visitor.call(signOutEndpoint, { body: tokens });
    expect((await secondClient.request(getAccountEndpoint)).status).toBe(401);
  });
});

describe("sync", () => {
  it("counts a batch once when both processes get it at the same time", async () => {
    const { firstClient, secondClient } = await createClients();
    const facts = buildAnswerFacts(20);
    await Promise.all([syncFacts(firstClient, facts), syncFacts(secondClient, facts)]);
    expect((await syncFacts(firstClient)).state.xp).toBe(200);
  });

  it("counts every answer that either process gets at the same time", async () => {
    const { firstClient, secondClient } = await createClients();
    await Promise.all(
      buildAnswerFacts(20).map((fact, index) =>
        syncFacts(index % 2 === 0 ? firstClient : secondClient, [fact]),
      ),
    );
    expect((await syncFacts(firstClient)).state.xp).toBe(200);
  });
});

it("counts a rate limit across both processes", async () => {
  const body = { email: "diego@escuela.test" };
  const statuses: number[] = [];
  for (const server of [first, second, first, second, first, second]) {
    statuses.push((await server.visitor.request(requestCodeEndpoint, { body })).status);
  }
  expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
});

it("serves a recording that the other process scored and stored", async () => {
  const { tokens, firstClient } = await createClients();
  const upload = buildSpeechUpload();
  const { audioUrl } = await firstClient.call(scorePronunciationEndpoint, upload);
  const headers = { authorization: `Bearer ${tokens.accessToken}` };
  const response = await fetch(second.origin + audioUrl, { headers });
  expect(Buffer.from(await response.arrayBuffer()).equals(upload.file)).toBe(true);
});
