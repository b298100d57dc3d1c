import type {
  RenderKind,
  RenderStatus,
  StudioQueue,
  StudioStage,
  TakePart,
} from "../contract/editor/studio";

/** In playing order. */
export const VIDEO_PARTS = ["spanish", "native"] as const;

export const UNFINISHED_STATUSES: readonly RenderStatus[] = ["queued", "processing"];

/** A subject has at most one render of each kind that was never published. */
export const UNPUBLISHED_STATUSES: readonly RenderStatus[] = [
  ...UNFINISHED_STATUSES,
  "failed",
  "draft",
];

export interface SubjectProgress {
  parts: readonly TakePart[];
  renders: readonly { status: RenderStatus }[];
  /** Learners already get a video or a recording, whichever the queue is for. */
  hasMedia: boolean;
}

export function getQueueKind(queue: StudioQueue): RenderKind {
  return queue === "video" ? "video" : "audio";
}

export function getPartKind(part: TakePart): RenderKind {
  return part === "audio" ? "audio" : "video";
}

export function isUnfinished({ status }: { status: RenderStatus }): boolean {
  return UNFINISHED_STATUSES.includes(status);
}

export function isInStage(progress: SubjectProgress, stage: StudioStage): boolean {
  switch (stage) {
    case "pending":
      return !progress.hasMedia && !isInStage(progress, "review");
    case "lacksSpanish":
      return isInStage(progress, "pending") && !progress.parts.includes("spanish");
    case "lacksNative":
      return isInStage(progress, "pending") && !progress.parts.includes("native");
    case "review":
      return progress.renders.some(({ status }) => UNPUBLISHED_STATUSES.includes(status));
    case "published":
      return progress.renders.some(({ status }) => status === "published");
    case "all":
      return true;
  }
}
