import { z } from "zod";
import { defineEndpoint } from "./endpoint";

export const SIGN_IN_CODE_LENGTH = 6;

export const emailSchema = z
  .string("Escribe tu correo.")
  .trim()
  .toLowerCase()
  .max(254, "El correo es demasiado largo.")
  .pipe(z.email("Escribe un correo válido, como nombre@ejemplo.com."));

export const signInCodeSchema = z
  .string()
  .trim()
  .regex(/^\d{6}$/, "El código tiene seis dígitos.");

export const enteredPasswordSchema = z
  .string()
  .min(1, "Escribe tu contraseña.")
  .max(200, "La contraseña puede tener hasta 200 caracteres.");

export const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.infer<typeof tokenPairSchema>;

const refreshTokenBodySchema = z.object({ refreshToken: z.string().min(1).max(500) });

export const requestCodeEndpoint = defineEndpoint({
  method: "POST",
  path: "/auth/code",
  summary: "E-mail a one-time sign-in code",
  access: "public",
  body: z.object({ email: emailSchema }),
});

export const createSessionEndpoint = defineEndpoint({
  method: "POST",
  path: "/auth/session",
  summary: "Sign in with a code or a password. A first code creates the account",
  access: "public",
  body: z
    .object({
      email: emailSchema,
      code: signInCodeSchema.optional(),
      password: enteredPasswordSchema.optional(),
    })
    .refine(
      ({ code, password }) => (code === undefined) !== (password === undefined),
      "Escribe el código o la contraseña.",
    ),
  response: tokenPairSchema,
});

export const refreshSessionEndpoint = defineEndpoint({
  method: "POST",
  path: "/auth/refresh",
  summary: "Exchange a refresh token for a new token pair",
  access: "public",
  body: refreshTokenBodySchema,
  response: tokenPairSchema,
});

export const signOutEndpoint = defineEndpoint({
  method: "POST",
  path: "/auth/sign-out",
  summary: "Revoke the session of a refresh token",
  access: "public",
  body: refreshTokenBodySchema,
});
