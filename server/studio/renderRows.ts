import type { RenderKind } from "@tonada/core/contract/editor/studio";
import { UNFINISHED_STATUSES } from "@tonada/core/studio/stages";
import { and, eq, sql, type SQL } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { Queryable } from "../database/database";
import { ADVISORY_LOCK_KEYS } from "../database/locks";
import { equalsAny } from "../database/queries";
import { signFileUrl } from "../media/signedUrls";
import { renders, type RenderOutput, type RenderRow } from "./tables";

/** Serializes editors' changes to one subject's takes and renders until the transaction ends. */
export async function lockSubject(transaction: Queryable, subjectId: string): Promise<void> {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(${ADVISORY_LOCK_KEYS.studioSubject}, hashtext(${subjectId}))`,
  );
}

export function isRenderOf(subjectId: string, kind: RenderKind): SQL | undefined {
  return and(eq(renders.subjectId, subjectId), eq(renders.kind, kind));
}

export async function updateRender(
  database: Queryable,
  id: string,
  columns: Partial<RenderRow>,
): Promise<void> {
  await database.update(renders).set(columns).where(eq(renders.id, id));
}

/** Returns the updated row, or undefined when the render is finished or deleted. */
export async function updateUnfinishedRender(
  database: Queryable,
  id: string,
  columns: Partial<RenderRow>,
): Promise<RenderRow | undefined> {
  const [row] = await database
    .update(renders)
    .set(columns)
    .where(and(eq(renders.id, id), equalsAny(renders.status, UNFINISHED_STATUSES)))
    .returning();
  return row;
}

/** For a render whose status implies that processing succeeded. */
export function getOutput({ id, output }: Pick<RenderRow, "id" | "output">): RenderOutput {
  if (!output) throw new Error(`Render ${id} has no output`);
  return output;
}

export function listOutputFileNames({ output }: Pick<RenderRow, "output">): string[] {
  return output ? [output.fileName, output.posterFileName].filter((name) => name !== null) : [];
}

export function serializeOutput(
  context: ServerContext,
  { fileName, posterFileName, byteCount, durationSec }: RenderOutput,
): { url: string; posterUrl: string | null; byteCount: number; durationSec: number } {
  return {
    url: signFileUrl(context, fileName),
    posterUrl: posterFileName && signFileUrl(context, posterFileName),
    byteCount,
    durationSec,
  };
}
