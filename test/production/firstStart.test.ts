import { createSessionEndpoint } from "@tonada/core/contract/auth";
import { getCharacterEndpoint } from "@tonada/core/contract/character";
import { LEVEL_IDS, listLevelsEndpoint } from "@tonada/core/contract/level";
import { submitPurchaseEndpoint } from "@tonada/core/contract/subscription";
import { getAccountEndpoint } from "@tonada/core/contract/user";
import { getSyllableEndpoint } from "@tonada/core/contract/word";
import { getSyllableSourcePath } from "@tonada/server/voices/collections";
import { spawnSync } from "node:child_process";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { expect, it } from "vitest";
import logins from "../../dev/logins.json";
import { createHttpClient } from "../support/httpClient";
import { buildProof } from "../support/proofs";
import { SERVER_ENTRY_PATH } from "../support/serverProcess";
import { buildSpeechUpload } from "../support/speechUpload";
import { createDeployment } from "./deployment";

const deployment = await createDeployment();
const voicePath = path.join(deployment.environment.VOICES_DIRECTORY!, getSyllableSourcePath("ma1"));
await mkdir(path.dirname(voicePath), { recursive: true });
await writeFile(voicePath, buildSpeechUpload("ma1").file);

const server = await deployment.startProcess({ COURSE_DIRECTORY: undefined });
const { accessToken } = await deployment.signIn("ana@escuela.test", server);
const learner = createHttpClient(server.origin, accessToken);

it("loads every level of the course", async () => {
  const { levels } = await learner.call(listLevelsEndpoint);
  expect(levels.filter(({ lessonCount }) => lessonCount > 0)).toHaveLength(LEVEL_IDS.length);
});

it("imports the recordings", async () => {
  const readSyllable = () => learner.call(getSyllableEndpoint, { params: { syllable: "ma" } });
  await expect.poll(readSyllable, { timeout: 30_000 }).toHaveProperty("recordings.ma1");
});

it("finds the stroke data", async () => {
  const { strokes } = await learner.call(getCharacterEndpoint, { params: { hanzi: "人" } });
  expect(strokes).toHaveLength(2);
});

it.each(["/", "/admin"])("serves the web app and its script at %s", async (pagePath) => {
  const page = await fetch(server.origin + pagePath, { headers: { accept: "text/html" } });
  const scriptPath = /<script src="([^"]+)"/.exec(await page.text())?.[1];
  const script = await fetch(server.origin + scriptPath, { method: "HEAD" });
  expect(script.headers.get("content-type")).toContain("javascript");
});

it.each(Object.values(logins))("refuses the test login $email", async (body) => {
  expect((await server.visitor.request(createSessionEndpoint, { body })).status).toBe(401);
});

it("grants nothing for the local store's proof", async () => {
  await learner.request(submitPurchaseEndpoint, { body: { proof: buildProof(new Date()) } });
  expect((await learner.call(getAccountEndpoint)).entitlement.premium).toBe(false);
});

it.each([
  ["TOKEN_SECRET: Required", { TOKEN_SECRET: undefined }],
  ["is not writable", { MEDIA_DIRECTORY: path.join(voicePath, "media") }],
])("exits with “%s” when a setting is unusable", (message, settings) => {
  const result = spawnSync(process.execPath, [SERVER_ENTRY_PATH], {
    env: { ...deployment.environment, ...settings },
    encoding: "utf8",
    timeout: 60_000,
  });
  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining(message) });
});
