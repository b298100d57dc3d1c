import { z } from "zod";
import { defineEndpoint } from "./endpoint";

const fileParamsSchema = z.object({
  fileName: z.string().regex(/^[0-9a-f]{32}\.[0-9a-z]{1,5}$/, "Ese archivo no existe."),
});

export const getPublicFileEndpoint = defineEndpoint({
  method: "GET",
  path: "/media/:fileName",
  summary: "Download a public media file. Supports range requests",
  access: "public",
  params: fileParamsSchema,
});

export const getPrivateFileEndpoint = defineEndpoint({
  method: "GET",
  path: "/me/files/:fileName",
  summary: "Download a file of the signed-in user. 404 for anyone else",
  access: "learner",
  params: fileParamsSchema,
});

export const getProtectedFileEndpoint = defineEndpoint({
  method: "GET",
  path: "/media/protected/:fileName",
  summary: "Download a video or poster by its signed URL. 403 when it is expired or altered",
  access: "public",
  params: fileParamsSchema,
  query: z.object({
    /** Unix time in seconds. */
    expires: z.coerce.number<number>().int().default(0),
    signature: z.string().max(64).default(""),
  }),
});
