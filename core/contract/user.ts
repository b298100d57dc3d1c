import { z } from "zod";
import { defineEndpoint } from "./endpoint";
import { levelIdSchema } from "./level";

/** The 21 Spanish-speaking countries and territories, and the United States. */
// prettier-ignore
export const COUNTRY_CODES = [
  "AR", "BO", "CL", "CO", "CR", "CU", "EC", "SV", "ES", "US", "GT",
  "GQ", "HN", "MX", "NI", "PA", "PY", "PE", "PR", "DO", "UY", "VE",
] as const;
export const countrySchema = z.enum(COUNTRY_CODES, "Elige tu país.");
export type Country = z.infer<typeof countrySchema>;

export const rankSchema = z.enum(["semilla", "brote", "bambu", "grulla", "dragon"]);
export type Rank = z.infer<typeof rankSchema>;

export const displayNameSchema = z
  .string("Escribe tu nombre.")
  .trim()
  .min(2, "El nombre necesita al menos 2 caracteres.")
  .max(30, "El nombre puede tener hasta 30 caracteres.")
  .regex(/^\P{Cc}*$/u, "El nombre tiene caracteres no válidos.");

export const preferencesSchema = z.object({
  script: z.enum(["simplified", "traditional"]),
  phonetic: z.enum(["pinyin", "zhuyin"]),
  theme: z.enum(["light", "dark", "system"]),
  reminderTime: z
    .string()
    .regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Escribe la hora como 19:30.")
    .nullable(),
  remindersOn: z.boolean(),
  showsReading: z.boolean(),
  showsTranslation: z.boolean(),
  /** Hides the reading of mastered words. */
  fadesReading: z.boolean(),
  autoplaysAudio: z.boolean(),
});
export type Preferences = z.infer<typeof preferencesSchema>;
export type Script = Preferences["script"];
export type PhoneticSystem = Preferences["phonetic"];

export const profileSchema = z.object({
  displayName: displayNameSchema,
  country: countrySchema,
  startLevel: levelIdSchema,
});

/** `displayName` and `country` are null until Onboarding is done. */
export const userSchema = preferencesSchema.extend({
  id: z.uuid(),
  authId: z.string(),
  email: z.string(),
  role: z.enum(["learner", "editor"]),
  hasPassword: z.boolean(),
  displayName: z.string().nullable(),
  country: countrySchema.nullable(),
  startLevel: levelIdSchema,
  xp: z.int(),
  rank: rankSchema,
  streakDays: z.int(),
  lastStudyDate: z.iso.date().nullable(),
  createdAt: z.iso.datetime(),
});
export type User = z.infer<typeof userSchema>;

export const planSchema = z.enum(["monthly", "yearly"]);
export type Plan = z.infer<typeof planSchema>;

export const entitlementSchema = z.object({
  userId: z.uuid(),
  premium: z.boolean(),
  plan: planSchema.nullable(),
  status: z.enum(["none", "trial", "active", "grace", "expired"]),
  expiresAt: z.iso.datetime().nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const accountSchema = z.object({ user: userSchema, entitlement: entitlementSchema });
export type Account = z.infer<typeof accountSchema>;

export const getAccountEndpoint = defineEndpoint({
  method: "GET",
  path: "/me",
  summary: "Read the signed-in user and their entitlement",
  access: "learner",
  response: accountSchema,
});

export const updateAccountEndpoint = defineEndpoint({
  method: "PATCH",
  path: "/me",
  summary: "Change profile fields or preferences",
  access: "learner",
  body: profileSchema.extend(preferencesSchema.shape).partial(),
  response: accountSchema,
});

export const deleteAccountEndpoint = defineEndpoint({
  method: "DELETE",
  path: "/me",
  summary: "Delete the account with all its rows and files, and return it as it was",
  access: "learner",
  response: accountSchema,
});
