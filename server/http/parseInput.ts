import { z } from "zod";
import { ApiError } from "./ApiError";

const { localeError } = z.locales.es();

/** Used only for an issue whose schema has no message of its own. */
const describeIssue: z.core.$ZodErrorMap = (issue) => {
  const field = issue.path?.join(".");
  if (!field) return "Los datos enviados no son válidos.";
  if (issue.input === undefined) return `Falta el dato «${field}».`;
  return `El dato «${field}» no es válido. ${localeError(issue)}.`;
};

/** Throws a 400 with the first issue's message, in Spanish. */
export function parseInput<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input, { error: describeIssue });
  if (result.success) return result.data;
  throw new ApiError(400, "invalid_input", result.error.issues[0]?.message ?? "");
}
