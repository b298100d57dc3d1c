import type { OutgoingFile } from "./OutgoingFile";

export const EXPORT_METHOD: "share" | "download" = "download";

function createObjectUrl({ content, mimeType }: OutgoingFile): string {
  return URL.createObjectURL(new Blob([content], { type: mimeType }));
}

/** Hands `file` to the user through the browser's downloads. */
export async function exportFile(file: OutgoingFile): Promise<void> {
  const link = document.createElement("a");
  link.href = createObjectUrl(file);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Opens the browser's PDF viewer, which prints. Mobile browsers cannot print a PDF in a frame. */
export async function printPdf(file: OutgoingFile): Promise<void> {
  // The URL is not revoked, because the new tab reads it again when it prints or reloads.
  window.open(createObjectUrl(file));
}

export async function removeOutgoingFiles(): Promise<void> {
  // Object URLs are held in memory, so there are no cached files.
}
