import type { LastChange } from "@tonada/core/contract/editor/studio";
import { formatDateAndTime } from "@/src/i18n/formatDate";
import { i18n } from "@/src/i18n/i18n";

/** `Marta, 8 de enero, 17:30`. */
export function formatLastChange({ editorName, updatedAt }: LastChange): string {
  return i18n.t("studio.review.lastChange", {
    editorName: editorName ?? i18n.t("studio.review.unknownEditor"),
    date: formatDateAndTime(updatedAt),
  });
}
