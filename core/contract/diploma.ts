import { z } from "zod";
import { defineEndpoint, idParamsSchema } from "./endpoint";
import { sectionScoreSchema } from "./exam";
import { levelIdSchema } from "./level";

const fullNameSchema = z
  .string("Escribe tu nombre completo.")
  .overwrite((name) => name.normalize("NFC").replace(/\s+/g, " ").trim())
  .min(2, "Escribe tu nombre completo.")
  .max(80, "El nombre puede tener hasta 80 caracteres.")
  .regex(/^[^\p{Cc}\p{Cf}]*$/u, "El nombre tiene caracteres no válidos.");

export const diplomaNameSchema = z.object({ fullName: fullNameSchema });

export const diplomaSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  levelId: levelIdSchema,
  fullName: z.string(),
  /** The mean of the level's best lesson scores. */
  average: z.int(),
  examScore: z.int(),
  sectionScores: z.array(sectionScoreSchema),
  /** Needs the owner's access token. */
  pdfUrl: z.string(),
  serial: z.string(),
  issuedAt: z.iso.datetime(),
});
export type Diploma = z.infer<typeof diplomaSchema>;

export const listDiplomasEndpoint = defineEndpoint({
  method: "GET",
  path: "/diplomas",
  summary: "List the signed-in user's diplomas",
  access: "learner",
  response: z.object({ diplomas: z.array(diplomaSchema) }),
});

export const issueDiplomaEndpoint = defineEndpoint({
  method: "POST",
  path: "/diplomas",
  summary: "Issue a level's diploma, or return the existing one. 403 until it is earned",
  access: "learner",
  /** `fullName` defaults to the display name. */
  body: z.object({ levelId: levelIdSchema, fullName: fullNameSchema.optional() }),
  response: diplomaSchema,
});

export const renameDiplomaEndpoint = defineEndpoint({
  method: "PATCH",
  path: "/diplomas/:id",
  summary: "Correct the name on a diploma. Its serial, date and scores stay",
  access: "learner",
  params: idParamsSchema,
  body: diplomaNameSchema,
  response: diplomaSchema,
});

export const verifyDiplomaEndpoint = defineEndpoint({
  method: "GET",
  path: "/verify/:serial",
  summary: "Show the public HTML page that confirms a diploma",
  access: "public",
  params: z.object({ serial: z.string().max(100).toUpperCase() }),
});
