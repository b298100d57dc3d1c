import { openPrintDialog } from "./openPrintDialog";

/** In points, for iOS. Android takes the margins from the document's `@page` rule. */
const PAGE_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

export function printHtml(html: string): Promise<void> {
  return openPrintDialog({ html, margins: PAGE_MARGINS });
}
