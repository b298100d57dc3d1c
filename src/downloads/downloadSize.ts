import type { UseQueryOptions } from "@tanstack/react-query";
import { getVideoEndpoint } from "@tonada/core/contract/media";
import {
  planLessonDownload,
  planWordDownload,
  type DownloadPlan,
} from "@tonada/core/course/downloadPlan";
import { listTaughtWords } from "@tonada/core/course/taughtWords";
import { callEndpoint } from "@/src/api/client";
import { getLessonQuery } from "@/src/api/lessons";
import { queryClient } from "@/src/api/queryClient";
import type { DownloadableLesson } from "./downloads";
import { sumResourceSizes, type ResourceSizes } from "./manifests";

const MAX_SAMPLE_SIZE = 10;
const TYPICAL_CHARACTER_BYTES = 3000;
const TYPICAL_DICTIONARY_ENTRY_BYTES = 7000;

interface LessonMeasurement {
  resourceSizes: ResourceSizes;
  /** Without the sounds and strokes of words that other lessons teach. */
  ownByteCount: number;
}

function measurePlan({ recordings, characters }: DownloadPlan): { resourceSizes: ResourceSizes } {
  const resourceSizes = Object.fromEntries([
    ...recordings.map(({ url, byteCount }) => [url, byteCount]),
    ...characters.map((hanzi) => [hanzi, TYPICAL_CHARACTER_BYTES]),
  ]);
  return { resourceSizes };
}

async function measureLesson({ id }: DownloadableLesson): Promise<LessonMeasurement> {
  const bundle = await queryClient.fetchQuery(getLessonQuery(id));
  const words = listTaughtWords(bundle);
  const videos = await Promise.all(
    words.flatMap(({ videoId }) =>
      videoId ? callEndpoint(getVideoEndpoint, { params: { id: videoId } }) : [],
    ),
  );
  const textByteCount =
    JSON.stringify(bundle).length + words.length * TYPICAL_DICTIONARY_ENTRY_BYTES;
  const unsharedByteCount = videos.reduce((sum, video) => sum + video.byteCount, textByteCount);
  const wordPlans = words.map((word) => planWordDownload({ ...bundle, word, sentences: [] }));
  return {
    resourceSizes: {
      ...measurePlan(planLessonDownload(bundle)).resourceSizes,
      [id]: unsharedByteCount,
    },
    ownByteCount: unsharedByteCount + sumResourceSizes(wordPlans.map(measurePlan)),
  };
}

/** Measures a unit's lessons, and extrapolates a level from an evenly spaced sample. */
async function estimateByteCount(lessons: readonly DownloadableLesson[]): Promise<number> {
  const stride = Math.ceil(lessons.length / MAX_SAMPLE_SIZE);
  const sample = await Promise.all(
    lessons.filter((_, index) => index % stride === 0).map(measureLesson),
  );
  const meanOwnByteCount =
    sample.reduce((sum, lesson) => sum + lesson.ownByteCount, 0) / sample.length;
  return sumResourceSizes(sample) + (lessons.length - sample.length) * meanOwnByteCount;
}

export function getDownloadSizeQuery(
  lessons: readonly DownloadableLesson[],
): UseQueryOptions<number> {
  return {
    queryKey: ["downloadSize", lessons[0]?.id, lessons.length],
    queryFn: () => estimateByteCount(lessons),
    staleTime: Infinity,
  };
}
