import { isLessonDownloaded, useDownloadQueue, type DownloadableLesson } from "./downloads";
import { sumResourceSizes, useManifests } from "./manifests";

export interface DownloadStatus {
  phase: "missing" | "downloading" | "failed" | "downloaded";
  downloadedCount: number;
  storedByteCount: number;
  /** From 0 to 1. */
  fraction: number;
  errorMessage: string | null;
}

/** The state of a lesson, a unit or a level on this device. */
export function useDownloadStatus(lessons: readonly DownloadableLesson[]): DownloadStatus {
  const manifests = useManifests();
  const queue = useDownloadQueue();
  const lessonIds = new Set(lessons.map(({ id }) => id));
  const downloadedCount = lessons.filter((lesson) => isLessonDownloaded(manifests, lesson)).length;
  const storedByteCount = sumResourceSizes(lessons.flatMap(({ id }) => manifests[id] ?? []));
  const activeFraction = lessonIds.has(queue.lessonIds[0] ?? "") ? queue.fraction : 0;
  const fraction = Math.min(1, (downloadedCount + activeFraction) / lessons.length);
  const status = { downloadedCount, storedByteCount, fraction, errorMessage: null };

  if (queue.lessonIds.some((id) => lessonIds.has(id))) return { ...status, phase: "downloading" };
  if (downloadedCount === lessons.length) return { ...status, phase: "downloaded" };
  if (queue.failure?.lessonIds.some((id) => lessonIds.has(id))) {
    return { ...status, phase: "failed", errorMessage: queue.failure.message };
  }
  return { ...status, phase: "missing" };
}
