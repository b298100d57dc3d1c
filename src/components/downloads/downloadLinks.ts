import { router } from "expo-router";
import type { LinkItem } from "@/src/components/kit/LinkList";
import { sumResourceSizes, type Manifest } from "@/src/downloads/manifests";
import { i18n } from "@/src/i18n/i18n";
import { formatByteCount } from "./formatByteCount";

export interface DownloadScope {
  levelId: number;
  /** Absent for the whole level. */
  unitNumber?: number;
}

export function openDownloads({ levelId, unitNumber }: DownloadScope): void {
  router.push({ pathname: "/downloads", params: { levelId, unitNumber } });
}

/** `manifests` are those of the lessons in `scope`. */
export function buildDownloadLink(
  label: string,
  scope: DownloadScope,
  manifests: Manifest[],
): LinkItem {
  const size = formatByteCount(sumResourceSizes(manifests));
  const isEmpty = manifests.length === 0;
  return {
    icon: isEmpty ? "cloud-outline" : "phone-portrait-outline",
    label,
    hint: isEmpty
      ? i18n.t("downloads.notDownloaded")
      : i18n.t("downloads.stored", { count: manifests.length, size }),
    onPress: () => openDownloads(scope),
  };
}
