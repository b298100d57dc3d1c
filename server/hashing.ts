import { createHash, createHmac } from "node:crypto";

/** The first 128 bits of SHA-256, in hex. */
export function hashContent(content: string | Uint8Array): string {
  return createHash("sha256").update(content).digest("hex").slice(0, 32);
}

/** HMAC-SHA256 in hex, for values so short that a plain hash could be reversed by enumeration. */
export function hashWithSecret(secret: string, text: string): string {
  return createHmac("sha256", secret).update(text).digest("hex");
}
