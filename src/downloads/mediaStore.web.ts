import axios from "axios";
import { createStore, del, get, keys, set } from "idb-keyval";
import { getAbsoluteUrl } from "@/src/api/client";
import { assertByteCount, getMediaKey, type MediaFile } from "./mediaFile";

const blobStore = createStore("tonada.downloaded-media", "blobs");
const objectUrls = new Map<string, string>();

export async function findStoredMediaUri(url: string): Promise<string | null> {
  const key = getMediaKey(url);
  const blob = await get<Blob>(key, blobStore);
  if (!blob) return null;
  const objectUrl = objectUrls.get(key) ?? URL.createObjectURL(blob);
  objectUrls.set(key, objectUrl);
  return objectUrl;
}

/** Does nothing if the file is stored already. */
export async function storeMedia(media: MediaFile): Promise<void> {
  const key = getMediaKey(media.url);
  if (await get(key, blobStore)) return;
  const { data: blob } = await axios.get<Blob>(getAbsoluteUrl(media.url), { responseType: "blob" });
  assertByteCount(media, blob.size);
  await set(key, blob, blobStore);
}

export function listMediaKeys(): Promise<string[]> {
  return keys<string>(blobStore);
}

export async function removeMedia(key: string): Promise<void> {
  URL.revokeObjectURL(objectUrls.get(key) ?? "");
  objectUrls.delete(key);
  await del(key, blobStore);
}
