import { errorBodySchema, type Endpoint } from "@tonada/core/contract/endpoint";
import { factSchema } from "@tonada/core/contract/fact";
import { listenOnPort } from "@tonada/server/http/listenOnPort";
import { describe, expect, it } from "vitest";
import { z } from "zod";
import type { RawInput } from "../support/apiClient";
import { createSampleData, startSampleServer } from "../support/sampleData";
import { getSampleInput } from "../support/sampleRequests";

const REQUEST_PARTS = ["params", "query", "body"] as const;

/** The JSON Schema keywords that bound a value of each type. */
const LIMIT_KEYWORDS: Record<string, string[]> = {
  string: ["maxLength", "pattern", "enum", "const"],
  array: ["maxItems", "prefixItems"],
};

const EXTREME_VALUES = [null, {}, "", "\0", "字".repeat(100_000), -1, 0.5, 2 ** 31, 1e308];
const EXTREME_ARRAY_LENGTH = 2000;
const ENGLISH_PATTERN = /\b(invalid|expected|received|too|must|the|is|not)\b/i;

const server = await startSampleServer();

/** The paths of the strings and arrays in the JSON Schema `node` that have no limit. */
function listUnlimitedPaths(node: unknown, path: string): string[] {
  if (typeof node !== "object" || node === null) return [];
  const keywords = "type" in node ? LIMIT_KEYWORDS[String(node.type)] : undefined;
  const isUnlimited = keywords?.every((keyword) => !(keyword in node));
  return [
    ...(isUnlimited ? [path] : []),
    ...Object.entries(node).flatMap(([key, child]) => listUnlimitedPaths(child, `${path}.${key}`)),
  ];
}

/** Copies of `value`, each with one field at any depth replaced by an extreme value. */
function listFieldMutations(value: unknown): unknown[] {
  if (typeof value !== "object" || value === null) return [];
  const listReplacements = (field: unknown) => [...EXTREME_VALUES, ...listFieldMutations(field)];
  if (Array.isArray(value)) {
    const [head, ...tail] = value;
    const longArray = Array(EXTREME_ARRAY_LENGTH).fill(head);
    return [longArray, ...listReplacements(head).map((replacement) => [replacement, ...tail])];
  }
  return Object.entries(value).flatMap(([key, field]) =>
    listReplacements(field).map((replacement) => ({ ...value, [key]: replacement })),
  );
}

function listExtremeInputs(input: RawInput): RawInput[] {
  return REQUEST_PARTS.flatMap((part) =>
    listFieldMutations(input[part]).map((mutation) => ({ ...input, [part]: mutation })),
  );
}

/** Without this, every change after the first accepted one would be refused as a conflict. */
function rebaseInput(input: RawInput, revision: number): RawInput {
  if (input.body?.baseRevision !== 0) return input;
  return { ...input, body: { ...input.body, baseRevision: revision } };
}

function hasInput(endpoint: Endpoint): boolean {
  return REQUEST_PARTS.some((part) => endpoint[part]);
}

describe.each(server.app.endpoints.filter(hasInput))("$method $path", (endpoint) => {
  it("states a limit for every string and array", () => {
    const unlimitedPaths = REQUEST_PARTS.flatMap((part) => {
      const schema = endpoint[part];
      return listUnlimitedPaths(schema && z.toJSONSchema(schema, { io: "input" }), part);
    });
    expect(unlimitedPaths).toEqual([]);
  });

  it("accepts an extreme value in any field, or refuses it with a 4xx in Spanish", async () => {
    const data = await createSampleData(server);
    let revision = 0;
    for (const input of listExtremeInputs(getSampleInput(endpoint, data))) {
      const response = await data.owner.request(endpoint, rebaseInput(input, revision));
      if (response.statusCode === 200 && input.body?.change) revision = response.json().revision;
      const description = JSON.stringify({ ...input, file: undefined }).slice(0, 500);
      expect(response.statusCode, description).toBeLessThan(500);
      const isPage = String(response.headers["content-type"]).includes("text/html");
      if (response.statusCode < 400 || isPage) continue;
      const { message } = errorBodySchema.parse(response.json());
      expect(message, description).not.toMatch(ENGLISH_PATTERN);
    }
  });
});

it("states a limit for every string and array of a /sync item", () => {
  expect(listUnlimitedPaths(z.toJSONSchema(factSchema, { io: "input" }), "item")).toEqual([]);
});

it("refuses a URL over the HTTP parser's limit in Spanish", async () => {
  const port = await listenOnPort(server.app, "127.0.0.1", 0);
  const response = await fetch(`http://127.0.0.1:${port}/words?q=${"a".repeat(20_000)}`);
  expect([response.status, await response.json()]).toEqual([
    431,
    { code: "too_large", message: "Lo que enviaste es demasiado grande." },
  ]);
});
