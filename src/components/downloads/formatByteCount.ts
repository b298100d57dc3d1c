import { i18n } from "@/src/i18n/i18n";

/** `2,4 MB`, rounded up so that a small download does not read as 0. */
export function formatByteCount(byteCount: number): string {
  const megabytes = Math.ceil(byteCount / 100_000) / 10;
  return i18n.t("downloads.megabytes", { megabytes: megabytes.toLocaleString(i18n.language) });
}
