import { defineEndpoint } from "@tonada/core/contract/endpoint";
import { getOpenApiEndpoint } from "@tonada/core/contract/service";
import { BYTES_PER_MEGABYTE } from "@tonada/server/http/readUpload";
import { registerEndpoint } from "@tonada/server/http/registerEndpoint";
import { users } from "@tonada/server/users/tables";
import { eq, sql } from "drizzle-orm";
import { readFile } from "node:fs/promises";
import { afterAll, describe, expect, it } from "vitest";
import { z } from "zod";
import { createLearner } from "../support/learners";
import { startTestServer } from "../support/testServer";

const server = await startTestServer();
afterAll(() => server.close());
const { app, visitor, database } = server;

const textSchema = z.object({ text: z.string().max(10) });
const common = { method: "POST", summary: "Test", access: "public", body: textSchema } as const;
const queryEndpoint = defineEndpoint({ ...common, path: "/test/query" });
const editorEndpoint = defineEndpoint({ ...common, path: "/test/editor", access: "editor" });
const uploadEndpoint = defineEndpoint({
  ...common,
  path: "/test/upload",
  fileField: "audio",
  response: textSchema,
});

registerEndpoint(app, queryEndpoint, async ({ body }) => {
  await database.execute(sql`select ${body.text}::text`);
});
registerEndpoint(app, editorEndpoint, async () => {});
registerEndpoint(
  app,
  uploadEndpoint,
  async ({ body, file }) => ({ text: body.text + (await readFile(file.path, "utf8")) }),
  { maxFileBytes: BYTES_PER_MEGABYTE },
);

const body = { text: "你好" };

describe("access", () => {
  it("reads the role on every request", async () => {
    const editor = await createLearner(server, { role: "editor" });
    expect((await editor.request(editorEndpoint, { body })).statusCode).toBe(204);
    await database.update(users).set({ role: "learner" }).where(eq(users.id, editor.id));
    expect((await editor.request(editorEndpoint, { body })).statusCode).toBe(403);
  });
});

describe("a JSON body", () => {
  it.each([
    ["a missing field", "{}", 400, "Falta el dato «text»."],
    [
      "a field over its limit",
      '{"text":"12345678901"}',
      400,
      "El dato «text» no es válido. Demasiado",
    ],
    ["no content", "", 400, "Los datos enviados no son válidos."],
    ["broken syntax", "{", 400, "No pudimos leer la solicitud."],
    ["a NUL character", '{"text":"\\u0000"}', 400, "no podemos guardar"],
    ["over 1 MB", `"${"x".repeat(BYTES_PER_MEGABYTE)}"`, 413, "demasiado grande"],
  ])("with %s is refused in Spanish", async (_name, payload, expectedStatus, expectedMessage) => {
    const headers = { "content-type": "application/json" };
    const response = await app.inject({
      method: "POST",
      url: queryEndpoint.path,
      headers,
      payload,
    });
    expect(response.statusCode).toBe(expectedStatus);
    expect(response.json().message).toContain(expectedMessage);
  });
});

describe("a multipart body", () => {
  it("gives the handler its file and fields", async () => {
    const response = await visitor.call(uploadEndpoint, { body, file: Buffer.from("!") });
    expect(response.text).toBe("你好!");
  });

  it("may have an empty file", async () => {
    expect(await visitor.call(uploadEndpoint, { body, file: Buffer.alloc(0) })).toEqual(body);
  });

  it("needs its file", async () => {
    const response = await visitor.request(uploadEndpoint, { body });
    expect([response.statusCode, response.json().message]).toEqual([
      400,
      "Falta el archivo «audio».",
    ]);
  });

  it.each([1, BYTES_PER_MEGABYTE])(
    "is refused when its file is %i bytes too large",
    async (excessBytes) => {
      const file = Buffer.alloc(BYTES_PER_MEGABYTE + excessBytes);
      const response = await visitor.request(uploadEndpoint, { body, file });
      expect([response.statusCode, response.json().message]).toEqual([
        413,
        "El archivo puede pesar hasta 1 MB.",
      ]);
    },
  );

  it.each(["application/json", "multipart/form-data", "multipart/form-data; boundary=x"])(
    "is refused when JSON is sent as %s",
    async (contentType) => {
      const headers = { "content-type": contentType };
      const response = await app.inject({
        method: "POST",
        url: uploadEndpoint.path,
        headers,
        payload: "{}",
      });
      expect(response.statusCode).toBe(400);
    },
  );
});

it("describes the registered endpoints in the OpenAPI document", async () => {
  const { paths } = await visitor.call(getOpenApiEndpoint);
  expect(paths).toMatchObject({
    "/lessons/{id}": { get: { parameters: [{ name: "id", in: "path", required: true }] } },
    "/test/upload": {
      post: {
        requestBody: {
          content: { "multipart/form-data": { schema: { required: ["text", "audio"] } } },
        },
      },
    },
  });
});
