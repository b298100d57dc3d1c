import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { showNotice } from "@/src/components/kit/Notice";
import { i18n } from "@/src/i18n/i18n";
import { openPrintDialog } from "./openPrintDialog";
import type { OutgoingFile } from "./OutgoingFile";

const DIRECTORY_NAME = "outgoing";

const TYPE_IDENTIFIERS = {
  "application/json": "public.json",
  "application/pdf": "com.adobe.pdf",
  "application/octet-stream": "public.data",
};

/** What `exportFile` does on this platform, for the label of its button. */
export const EXPORT_METHOD: "share" | "download" = "share";

/** The file is not deleted afterwards, because on Android the receiving app may read it later. */
function writeCacheFile({ name, content }: OutgoingFile): string {
  const file = new File(Paths.cache, DIRECTORY_NAME, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file.uri;
}

/** Hands `file` to the user through the system's share sheet. */
export async function exportFile(file: OutgoingFile): Promise<void> {
  const { mimeType } = file;
  // Not awaited: on iOS it never settles if the user picks a target and then cancels there.
  shareAsync(writeCacheFile(file), { mimeType, UTI: TYPE_IDENTIFIERS[mimeType] }).catch(() =>
    showNotice(i18n.t("common.unknownError"), "danger"),
  );
}

export async function printPdf(file: OutgoingFile): Promise<void> {
  await openPrintDialog({ uri: writeCacheFile(file) });
}

/** Deletes the cached copies of everything that was shared or printed. */
export async function removeOutgoingFiles(): Promise<void> {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}
