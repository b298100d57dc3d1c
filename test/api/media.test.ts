import { getPrivateFileUrl, getPublicFileUrl } from "@tonada/server/media/MediaStore";
import { afterAll, describe, expect, it } from "vitest";
import { createLearner } from "../support/learners";
import { startTestServer } from "../support/testServer";

const server = await startTestServer();
afterAll(() => server.close());

const { mediaStore } = server.context;
const content = Buffer.from("0123456789".repeat(500));

describe("a public file", async () => {
  const url = getPublicFileUrl(await mediaStore.savePublicFile(content, "mp3"));

  it("is served unchanged and cached for good", async () => {
    const response = await server.visitor.get(url);
    expect(response.rawPayload).toEqual(content);
    expect(response.headers["content-type"]).toBe("audio/mpeg");
    expect(response.headers["cache-control"]).toContain("immutable");
  });

  it.each(["mp3", "wav", "mp4"])(
    "of type %s is served by range, uncompressed",
    async (extension) => {
      const fileUrl = getPublicFileUrl(await mediaStore.savePublicFile(content, extension));
      const response = await server.visitor.get(fileUrl, {
        range: "bytes=2-4",
        "accept-encoding": "gzip",
      });
      expect([response.statusCode, response.body]).toEqual([206, "234"]);
      expect(response.headers["content-range"]).toBe("bytes 2-4/5000");
    },
  );

  it("keeps its length for players when the client accepts compression", async () => {
    const fileUrl = getPublicFileUrl(await mediaStore.savePublicFile(content, "wav"));
    const response = await server.visitor.get(fileUrl, { "accept-encoding": "gzip" });
    expect(Number(response.headers["content-length"])).toBe(content.length);
  });

  it("returns 416 for a range past its end", async () => {
    expect((await server.visitor.get(url, { range: "bytes=9000-" })).statusCode).toBe(416);
  });

  it("returns an uncached 404 when it is missing", async () => {
    const response = await server.visitor.get(getPublicFileUrl(`${"0".repeat(32)}.mp3`));
    expect([response.statusCode, response.headers["cache-control"]]).toEqual([404, "no-store"]);
  });
});

describe("a private file", async () => {
  const owner = await createLearner(server);
  const fileName = await mediaStore.savePrivateFile(owner.id, content, "m4a");
  const url = getPrivateFileUrl(fileName);

  it("is served to its owner, uncached", async () => {
    const response = await owner.get(url);
    expect(response.rawPayload).toEqual(content);
    expect(response.headers["cache-control"]).toBe("no-store");
  });

  it("is refused to a visitor", async () => {
    expect((await server.visitor.get(url)).statusCode).toBe(401);
  });

  it("does not exist for another user, even an editor", async () => {
    const editor = await createLearner(server, { role: "editor" });
    expect((await editor.get(url)).statusCode).toBe(404);
  });

  it("is not reachable by a relative path under /media", async () => {
    const relativePath = encodeURIComponent(`../private/${owner.id}/${fileName}`);
    expect((await server.visitor.get(getPublicFileUrl(relativePath))).statusCode).toBe(400);
  });
});
