import pLimit from "p-limit";
import { create } from "zustand";
import { responseStore } from "@/src/api/storedResponses";
import { createDocumentStore } from "@/src/storage/createDocumentStore";
import { readJsonDocument } from "@/src/storage/readJsonDocument";
import { listMediaKeys, removeMedia } from "./mediaStore";

/** The size in bytes of each stored response and media file, by key. Downloads share them. */
export type ResourceSizes = Record<string, number>;

/** Written after its last resource, so a download without a manifest is not finished. */
export interface Manifest {
  /** The id of a lesson, or of a word that is kept for review. */
  id: string;
  /** Null for a word. */
  lesson: { levelId: number; version: number } | null;
  resourceSizes: ResourceSizes;
}

const manifestStore = createDocumentStore("download-manifests");

/** By id. Empty until the first `changeDownloads`. */
export const useManifests = create<Record<string, Manifest>>(() => ({}));

const runExclusively = pLimit(1);
let areManifestsLoaded = false;

async function loadManifests(): Promise<void> {
  const keys = await manifestStore.listKeys();
  const manifests = await Promise.all(
    keys.map((key) => readJsonDocument<Manifest>(manifestStore, key)),
  );
  publishManifests(manifests.filter((manifest) => manifest !== null));
  areManifestsLoaded = true;
}

function publishManifests(manifests: Manifest[]): void {
  useManifests.setState(
    Object.fromEntries(manifests.map((manifest) => [manifest.id, manifest])),
    true,
  );
}

/** Runs one change at a time, so that a removal never takes the files of a download in progress. */
export function changeDownloads<Result>(change: () => Promise<Result>): Promise<Result> {
  return runExclusively(async () => {
    if (!areManifestsLoaded) await loadManifests();
    return change();
  });
}

export function listManifests(): Promise<Manifest[]> {
  return changeDownloads(async () => Object.values(useManifests.getState()));
}

/** Call it inside `changeDownloads`. */
export async function saveManifest(manifest: Manifest): Promise<void> {
  await manifestStore.setItem(manifest.id, JSON.stringify(manifest));
  useManifests.setState({ [manifest.id]: manifest });
}

export function mergeResourceSizes(downloads: Pick<Manifest, "resourceSizes">[]): ResourceSizes {
  return Object.assign({}, ...downloads.map(({ resourceSizes }) => resourceSizes));
}

/** A resource that several downloads share counts once. */
export function sumResourceSizes(downloads: Pick<Manifest, "resourceSizes">[]): number {
  return Object.values(mergeResourceSizes(downloads)).reduce((sum, size) => sum + size, 0);
}

async function removeUnusedResources(): Promise<void> {
  const usedResources = mergeResourceSizes(Object.values(useManifests.getState()));
  const isUnused = (key: string): boolean => !(key in usedResources);
  await Promise.all(
    (await responseStore.listKeys()).filter(isUnused).map(responseStore.removeItem),
  );
  await Promise.all((await listMediaKeys()).filter(isUnused).map(removeMedia));
}

/** Also removes what interrupted downloads left behind. */
export function removeDownloads(shouldRemove: (manifest: Manifest) => boolean): Promise<void> {
  return changeDownloads(async () => {
    const manifests = Object.values(useManifests.getState());
    await Promise.all(manifests.filter(shouldRemove).map(({ id }) => manifestStore.removeItem(id)));
    publishManifests(manifests.filter((manifest) => !shouldRemove(manifest)));
    await removeUnusedResources();
  });
}
