import { startSittingEndpoint } from "@tonada/core/contract/exam";
import { getLessonEndpoint } from "@tonada/core/contract/lesson";
import {
  getLegalLinksEndpoint,
  getSubscriptionEndpoint,
  submitPurchaseEndpoint,
} from "@tonada/core/contract/subscription";
import { deleteAccountEndpoint, getAccountEndpoint } from "@tonada/core/contract/user";
import { afterAll, beforeEach, describe, expect, it, vi } from "vitest";
import { localPurchaseVerifier } from "../../dev/server/localPurchaseVerifier";
import type { LocalPurchase } from "../../dev/billing/localProof";
import { createApiClient, type ApiClient } from "../support/apiClient";
import { buildFact, buildFinishedRun, syncFacts } from "../support/facts";
import { createLearner } from "../support/learners";
import { buildProof } from "../support/proofs";
import { loadTestCourse } from "../support/testCourse";
import { startReplica, startTestServer } from "../support/testServer";

const START_TIME = new Date("2026-06-01T12:00:00Z");

const verifyProof = vi.fn(localPurchaseVerifier.verifyProof);
const server = await startTestServer({
  environment: { TERMS_URL: "https://tonada.test/terminos" },
  overrides: { purchaseVerifier: { verifyProof } },
});
afterAll(() => server.close());
beforeEach(() => {
  server.clock.setTime(START_TIME);
  verifyProof.mockReset();
});
const paidLesson = (await loadTestCourse(server)).lessons.find(({ levelId }) => levelId === 2)!;

const submitProof = (learner: ApiClient, proof: string) =>
  learner.request(submitPurchaseEndpoint, { body: { proof } });
const getEntitlement = async (learner: ApiClient) =>
  (await learner.call(getAccountEndpoint)).entitlement;
const getPaidLessonStatus = async (learner: ApiClient) =>
  (await learner.request(getLessonEndpoint, { params: { id: paidLesson.id } })).statusCode;
const finishPaidLesson = (learner: ApiClient) =>
  syncFacts(learner, [buildFact(buildFinishedRun(paidLesson), server.clock.now().toISOString())]);

async function createSubscriber(overrides?: Partial<LocalPurchase>) {
  const learner = await createLearner(server);
  const proof = buildProof(START_TIME, overrides);
  await learner.call(submitPurchaseEndpoint, { body: { proof } });
  return { ...learner, proof };
}

describe("POST /purchases", () => {
  it("starts a trial", async () => {
    expect(await getEntitlement(await createSubscriber({ plan: "yearly" }))).toMatchObject({
      premium: true,
      status: "trial",
      plan: "yearly",
      expiresAt: "2026-06-08T12:00:00.000Z",
    });
  });

  it("opens paid lessons", async () => {
    expect(await getPaidLessonStatus(await createSubscriber())).toBe(200);
  });

  it("grants nothing for a made-up proof", async () => {
    const learner = await createLearner(server);
    const response = await submitProof(learner, '{"premium":true}');
    expect([response.statusCode, response.json().code]).toEqual([422, "invalid_proof"]);
    expect((await getEntitlement(learner)).status).toBe("none");
  });

  it("grants nothing for someone else's proof", async () => {
    const owner = await createSubscriber();
    const other = await createLearner(server);
    expect((await submitProof(other, owner.proof)).statusCode).toBe(409);
    expect((await getEntitlement(other)).status).toBe("none");
    expect((await getEntitlement(owner)).status).toBe("trial");
  });

  it("gives a proof that two accounts send at once to one of them", async () => {
    const proof = buildProof(START_TIME);
    const learners = [await createLearner(server), await createLearner(server)];
    const responses = await Promise.all(learners.map((learner) => submitProof(learner, proof)));
    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
  });

  it("does not extend a trial whose proof is sent again", async () => {
    const learner = await createSubscriber();
    server.clock.advanceTime({ days: 3 });
    const response = await submitProof(learner, learner.proof);
    expect(response.json().entitlement.expiresAt).toBe("2026-06-08T12:00:00.000Z");
  });

  it("restores the subscription of a deleted account to a new one", async () => {
    const owner = await createSubscriber();
    await owner.call(deleteAccountEndpoint);
    expect((await submitProof(await createLearner(server), owner.proof)).statusCode).toBe(200);
  });

  it("answers 503 while the store is unreachable", async () => {
    verifyProof.mockRejectedValue(new Error("Store timeout"));
    const response = await submitProof(await createLearner(server), buildProof(START_TIME));
    expect([response.statusCode, response.json().code]).toEqual([503, "store_unavailable"]);
  });

  it("refuses the local store's proof on a server without a verifier", async () => {
    const replica = await startReplica(server);
    replica.clock.setTime(START_TIME);
    const { tokens } = await createLearner(server);
    const response = await submitProof(
      createApiClient(replica.app, tokens.accessToken),
      buildProof(START_TIME),
    );
    await replica.close();
    expect([response.statusCode, response.json().code]).toEqual([422, "purchases_unavailable"]);
  });
});

