import { listIndexes } from "@tonada/core/course/collections";
import { randomInt } from "node:crypto";
import type { DiplomaRow } from "./tables";

/** What a diploma states. */
export type DiplomaFacts = Omit<DiplomaRow, "id" | "fileName">;

export const DISCLAIMER =
  "Este diploma lo expide la escuela. No es el certificado oficial del examen HSK.";

/** Crockford's base 32, which omits the letters that resemble digits. */
const SERIAL_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
const SERIAL_GROUP_COUNT = 4;
const SERIAL_GROUP_LENGTH = 4;

function createSerialGroup(): string {
  return listIndexes(SERIAL_GROUP_LENGTH)
    .map(() => SERIAL_ALPHABET.charAt(randomInt(SERIAL_ALPHABET.length)))
    .join("");
}

/** 80 random bits, such as `7K2M-Q9XD-04TB-HW5E`. */
export function createSerial(): string {
  return listIndexes(SERIAL_GROUP_COUNT).map(createSerialGroup).join("-");
}

export function formatIssueDate({ issuedAt, timeZone }: DiplomaFacts): string {
  return issuedAt.toLocaleDateString("es", { dateStyle: "long", timeZone });
}
