export interface MediaFile {
  /** A path on the API's origin. */
  url: string;
  byteCount: number;
}

/** The server's file names are unique. A signed URL's query changes, so it is left out. */
export function getMediaKey(url: string): string {
  return url.split("?")[0]?.split("/").at(-1) ?? url;
}

/** Catches a truncated body, and a captive portal's page. */
export function assertByteCount({ url, byteCount }: MediaFile, receivedByteCount: number): void {
  if (receivedByteCount === byteCount) return;
  throw new Error(`Expected ${byteCount} bytes of ${getMediaKey(url)}, got ${receivedByteCount}`);
}
