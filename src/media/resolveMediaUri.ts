import { getAbsoluteUrl } from "@/src/api/client";

/** The URI from which a player reads the media at the API path `url`. */
export async function resolveMediaUri(url: string): Promise<string> {
  return getAbsoluteUrl(url);
}
