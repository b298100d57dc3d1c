import type { TakePart } from "@tonada/core/contract/editor/studio";
import { getPartKind, UNPUBLISHED_STATUSES, VIDEO_PARTS } from "@tonada/core/studio/stages";
import { and, eq } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { Queryable } from "../database/database";
import { equalsAny, getFirstRow } from "../database/queries";
import { ApiError } from "../http/ApiError";
import { inspectTake } from "./processing/inspectTake";
import { enqueueRender } from "./renderQueue";
import { isRenderOf, listOutputFileNames, lockSubject } from "./renderRows";
import { getSubject } from "./subjects";
import { renders, takes } from "./tables";

interface TakeUpload {
  subjectId: string;
  part: TakePart;
  filePath: string;
  editorId: string;
}

interface Replacement {
  /** Null while a part of the video is missing. */
  renderId: string | null;
  unusedFileNames: string[];
}

/** Replaces the part's take and, when no part is missing, the unpublished render. */
async function replaceTake(
  transaction: Queryable,
  take: typeof takes.$inferSelect,
): Promise<Replacement> {
  const { subjectId, part, editorId, updatedAt } = take;
  await lockSubject(transaction, subjectId);
  const storedTakes = await transaction.select().from(takes).where(eq(takes.subjectId, subjectId));
  const replacedFileNames = storedTakes
    .filter((stored) => stored.part === part)
    .map(({ source }) => source.fileName);
  await transaction
    .insert(takes)
    .values(take)
    .onConflictDoUpdate({ target: [takes.subjectId, takes.part], set: take });

  const requiredParts = part === "whole" || part === "audio" ? [part] : VIDEO_PARTS;
  const sources = requiredParts.flatMap(
    (requiredPart) => [take, ...storedTakes].find((row) => row.part === requiredPart)?.source ?? [],
  );
  if (sources.length < requiredParts.length) {
    return { renderId: null, unusedFileNames: replacedFileNames };
  }

  const kind = getPartKind(part);
  const replacedRenders = await transaction
    .delete(renders)
    .where(and(isRenderOf(subjectId, kind), equalsAny(renders.status, UNPUBLISHED_STATUSES)))
    .returning({ output: renders.output });
  const newRenders = await transaction
    .insert(renders)
    .values({ subjectId, kind, sources, editorId, updatedAt })
    .returning({ id: renders.id });
  return {
    renderId: getFirstRow(newRenders).id,
    unusedFileNames: [...replacedFileNames, ...replacedRenders.flatMap(listOutputFileNames)],
  };
}

export async function storeTake(
  context: ServerContext,
  { subjectId, part, filePath, editorId }: TakeUpload,
): Promise<void> {
  const { database, mediaStore, settings, clock } = context;
  const subject = await getSubject(database, subjectId);
  if (subject.type === "sentence" && part !== "audio") {
    throw new ApiError(422, "audio_only", "Las frases solo llevan audio.");
  }
  const { extension, ...properties } = await inspectTake(settings, filePath, part);
  const fileName = await mediaStore.saveProtectedFile(filePath, extension);
  const source = { fileName, ...properties };
  const take = { subjectId: subject.id, part, source, editorId, updatedAt: clock.now() };

  const replacement = await database.transaction((transaction) => replaceTake(transaction, take));
  if (replacement.renderId) await enqueueRender(context, replacement.renderId);
  await mediaStore.removeProtectedFiles(replacement.unusedFileNames);
}
