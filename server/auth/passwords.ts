import { hash, verify } from "@node-rs/argon2";

/** Argon2id with the library's defaults. NFKC makes "ñ" the same on every keyboard. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize("NFKC"));
}

/** Takes as long when `passwordHash` is null, so timing does not reveal which accounts exist. */
export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  if (passwordHash !== null) return verify(passwordHash, password.normalize("NFKC"));
  await hashPassword(password);
  return false;
}
