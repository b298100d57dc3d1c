/** Kept until the next print, because removing it closes the print dialog. */
let printFrame: HTMLIFrameElement | null = null;

/** In a browser expo-print ignores `html` and prints the app's own page, so a frame prints it. */
export async function printHtml(html: string): Promise<void> {
  printFrame?.remove();
  const frame = document.createElement("iframe");
  // Some browsers print a blank page from a frame with `display: none`.
  frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0; visibility: hidden";
  frame.srcdoc = html;
  frame.addEventListener("load", () => frame.contentWindow?.print());
  document.body.append(frame);
  printFrame = frame;
}
