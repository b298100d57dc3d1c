import type { ParsedEndpointInput } from "@tonada/core/contract/endpoint";
import { getExamAudioEndpoint } from "@tonada/core/contract/exam";
import type { DrawnTask } from "@tonada/core/exams/drawExam";
import { eq, sql } from "drizzle-orm";
import path from "node:path";
import type { Queryable } from "../database/database";
import { ApiError } from "../http/ApiError";
import { examSittings } from "./tables";

type ClipParams = ParsedEndpointInput<typeof getExamAudioEndpoint>["params"];

export function getClipUrl({ id, questionIndex, clipIndex }: ClipParams): string {
  return getExamAudioEndpoint.path
    .replace(":id", id)
    .replace(":questionIndex", String(questionIndex))
    .replace(":clipIndex", String(clipIndex));
}

/** The name of the clip's public media file. Throws a 404 if the question has no such clip. */
export async function getClipFileName(
  database: Queryable,
  { id, questionIndex, clipIndex }: ClipParams,
): Promise<string> {
  const [row] = await database
    .select({ task: sql<DrawnTask | null>`${examSittings.tasks} -> ${questionIndex}::int` })
    .from(examSittings)
    .where(eq(examSittings.id, id));
  const audio = row?.task?.item.prompt.find((content) => content.kind === "recordings");
  const recording = audio?.recordings[clipIndex];
  if (!recording) throw new ApiError(404, "clip_not_found", "Ese audio no existe.");
  return path.posix.basename(recording.url);
}
