import { listSyllables } from "@tonada/core/chinese/tokens";
import type {
  RenderChange,
  RenderStatus,
  Subject,
  Timing,
} from "@tonada/core/contract/editor/studio";
import type { Cue } from "@tonada/core/contract/media";
import { UNPUBLISHED_STATUSES } from "@tonada/core/studio/stages";
import { findTimingProblem } from "@tonada/core/studio/timing";
import { and, eq, inArray, sql } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { Queryable } from "../database/database";
import { ApiError } from "../http/ApiError";
import { publishRender, withdrawRender } from "./publication";
import { enqueueRender } from "./renderQueue";
import { getOutput, listOutputFileNames, lockSubject, updateRender } from "./renderRows";
import { getSubject } from "./subjects";
import { renders, takes, type RenderRow } from "./tables";

interface ChangeRequest {
  renderId: string;
  baseRevision: number;
  change: RenderChange;
  editorId: string;
}

const ALLOWED_STATUSES: Record<RenderChange["action"], readonly RenderStatus[]> = {
  save: ["draft", "withdrawn"],
  publish: ["draft", "published", "withdrawn"],
  withdraw: ["published"],
  discard: [...UNPUBLISHED_STATUSES, "withdrawn"],
  retry: ["failed"],
};

/** Throws a 409 unless the render is as the editor saw it, and its status allows the change. */
async function lockRender(
  transaction: Queryable,
  { renderId, baseRevision, change }: ChangeRequest,
): Promise<RenderRow> {
  const findRender = async (): Promise<RenderRow> => {
    const [row] = await transaction.select().from(renders).where(eq(renders.id, renderId));
    if (row) return row;
    throw new ApiError(404, "render_not_found", "Esta versión se descartó o tiene una toma nueva.");
  };
  await lockSubject(transaction, (await findRender()).subjectId);
  // Read again, because another change may have committed before the lock was granted.
  const render = await findRender();
  if (render.revision !== baseRevision) {
    const message =
      "Otra persona cambió esta versión mientras la tenías abierta. Revísala de nuevo.";
    throw new ApiError(409, "edit_conflict", message);
  }
  if (ALLOWED_STATUSES[change.action].includes(render.status)) return render;
  throw new ApiError(409, "wrong_status", "Esta versión no admite ese cambio en su estado actual.");
}

/** Returns the updated row. Throws a 422 when `timing` does not fit the subject or the file. */
async function saveTiming(
  transaction: Queryable,
  render: RenderRow,
  { tokens }: Subject,
  timing: Timing,
): Promise<RenderRow> {
  const syllables = listSyllables(tokens);
  const problem = findTimingProblem(timing, syllables.length, getOutput(render).durationSec);
  if (problem) throw new ApiError(422, "invalid_timing", problem);
  const cues = timing.cues.flatMap(({ startSec, endSec }, index): Cue[] => {
    const syllable = syllables[index % syllables.length];
    return syllable ? [{ startSec, endSec, syllable: syllable.base, tone: syllable.tone }] : [];
  });
  const columns = { spanishEndSec: timing.spanishEndSec, cues };
  await updateRender(transaction, render.id, columns);
  return { ...render, ...columns };
}

/** Also deletes the takes that no other render uses. Returns the names of the unused files. */
async function discardRender(transaction: Queryable, render: RenderRow): Promise<string[]> {
  await transaction.delete(renders).where(eq(renders.id, render.id));
  const otherRenders = await transaction
    .select({ sources: renders.sources })
    .from(renders)
    .where(eq(renders.subjectId, render.subjectId));
  const sharedFileNames = otherRenders
    .flatMap((row) => row.sources)
    .map((source) => source.fileName);
  const takeFileNames = render.sources
    .map((source) => source.fileName)
    .filter((fileName) => !sharedFileNames.includes(fileName));
  const isUnused = inArray(sql`${takes.source} ->> 'fileName'`, takeFileNames);
  await transaction.delete(takes).where(and(eq(takes.subjectId, render.subjectId), isUnused));
  return [...takeFileNames, ...listOutputFileNames(render)];
}

/** Returns the names of the files that the change leaves unused. */
async function applyChange(
  context: ServerContext,
  transaction: Queryable,
  render: RenderRow,
  change: RenderChange,
): Promise<string[]> {
  switch (change.action) {
    case "save":
    case "publish": {
      const subject = await getSubject(transaction, render.subjectId);
      const saved = await saveTiming(transaction, render, subject, change.timing ?? render);
      if (change.action === "publish") await publishRender(context, transaction, saved, subject);
      return [];
    }
    case "withdraw":
      await withdrawRender(transaction, render);
      return [];
    case "retry":
      await updateRender(transaction, render.id, { status: "queued", progress: 0 });
      return [];
    case "discard":
      return discardRender(transaction, render);
  }
}

export async function changeRender(context: ServerContext, request: ChangeRequest): Promise<void> {
  const { renderId, change, editorId } = request;
  const unusedFileNames = await context.database.transaction(async (transaction) => {
    const render = await lockRender(transaction, request);
    const revision = render.revision + 1;
    await updateRender(transaction, renderId, {
      revision,
      editorId,
      updatedAt: context.clock.now(),
    });
    return applyChange(context, transaction, render, change);
  });
  if (change.action === "retry") await enqueueRender(context, renderId);
  await context.mediaStore.removeProtectedFiles(unusedFileNames);
}
