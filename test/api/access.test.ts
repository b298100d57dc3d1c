import type { Endpoint } from "@tonada/core/contract/endpoint";
import { describe, expect, it } from "vitest";
import type { ApiClient } from "../support/apiClient";
import { createLearner } from "../support/learners";
import { createSampleData, startSampleServer } from "../support/sampleData";
import { getSampleInput } from "../support/sampleRequests";

type Outcome = "2xx" | number;
type Outcomes = [visitor: Outcome, premiumLearner: Outcome, freeLearner: Outcome];

const EVERYONE: Outcomes = ["2xx", "2xx", "2xx"];
const SIGNED_IN: Outcomes = [401, "2xx", "2xx"];
const PREMIUM_ONLY: Outcomes = [401, "2xx", 403];
const OWNER_ONLY: Outcomes = [401, 404, 404];
const EDITORS_ONLY: Outcomes = [401, 403, 403];

/** An unlisted endpoint is for editors if its path starts with /editor/, and otherwise `SIGNED_IN`. */
const ACCESS_TABLE: Record<string, Outcomes> = {
  "GET /health": EVERYONE,
  "GET /openapi.json": EVERYONE,
  "GET /legal-links": EVERYONE,
  "POST /auth/code": EVERYONE,
  "POST /auth/session": EVERYONE,
  "POST /auth/refresh": EVERYONE,
  "POST /auth/sign-out": EVERYONE,
  "GET /verify/:serial": EVERYONE,
  "GET /media/:fileName": EVERYONE,
  "GET /media/protected/:fileName": EVERYONE,
  "GET /exam-sittings/:id/audio/:questionIndex/:clipIndex": EVERYONE,
  "GET /lessons/:id": PREMIUM_ONLY,
  "GET /videos/:id": PREMIUM_ONLY,
  "GET /me/files/:fileName": OWNER_ONLY,
  "GET /exam-sittings/:id": OWNER_ONLY,
  "PATCH /exam-sittings/:id/answers": OWNER_ONLY,
  "POST /exam-sittings/:id/result": OWNER_ONLY,
  "PATCH /diplomas/:id": OWNER_ONLY,
  // The batch and the proof are the owner's.
  "POST /sync": [401, 409, 409],
  "POST /purchases": [401, 409, 409],
  // Only the owner has earned the diploma.
  "POST /diplomas": [401, 403, 403],
  // Premium passes the access check, and the sample course is too short for an exam.
  "POST /exam-sittings": [401, 409, 403],
};

/** Refusals that come after the checks of access and of the input's form. */
const STATE_DEPENDENT_STATUSES = [409, 422];

const server = await startSampleServer();
const endpointsByName = new Map(
  server.app.endpoints.map((endpoint) => [`${endpoint.method} ${endpoint.path}`, endpoint]),
);

function getOutcome({ statusCode }: { statusCode: number }): Outcome {
  return statusCode < 300 ? "2xx" : statusCode;
}

/** The outcome of a request about another account's data, and whether the reply identifies it. */
async function requestOthersData(caller: ApiClient, endpoint: Endpoint) {
  const data = await createSampleData(server);
  const response = await caller.request(endpoint, getSampleInput(endpoint, data));
  const { id, email } = data.owner;
  const revealsOwner = response.body.includes(id) || response.body.includes(email);
  return { outcome: getOutcome(response), revealsOwner };
}

it("lists only registered endpoints", () => {
  expect(Object.keys(ACCESS_TABLE).filter((name) => !endpointsByName.has(name))).toEqual([]);
});

describe.each([...endpointsByName])("%s", (name, endpoint) => {
  const defaultOutcomes = endpoint.path.startsWith("/editor/") ? EDITORS_ONLY : SIGNED_IN;
  const outcomes = ACCESS_TABLE[name] ?? defaultOutcomes;

  it("has valid input in sampleRequests.ts", async () => {
    const data = await createSampleData(server);
    const response = await data.owner.request(endpoint, getSampleInput(endpoint, data));
    expect(getOutcome(response), response.body).toBeOneOf(["2xx", ...STATE_DEPENDENT_STATUSES]);
  });

  it(`gives a visitor, a Premium learner and a free learner ${outcomes.join(", ")}`, async () => {
    expect([
      await requestOthersData(server.visitor, endpoint),
      await requestOthersData(await createLearner(server, { isPremium: true }), endpoint),
      await requestOthersData(await createLearner(server), endpoint),
    ]).toEqual(outcomes.map((outcome) => ({ outcome, revealsOwner: false })));
  });
});
