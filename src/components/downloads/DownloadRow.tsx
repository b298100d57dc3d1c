import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/components/kit/AppText";
import { ErrorText } from "@/src/components/kit/ErrorText";
import { IconButton } from "@/src/components/kit/IconButton";
import { Column, Row } from "@/src/components/kit/Layout";
import { ProgressBar } from "@/src/components/kit/ProgressBar";
import {
  downloadLessons,
  removeLessonDownloads,
  stopDownloading,
  type DownloadableLesson,
} from "@/src/downloads/downloads";
import { getDownloadSizeQuery } from "@/src/downloads/downloadSize";
import { useDownloadStatus, type DownloadStatus } from "@/src/downloads/useDownloadStatus";
import { formatByteCount } from "./formatByteCount";

const ACTIONS = {
  missing: { icon: "download-outline", run: downloadLessons },
  failed: { icon: "refresh-outline", run: downloadLessons },
  downloading: { icon: "stop-outline", run: stopDownloading },
} as const;

interface DownloadRowProps {
  title: string;
  /** Drawn instead of `title`. */
  children?: ReactNode;
  lessons: readonly DownloadableLesson[];
}

function useStatusText(lessons: readonly DownloadableLesson[], status: DownloadStatus): string {
  const { t } = useTranslation();
  const { phase, downloadedCount, fraction } = status;
  const estimate = useQuery({ ...getDownloadSizeQuery(lessons), enabled: downloadedCount === 0 });
  const size = formatByteCount(status.storedByteCount);

  if (phase === "downloading")
    return t("downloads.downloading", { percent: Math.floor(fraction * 100) });
  if (phase === "downloaded") return t("downloads.downloaded", { size });
  if (downloadedCount > 0)
    return t("downloads.partial", { downloadedCount, lessonCount: lessons.length, size });
  if (estimate.data !== undefined)
    return t("downloads.estimate", { size: formatByteCount(estimate.data) });
  return t(estimate.isError ? "downloads.notDownloaded" : "downloads.estimating");
}

/** A lesson, a unit or a level, with its size and the buttons to download or remove it. */
export function DownloadRow({ title, children, lessons }: DownloadRowProps): ReactNode {
  const { t } = useTranslation();
  const status = useDownloadStatus(lessons);
  const statusText = useStatusText(lessons, status);
  const { phase } = status;
  return (
    <Column gap="small">
      <Row gap="small">
        <Column gap="tight" grows>
          {children ?? <AppText variant="strong">{title}</AppText>}
          <AppText variant="small" color={phase === "downloaded" ? "success" : undefined}>
            {statusText}
          </AppText>
        </Column>
        {phase !== "downloading" && status.storedByteCount > 0 && (
          <IconButton
            icon="trash-outline"
            accessibilityLabel={t("downloads.actions.remove", { title })}
            onPress={() => void removeLessonDownloads(lessons)}
          />
        )}
        {phase !== "downloaded" && (
          <IconButton
            icon={ACTIONS[phase].icon}
            accessibilityLabel={t(`downloads.actions.${phase}`, { title })}
            onPress={() => void ACTIONS[phase].run(lessons)}
          />
        )}
      </Row>
      {phase === "downloading" && (
        <ProgressBar fraction={status.fraction} accessibilityLabel={title} />
      )}
      <ErrorText message={status.errorMessage} />
    </Column>
  );
}
