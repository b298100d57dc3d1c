import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { gunzipSync } from "node:zlib";
import { afterAll, describe, expect, it } from "vitest";
import { startTestServer } from "../support/testServer";

const PAGE = "<!doctype html><title>Tonada</title>";
const SCRIPT = "console.log('hola');".repeat(100);
const SCRIPT_URL = `/entry-${"a".repeat(32)}.js`;
const APP_ORIGIN = "https://app.tonada.test";
const NAVIGATION_HEADERS = { accept: "text/html,*/*;q=0.8" };

const webDirectory = await mkdtemp(path.join(tmpdir(), "tonada-web-"));
await writeFile(path.join(webDirectory, "index.html"), PAGE);
await writeFile(path.join(webDirectory, SCRIPT_URL), SCRIPT);
const server = await startTestServer({
  environment: { WEB_DIRECTORY: webDirectory, CORS_ORIGINS: APP_ORIGIN },
});
afterAll(async () => {
  await server.close();
  await rm(webDirectory, { recursive: true });
});
const { visitor } = server;

describe("the web app", () => {
  it.each(["/", "/lesson/123", "/ranking"])("is the page at %s", async (url) => {
    const response = await visitor.get(url, NAVIGATION_HEADERS);
    expect([response.statusCode, response.body]).toEqual([200, PAGE]);
    expect(response.headers["cache-control"]).toBe("no-cache");
  });

  it("does not replace an endpoint", async () => {
    expect((await visitor.get("/health", NAVIGATION_HEADERS)).json()).toEqual({ status: "ok" });
  });

  it.each(["/leaderboard?scope=weekly", "/missing.js"])(
    "is not sent to an API client at %s",
    async (url) => {
      expect((await visitor.get(url)).headers["content-type"]).toContain("application/json");
    },
  );

  it("has hashed files cached for good", async () => {
    expect((await visitor.get(SCRIPT_URL)).headers["cache-control"]).toContain("immutable");
  });
});

it.each([SCRIPT_URL, "/openapi.json"])("compresses %s", async (url) => {
  const compressed = await visitor.get(url, { "accept-encoding": "gzip" });
  expect(gunzipSync(compressed.rawPayload).toString()).toBe((await visitor.get(url)).body);
});

it.each([
  [APP_ORIGIN, APP_ORIGIN],
  ["https://other.test", undefined],
])("answers the origin %s with the CORS origin %s", async (origin, expected) => {
  expect((await visitor.get("/me", { origin })).headers["access-control-allow-origin"]).toBe(
    expected,
  );
});

it("sets security headers on pages", async () => {
  const { headers } = await visitor.get("/profile", NAVIGATION_HEADERS);
  expect(headers["content-security-policy"]).toContain("script-src 'self';");
  expect(headers["x-content-type-options"]).toBe("nosniff");
});

it.each([
  ["/unknown", 404, "No encontramos lo que buscas."],
  ["/characters/%E4%B", 400, "No pudimos leer la solicitud."],
])("answers %s with %i in Spanish", async (url, expectedStatus, expectedMessage) => {
  const response = await visitor.get(url);
  expect([response.statusCode, response.json().message]).toEqual([expectedStatus, expectedMessage]);
});
