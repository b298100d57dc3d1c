import { getAbsoluteUrl } from "@/src/api/client";
import { findStoredMediaUri } from "@/src/downloads/mediaStore";

/** The URI from which a player reads the media at the API path `url`. */
export async function resolveMediaUri(url: string): Promise<string> {
  return (await findStoredMediaUri(url)) ?? getAbsoluteUrl(url);
}
