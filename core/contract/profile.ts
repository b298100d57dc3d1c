import { z } from "zod";
import { enteredPasswordSchema, signInCodeSchema } from "./auth";
import { defineEndpoint } from "./endpoint";

export const newPasswordSchema = enteredPasswordSchema.min(
  8,
  "La contraseña necesita al menos 8 caracteres.",
);

export const setPasswordEndpoint = defineEndpoint({
  method: "PUT",
  path: "/me/password",
  summary: "Set a password. Replacing one needs an e-mailed code and signs other devices out",
  access: "learner",
  body: z.object({ password: newPasswordSchema, code: signInCodeSchema.optional() }),
});

export const exportDataEndpoint = defineEndpoint({
  method: "GET",
  path: "/me/export",
  summary: "Read the data stored about the signed-in user",
  access: "learner",
  response: z.record(z.string(), z.unknown()),
});
