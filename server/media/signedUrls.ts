import { getProtectedFileEndpoint } from "@tonada/core/contract/mediaFile";
import { secondsInHour } from "date-fns/constants";
import { getUnixTime } from "date-fns/getUnixTime";
import { timingSafeEqual } from "node:crypto";
import type { ServerContext } from "../context";
import { hashWithSecret } from "../hashing";
import { ApiError } from "../http/ApiError";

type SigningContext = Pick<ServerContext, "settings" | "clock">;

function computeSignature({ settings }: SigningContext, fileName: string, expires: number): string {
  return hashWithSecret(settings.TOKEN_SECRET, `protected-file:${fileName}:${expires}`);
}

/** Valid for one to two hours. The URL is the same within a clock hour, so clients can cache it. */
export function signFileUrl(context: SigningContext, fileName: string): string {
  const hourIndex = Math.floor(getUnixTime(context.clock.now()) / secondsInHour);
  const expires = (hourIndex + 2) * secondsInHour;
  const filePath = getProtectedFileEndpoint.path.replace(":fileName", fileName);
  return `${filePath}?expires=${expires}&signature=${computeSignature(context, fileName, expires)}`;
}

/** Returns the seconds until the URL expires. Throws a 403 when it is expired or altered. */
export function verifyFileUrl(
  context: SigningContext,
  fileName: string,
  { expires, signature }: { expires: number; signature: string },
): number {
  const expected = Buffer.from(computeSignature(context, fileName, expires));
  const actual = Buffer.from(signature);
  const isAuthentic = actual.length === expected.length && timingSafeEqual(actual, expected);
  const remainingSec = expires - getUnixTime(context.clock.now());
  if (isAuthentic && remainingSec > 0) return remainingSec;
  throw new ApiError(403, "link_expired", "Este enlace ya no es válido. Vuelve a abrir el video.");
}
