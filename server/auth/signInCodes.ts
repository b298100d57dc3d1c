import { SIGN_IN_CODE_LENGTH } from "@tonada/core/contract/auth";
import { addMinutes } from "date-fns/addMinutes";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import { randomInt } from "node:crypto";
import type { ServerContext } from "../context";
import { hashWithSecret } from "../hashing";
import { ApiError } from "../http/ApiError";
import type { MailMessage } from "../mail/mailer";
import { signInCodes } from "./tables";

export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPTS = 5;

function hashCode({ settings }: ServerContext, email: string, code: string): string {
  return hashWithSecret(settings.TOKEN_SECRET, `sign-in-code:${email}:${code}`);
}

function buildCodeMessage(email: string, code: string): MailMessage {
  const paragraphs = [
    "¡Hola!",
    `Tu código para entrar en Tonada es ${code}`,
    `Sirve una sola vez y vence en ${CODE_LIFETIME_MINUTES} minutos. No lo compartas con nadie.`,
    "Si no lo pediste, puedes ignorar este correo.",
    "Mango y Lichi",
  ];
  return { to: email, subject: `${code} es tu código de Tonada`, text: paragraphs.join("\n\n") };
}

/** Replaces any earlier code of `email`, unless the message cannot be sent. */
export async function sendSignInCode(context: ServerContext, email: string): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
  await context.mailer.sendMessage(buildCodeMessage(email, code));
  const row = {
    email,
    codeHash: hashCode(context, email, code),
    attemptCount: 0,
    expiresAt: addMinutes(context.clock.now(), CODE_LIFETIME_MINUTES),
  };
  await context.database
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.email, set: row });
}

/** Throws a 401 unless `code` is valid. Each statement is atomic, so concurrent attempts count. */
export async function consumeSignInCode(
  context: ServerContext,
  email: string,
  code: string,
): Promise<void> {
  const { database, clock } = context;
  const matchesEmail = eq(signInCodes.email, email);
  const attempt = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        matchesEmail,
        gt(signInCodes.expiresAt, clock.now()),
        lt(signInCodes.attemptCount, MAX_CODE_ATTEMPTS),
      ),
    );
  if (attempt.rowCount === 0) {
    throw new ApiError(401, "code_expired", "Ese código ya no sirve. Pide uno nuevo.");
  }
  const deletion = await database
    .delete(signInCodes)
    .where(and(matchesEmail, eq(signInCodes.codeHash, hashCode(context, email, code))));
  if (deletion.rowCount === 0) {
    throw new ApiError(401, "wrong_code", "El código no es correcto. Revisa el último correo.");
  }
}
