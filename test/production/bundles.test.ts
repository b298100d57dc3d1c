import { resolveProjectPath } from "@tonada/server/paths";
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { describe, expect, it } from "vitest";
import { consoleTranslation } from "@/src/i18n/consoleTranslation";
import { translation } from "@/src/i18n/translation";
import logins from "../../dev/logins.json";

/** Literals and property names, which a minifier leaves unchanged. */
const STAND_IN_MARKERS = [
  ...Object.values(logins).map(({ password }) => password),
  "tonada.test",
  "a-token-secret-for-development-only",
  "LocalBilling.outcome",
  "localBilling",
  "localPurchaseVerifier",
  "messages.json",
  "clip.mp4",
];

/** A shorter text could also occur in a library, and the minifier escapes non-ASCII characters. */
const DISTINCTIVE_TEXT_PATTERN = /(?<=:")[\w ,.]{20,}(?=")/g;

function listConsoleMarkers(): string[] {
  const learnerTexts = JSON.stringify(translation);
  const consoleTexts = JSON.stringify(consoleTranslation).match(DISTINCTIVE_TEXT_PATTERN)!;
  return ["/editor/", ...consoleTexts.filter((text) => !learnerTexts.includes(text))];
}

/** The concatenated files of `directory`, without any export that the browser tests left in it. */
async function readDirectory(directory: string): Promise<string> {
  const rootPath = resolveProjectPath(directory);
  const entries = await readdir(rootPath, { recursive: true, withFileTypes: true });
  const filePaths = entries
    .filter((entry) => entry.isFile() && !entry.parentPath.startsWith(path.join(rootPath, "dist")))
    .map((entry) => path.join(entry.parentPath, entry.name));
  return (await Promise.all(filePaths.map((filePath) => readFile(filePath, "latin1")))).join("\n");
}

function findMarkers(markers: readonly string[], content: string): string[] {
  return markers.filter((marker) => content.includes(marker));
}

const builds = {
  server: await readDirectory("server/dist"),
  web: await readDirectory("dist/web"),
  ios: await readDirectory("dist/phones/_expo/static/js/ios"),
  android: await readDirectory("dist/phones/_expo/static/js/android"),
};
const BUILD_NAMES = ["server", "web", "ios", "android"] as const;

it.each(BUILD_NAMES)("the %s build is searchable text", (name) => {
  expect(findMarkers(["/auth/session"], builds[name])).toHaveLength(1);
});

describe("stand-ins and test logins", () => {
  it("are in dev/", async () => {
    expect(findMarkers(STAND_IN_MARKERS, await readDirectory("dev"))).toEqual(STAND_IN_MARKERS);
  });

  it.each(BUILD_NAMES)("are not in the %s build", (name) => {
    expect(findMarkers(STAND_IN_MARKERS, builds[name])).toEqual([]);
  });
});

it("the server build has modules of the server, core and libraries only", () => {
  // esbuild puts each module's path in a comment above its code.
  const directories = new Set(builds.server.match(/(?<=^\/\/ )\w+(?=\/\S+$)/gm));
  expect(directories).toEqual(new Set(["server", "core", "node_modules"]));
});

describe("the console", () => {
  const markers = listConsoleMarkers();

  it("is in the web build", () => {
    expect(findMarkers(markers, builds.web)).toEqual(markers);
  });

  it.each(["ios", "android"] as const)("is not in the %s build", (name) => {
    expect(findMarkers(markers, builds[name])).toEqual([]);
  });
});
