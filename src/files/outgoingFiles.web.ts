import type { OutgoingFile } from "./OutgoingFile";

export const EXPORT_METHOD: "share" | "download" = "download";

/** Kept until the next print, because removing it closes the print dialog. */
let printFrame: HTMLIFrameElement | null = null;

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

export async function printPdf(file: OutgoingFile): Promise<void> {
  if (printFrame) {
    URL.revokeObjectURL(printFrame.src);
    printFrame.remove();
  }
  const frame = document.createElement("iframe");
  frame.hidden = true;
  frame.src = createObjectUrl(file);
  frame.addEventListener("load", () => frame.contentWindow?.print());
  document.body.append(frame);
  printFrame = frame;
}
