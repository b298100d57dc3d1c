import { getCharacterEndpoint } from "@tonada/core/contract/character";
import type { Endpoint, EndpointInput, EndpointResponse } from "@tonada/core/contract/endpoint";
import { getLessonEndpoint } from "@tonada/core/contract/lesson";
import { getVideoEndpoint } from "@tonada/core/contract/media";
import { getDictionaryEntryEndpoint } from "@tonada/core/contract/word";
import {
  planLessonDownload,
  planWordDownload,
  type DownloadPlan,
} from "@tonada/core/course/downloadPlan";
import { listTaughtWords } from "@tonada/core/course/taughtWords";
import { indexByKey } from "@tonada/core/rules/learnerState";
import pLimit from "p-limit";
import { callEndpoint } from "@/src/api/client";
import { getErrorStatus } from "@/src/api/errors";
import { getResponseKey, responseStore } from "@/src/api/storedResponses";
import type { Manifest, ResourceSizes } from "./manifests";
import { getMediaKey, type MediaFile } from "./mediaFile";
import { storeMedia } from "./mediaStore";

const MAX_CONCURRENT_REQUESTS = 4;

type Task = () => Promise<void>;

// Each `fetch…` function stores a resource on the device and records its size in `sizes`.

async function fetchResponse<E extends Endpoint>(
  sizes: ResourceSizes,
  endpoint: E,
  input: EndpointInput<E>,
): Promise<EndpointResponse<E>> {
  const response = await callEndpoint(endpoint, input);
  // Parsed, so that a captive portal's page is never kept as a download.
  const json = JSON.stringify(endpoint.response?.parse(response));
  const key = getResponseKey(endpoint, input);
  await responseStore.setItem(key, json);
  sizes[key] = json.length;
  return response;
}

async function fetchCharacter(sizes: ResourceSizes, hanzi: string): Promise<void> {
  const input = { params: { hanzi } };
  const key = getResponseKey(getCharacterEndpoint, input);
  const storedJson = await responseStore.getItem(key);
  if (storedJson !== null) {
    sizes[key] = storedJson.length;
    return;
  }
  await fetchResponse(sizes, getCharacterEndpoint, input).catch((error: unknown) => {
    // A few rare characters have no stroke data.
    if (getErrorStatus(error) !== 404) throw error;
  });
}

async function fetchMedia(sizes: ResourceSizes, media: MediaFile): Promise<void> {
  await storeMedia(media);
  sizes[getMediaKey(media.url)] = media.byteCount;
}

async function fetchVideo(sizes: ResourceSizes, id: string): Promise<void> {
  await fetchMedia(sizes, await fetchResponse(sizes, getVideoEndpoint, { params: { id } }));
}

async function fetchDictionaryEntry(sizes: ResourceSizes, id: string): Promise<DownloadPlan> {
  return planWordDownload(
    await fetchResponse(sizes, getDictionaryEntryEndpoint, { params: { id } }),
  );
}

function listPlanTasks(sizes: ResourceSizes, plans: DownloadPlan[]): Task[] {
  const characters = new Set(plans.flatMap((plan) => plan.characters));
  const recordings = indexByKey(
    plans.flatMap((plan) => plan.recordings),
    "url",
  );
  return [
    ...[...characters].map((hanzi) => () => fetchCharacter(sizes, hanzi)),
    ...[...recordings.values()].map((recording) => () => fetchMedia(sizes, recording)),
  ];
}

async function runTasks(tasks: Task[], onProgress?: (fraction: number) => void): Promise<void> {
  const limit = pLimit(MAX_CONCURRENT_REQUESTS);
  let doneCount = 0;
  const runTask = async (task: Task): Promise<void> => {
    await limit(task);
    doneCount += 1;
    onProgress?.(doneCount / tasks.length);
  };
  // After a failure, the tasks that have not started are dropped.
  await Promise.all(tasks.map(runTask)).finally(limit.clearQueue);
}

export async function fetchWordResources(id: string): Promise<Manifest> {
  const sizes: ResourceSizes = {};
  await runTasks(listPlanTasks(sizes, [await fetchDictionaryEntry(sizes, id)]));
  return { id, lesson: null, resourceSizes: sizes };
}

export async function fetchLessonResources(
  id: string,
  onProgress: (fraction: number) => void,
): Promise<Manifest> {
  const sizes: ResourceSizes = {};
  const bundle = await fetchResponse(sizes, getLessonEndpoint, { params: { id } });
  const taughtWords = listTaughtWords(bundle);
  const wordPlans = await Promise.all(
    taughtWords.map((word) => fetchDictionaryEntry(sizes, word.id)),
  );
  const videoTasks = taughtWords.flatMap(({ videoId }) =>
    videoId ? () => fetchVideo(sizes, videoId) : [],
  );
  await runTasks(
    [...videoTasks, ...listPlanTasks(sizes, [planLessonDownload(bundle), ...wordPlans])],
    onProgress,
  );
  const { levelId, version } = bundle.lesson;
  return { id, lesson: { levelId, version }, resourceSizes: sizes };
}
