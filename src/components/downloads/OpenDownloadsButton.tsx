import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getLessonListQuery } from "@/src/api/lessons";
import { Button } from "@/src/components/kit/Button";
import { isLessonDownloaded } from "@/src/downloads/downloads";
import { useManifests } from "@/src/downloads/manifests";
import { openDownloads, type DownloadScope } from "./downloadLinks";

/** The course map's way into the downloads of a level or a unit. */
export function OpenDownloadsButton({ levelId, unitNumber }: DownloadScope): ReactNode {
  const { t } = useTranslation();
  const levelLessons =
    useQuery({ ...getLessonListQuery(levelId), refetchOnMount: false }).data ?? [];
  const lessons = levelLessons.filter(
    (lesson) => unitNumber === undefined || lesson.unitNumber === unitNumber,
  );
  const isDownloaded = useManifests((manifests) =>
    lessons.every((lesson) => isLessonDownloaded(manifests, lesson)),
  );
  if (lessons.length === 0) return null;
  const openLabel = t(unitNumber === undefined ? "downloads.openLevel" : "downloads.openUnit");
  return (
    <Button
      variant="secondary"
      icon={isDownloaded ? "checkmark-circle-outline" : "download-outline"}
      label={isDownloaded ? t("downloads.manage") : openLabel}
      onPress={() => openDownloads({ levelId, unitNumber })}
    />
  );
}
