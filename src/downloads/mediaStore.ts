import { Directory, File, Paths } from "expo-file-system";
import { v4 as createUuid } from "uuid";
import { getAbsoluteUrl } from "@/src/api/client";
import { assertByteCount, getMediaKey, type MediaFile } from "./mediaFile";

const DIRECTORY_NAME = "downloaded-media";

function getStoredFile(key: string): File {
  return new File(Paths.document, DIRECTORY_NAME, key);
}

export async function findStoredMediaUri(url: string): Promise<string | null> {
  const file = getStoredFile(getMediaKey(url));
  return file.exists ? file.uri : null;
}

/** Does nothing if the file is stored already. */
export async function storeMedia(media: MediaFile): Promise<void> {
  const file = getStoredFile(getMediaKey(media.url));
  if (file.exists) return;
  // Android streams into the destination, so a failed download would leave part of a file there.
  const temporaryFile = new File(Paths.cache, `${createUuid()}.download`);
  await File.downloadFileAsync(getAbsoluteUrl(media.url), temporaryFile);
  assertByteCount(media, temporaryFile.size);
  file.parentDirectory.create({ idempotent: true });
  if (file.exists) temporaryFile.delete();
  else temporaryFile.move(file);
}

export async function listMediaKeys(): Promise<string[]> {
  const directory = new Directory(Paths.document, DIRECTORY_NAME);
  return directory.exists ? directory.list().map(({ name }) => name) : [];
}

export async function removeMedia(key: string): Promise<void> {
  getStoredFile(key).delete();
}
