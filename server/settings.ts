import { existsSync } from "node:fs";
import { z } from "zod";
import { resolveProjectPath } from "./paths";
import { StartupError } from "./startup";

const directorySchema = z.string().transform(resolveProjectPath);
const imageFileSchema = z
  .string()
  .regex(/\.(png|jpe?g)$/i, "Expected a PNG or JPEG file")
  .transform(resolveProjectPath)
  .refine(existsSync, "File not found");
const webUrlSchema = z.url({ protocol: /^https?$/ });
const listSchema = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));

/** The keys are the names of the environment variables. docs/server.md describes each one. */
export const settingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  TOKEN_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes("@"),
  PUBLIC_URL: webUrlSchema.optional(),
  TERMS_URL: webUrlSchema.optional(),
  PRIVACY_URL: webUrlSchema.optional(),
  SCHOOL_NAME: z.string().max(60).default("Escuela Tonada"),
  DIPLOMA_SIGNER_NAME: z.string().max(80).optional(),
  DIPLOMA_SIGNER_TITLE: z.string().max(60).default("Dirección académica"),
  DIPLOMA_SIGNATURE_FILE: imageFileSchema.optional(),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  CORS_ORIGINS: listSchema.pipe(z.array(z.url())).default([]),
  TRUSTED_PROXIES: listSchema.default([]),
  RATE_LIMIT_FACTOR: z.coerce.number().positive().default(1),
  SCORER_THREAD_COUNT: z.coerce.number().int().min(1).default(2),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
  MEDIA_DIRECTORY: directorySchema.prefault(".data/media"),
  FFMPEG_PATH: z.string().default("ffmpeg"),
  FFPROBE_PATH: z.string().default("ffprobe"),
  COURSE_DIRECTORY: directorySchema.prefault("course"),
  WEB_DIRECTORY: directorySchema.optional(),
  VOICES_DIRECTORY: directorySchema.optional(),
  VOICES_BASE_URL: z.url().default("https://raw.githubusercontent.com"),
});
export type Settings = z.infer<typeof settingsSchema>;

export type Environment = Record<string, string | undefined>;

/** `schema` is `settingsSchema`, or the part of it that a command needs. An empty value is unset. */
export function parseSettings<T>(schema: z.ZodType<T>, environment: Environment): T {
  const variables = Object.entries(environment).filter(([, value]) => value !== "");
  const result = schema.safeParse(Object.fromEntries(variables), {
    error: (issue) => (issue.input === undefined ? "Required" : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${path.join(".")}: ${message}`);
  throw new StartupError(["Invalid environment variables:", ...lines].join("\n"));
}
