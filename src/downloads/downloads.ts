import type { LessonSummary } from "@tonada/core/contract/lesson";
import { isAxiosError } from "axios";
import { create } from "zustand";
import { getErrorMessage } from "@/src/api/errors";
import { i18n } from "@/src/i18n/i18n";
import { fetchLessonResources } from "./fetchResources";
import {
  changeDownloads,
  removeDownloads,
  saveManifest,
  useManifests,
  type Manifest,
} from "./manifests";

export type DownloadableLesson = Pick<LessonSummary, "id" | "version">;

interface DownloadQueue {
  /** The lessons still to download. The first one is in progress. */
  lessonIds: string[];
  /** How much of the first lesson is done, from 0 to 1. */
  fraction: number;
  /** The lessons that were queued when a download last failed. */
  failure: { lessonIds: string[]; message: string } | null;
}

export const useDownloadQueue = create<DownloadQueue>(() => ({
  lessonIds: [],
  fraction: 0,
  failure: null,
}));

let activeWorker: Promise<void> | null = null;

/** An older version still works offline, but is offered for download again. */
export function isLessonDownloaded(
  manifests: Record<string, Manifest>,
  { id, version }: DownloadableLesson,
): boolean {
  return (manifests[id]?.lesson?.version ?? 0) >= version;
}

function dequeueLessons(removedIds: string[]): void {
  useDownloadQueue.setState(({ lessonIds }) => ({
    lessonIds: lessonIds.filter((id) => !removedIds.includes(id)),
  }));
}

async function downloadFirstQueuedLesson(): Promise<void> {
  const [lessonId] = useDownloadQueue.getState().lessonIds;
  if (lessonId === undefined) return;
  await saveManifest(
    await fetchLessonResources(lessonId, (fraction) => useDownloadQueue.setState({ fraction })),
  );
  useDownloadQueue.setState({ fraction: 0 });
  dequeueLessons([lessonId]);
}

async function processQueue(): Promise<void> {
  try {
    while (useDownloadQueue.getState().lessonIds.length > 0)
      await changeDownloads(downloadFirstQueuedLesson);
  } catch (error) {
    const message = isAxiosError(error) ? getErrorMessage(error) : i18n.t("downloads.failed");
    useDownloadQueue.setState(({ lessonIds }) => ({
      lessonIds: [],
      fraction: 0,
      failure: { lessonIds, message },
    }));
  }
}

/** Queues the lessons that are not downloaded. A retry reuses the files that did arrive. */
export function downloadLessons(lessons: readonly DownloadableLesson[]): Promise<void> {
  const missingIds = lessons
    .filter((lesson) => !isLessonDownloaded(useManifests.getState(), lesson))
    .map(({ id }) => id);
  useDownloadQueue.setState(({ lessonIds }) => ({
    lessonIds: [...new Set([...lessonIds, ...missingIds])],
    failure: null,
  }));
  activeWorker ??= processQueue().finally(() => (activeWorker = null));
  return activeWorker;
}

/** The lesson in progress still finishes. */
export function stopDownloading(lessons: readonly DownloadableLesson[]): void {
  dequeueLessons(lessons.map(({ id }) => id));
}

export function removeLessonDownloads(lessons: readonly DownloadableLesson[]): Promise<void> {
  const lessonIds = new Set(lessons.map(({ id }) => id));
  return removeDownloads(({ id }) => lessonIds.has(id));
}

export function removeAllDownloads(): Promise<void> {
  useDownloadQueue.setState(useDownloadQueue.getInitialState());
  return removeDownloads(() => true);
}
