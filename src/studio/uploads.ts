import {
  MAX_TAKE_BYTES,
  MAX_TAKE_MEGABYTES,
  uploadTakeEndpoint,
  type TakePart,
} from "@tonada/core/contract/editor/studio";
import { toFormData, type AxiosRequestConfig } from "axios";
import pLimit from "p-limit";
import { v4 as createUuid } from "uuid";
import { create } from "zustand";
import { callEndpoint } from "@/src/api/client";
import { getErrorMessage, isTemporaryError } from "@/src/api/errors";
import { refreshStudioQueries } from "@/src/api/studio";
import { i18n } from "@/src/i18n/i18n";

interface TakeTarget {
  subjectId: string;
  part: TakePart;
}

interface NewUpload extends TakeTarget {
  name: string;
  content: Blob;
}

export interface Upload extends NewUpload {
  id: string;
  /** From 0 to 1. */
  fraction: number;
  failure: { message: string; canRetry: boolean } | null;
}

/** The takes that the server does not have yet. They upload while the teacher records the next. */
export const useUploads = create<{ uploads: Upload[]; doneCount: number }>(() => ({
  uploads: [],
  doneCount: 0,
}));

/** In order, so that a retake never arrives before the take that it replaces. */
const runInOrder = pLimit(1);

window.addEventListener("beforeunload", (event) => {
  const { uploads } = useUploads.getState();
  if (uploads.some(({ failure }) => !failure || failure.canRetry)) event.preventDefault();
});

function updateUpload(id: string, changes: Partial<Upload>): void {
  useUploads.setState(({ uploads }) => ({
    uploads: uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
  }));
}

export function removeUpload({ id }: Upload): void {
  useUploads.setState(({ uploads }) => ({ uploads: uploads.filter((upload) => upload.id !== id) }));
}

async function sendUpload(upload: Upload): Promise<void> {
  const { id, subjectId, part, content } = upload;
  const config: AxiosRequestConfig = {
    data: toFormData({ [uploadTakeEndpoint.fileField]: content }),
    timeout: 0,
    onUploadProgress: ({ progress = 0 }) => updateUpload(id, { fraction: progress }),
  };
  try {
    await callEndpoint(uploadTakeEndpoint, { params: { id: subjectId, part } }, config);
  } catch (error) {
    const failure = { message: getErrorMessage(error), canRetry: isTemporaryError(error) };
    return updateUpload(id, { failure });
  }
  removeUpload(upload);
  useUploads.setState(({ doneCount }) => ({ doneCount: doneCount + 1 }));
  return refreshStudioQueries();
}

export function startUpload(upload: Upload): void {
  updateUpload(upload.id, { fraction: 0, failure: null });
  void runInOrder(sendUpload, upload);
}

export function addUpload(newUpload: NewUpload): void {
  const message = i18n.t("studio.uploads.tooLarge", { megabytes: MAX_TAKE_MEGABYTES });
  const failure = newUpload.content.size > MAX_TAKE_BYTES ? { message, canRetry: false } : null;
  const upload = { ...newUpload, id: createUuid(), fraction: 0, failure };
  useUploads.setState(({ uploads }) => ({ uploads: [...uploads, upload] }));
  if (!failure) startUpload(upload);
}

export function isUploading({ subjectId, part }: TakeTarget): boolean {
  const { uploads } = useUploads.getState();
  return uploads.some(
    (upload) => upload.subjectId === subjectId && upload.part === part && !upload.failure,
  );
}
