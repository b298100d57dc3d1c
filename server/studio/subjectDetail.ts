import type { Render, RenderKind, SubjectDetail, Take } from "@tonada/core/contract/editor/studio";
import { getPartKind } from "@tonada/core/studio/stages";
import { desc, eq } from "drizzle-orm";
import type { ServerContext } from "../context";
import { users } from "../users/tables";
import { isRenderOf, serializeOutput } from "./renderRows";
import { getSubject } from "./subjects";
import { renders, takes } from "./tables";

async function listTakes(context: ServerContext, subjectId: string): Promise<Take[]> {
  const rows = await context.database
    .select({ take: takes, editorName: users.displayName })
    .from(takes)
    .leftJoin(users, eq(users.id, takes.editorId))
    .where(eq(takes.subjectId, subjectId))
    .orderBy(takes.updatedAt);
  return rows.map(({ take, editorName }) => ({
    part: take.part,
    editorName,
    updatedAt: take.updatedAt.toISOString(),
  }));
}

async function listRenders(
  context: ServerContext,
  subjectId: string,
  kind: RenderKind,
): Promise<Render[]> {
  const rows = await context.database
    .select({ render: renders, editorName: users.displayName })
    .from(renders)
    .leftJoin(users, eq(users.id, renders.editorId))
    .where(isRenderOf(subjectId, kind))
    .orderBy(desc(renders.createdAt));
  return rows.map(
    ({ render: { output, waveform, spanishEndSec, cues, ...render }, editorName }) => ({
      id: render.id,
      status: render.status,
      progress: render.progress,
      revision: render.revision,
      hasCues: cues.length > 0,
      file: output && { ...serializeOutput(context, output), waveform },
      timing: { spanishEndSec, cues },
      editorName,
      updatedAt: render.updatedAt.toISOString(),
    }),
  );
}

export async function getSubjectDetail(
  context: ServerContext,
  subjectId: string,
  kind: RenderKind,
): Promise<SubjectDetail> {
  return {
    subject: await getSubject(context.database, subjectId),
    takes: (await listTakes(context, subjectId)).filter(({ part }) => getPartKind(part) === kind),
    renders: await listRenders(context, subjectId, kind),
  };
}