describe("after the trial", () => {
  it.each([
    ["paid", 8, "active", "2026-07-08T12:00:00.000Z"],
    ["paid", 40, "active", "2026-08-08T12:00:00.000Z"],
    ["declined", 8, "grace", "2026-06-11T12:00:00.000Z"],
    ["declined", 11, "expired", "2026-06-11T12:00:00.000Z"],
    ["cancelled", 8, "expired", "2026-06-08T12:00:00.000Z"],
  ] as const)("a %s renewal is, on day %i, %s", async (renewal, days, status, expiresAt) => {
    const learner = await createSubscriber({ renewal });
    server.clock.advanceTime({ days });
    expect(await getEntitlement(learner)).toMatchObject({ status, expiresAt });
  });

  it("detects a renewal when the first request is for a lesson", async () => {
    const learner = await createSubscriber();
    server.clock.advanceTime({ days: 8 });
    expect(await getPaidLessonStatus(learner)).toBe(200);
  });

  it("detects a renewal when the first request is a sync", async () => {
    const learner = await createSubscriber();
    server.clock.advanceTime({ days: 8 });
    expect((await finishPaidLesson(learner)).results).toMatchObject([{ status: 200 }]);
  });

  it("detects a renewal once the store is reachable again", async () => {
    const learner = await createSubscriber();
    server.clock.advanceTime({ days: 8 });
    verifyProof.mockRejectedValueOnce(new Error("Store timeout"));
    expect((await getEntitlement(learner)).status).toBe("expired");
    server.clock.advanceTime({ minutes: 5 });
    expect((await getEntitlement(learner)).status).toBe("active");
  });

  it("refuses paid lessons, exams and progress after a lapse", async () => {
    const learner = await createSubscriber({ renewal: "cancelled" });
    server.clock.advanceTime({ days: 8 });
    expect(await getPaidLessonStatus(learner)).toBe(403);
    expect((await learner.request(startSittingEndpoint, { body: { levelId: 2 } })).statusCode).toBe(
      403,
    );
    expect((await finishPaidLesson(learner)).results).toMatchObject([{ status: 403 }]);
  });

  it("keeps earlier progress after a lapse", async () => {
    const learner = await createSubscriber({ renewal: "cancelled" });
    await finishPaidLesson(learner);
    server.clock.advanceTime({ days: 8 });
    const { state } = await syncFacts(learner);
    expect(state.progress).toMatchObject([{ lessonId: paidLesson.id, status: "done" }]);
  });
});

describe("during a period", () => {
  it("does not ask the store on every request", async () => {
    await getEntitlement(await createSubscriber());
    expect(verifyProof).toHaveBeenCalledTimes(1);
  });

  it("keeps Premium while the store is unreachable", async () => {
    const learner = await createSubscriber();
    server.clock.advanceTime({ days: 1 });
    verifyProof.mockRejectedValue(new Error("Store timeout"));
    expect((await getEntitlement(learner)).status).toBe("trial");
  });

  it("ends Premium within an hour of a refund", async () => {
    const learner = await createSubscriber();
    const subscription = await localPurchaseVerifier.verifyProof(learner.proof, START_TIME);
    verifyProof.mockResolvedValue({ ...subscription!, periods: [] });
    server.clock.advanceTime({ hours: 1 });
    expect((await getEntitlement(learner)).premium).toBe(false);
  });
});

it("GET /me/subscription says when it started and whether it renews", async () => {
  const learner = await createSubscriber({ renewal: "cancelled" });
  expect(await learner.call(getSubscriptionEndpoint)).toMatchObject({
    subscription: { startedAt: START_TIME.toISOString(), willRenew: false },
  });
});

it("GET /legal-links gives the configured addresses", async () => {
  expect(await server.visitor.call(getLegalLinksEndpoint)).toEqual({
    termsUrl: "https://tonada.test/terminos",
    privacyUrl: null,
  });
});
