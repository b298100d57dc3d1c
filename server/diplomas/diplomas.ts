import {
  diplomaNameSchema,
  verifyDiplomaEndpoint,
  type Diploma,
} from "@tonada/core/contract/diploma";
import {
  listUnmetRequirements,
  type DiplomaRequirement,
} from "@tonada/core/exams/diplomaRequirements";
import { EXAM_PASS_SCORE } from "@tonada/core/exams/gradeExam";
import { eq } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { Queryable } from "../database/database";
import { getFirstRow } from "../database/queries";
import { getLevelRecord, type LevelRecord } from "../exams/levelRecord";
import { ApiError } from "../http/ApiError";
import { parseInput } from "../http/parseInput";
import { getPrivateFileUrl } from "../media/MediaStore";
import { lockUser } from "../users/lockUser";
import { createSerial, type DiplomaFacts } from "./diplomaFacts";
import { findMissingGlyph } from "./pdf/fonts";
import { renderDiploma } from "./pdf/renderDiploma";
import { diplomas, type DiplomaRow } from "./tables";

interface DiplomaRequest {
  userId: string;
  fullName: string;
  /** The origin of the verification page, for the QR code. */
  publicUrl: string;
}

const REFUSAL_MESSAGES: Record<DiplomaRequirement, string> = {
  finishedLevel: "Este nivel todavía está en preparación, así que aún no tiene diploma.",
  lessons: "Para recibir el diploma, completa todas las lecciones del nivel.",
  exam: `Para recibir el diploma, saca al menos ${EXAM_PASS_SCORE} en el examen del nivel.`,
};

export function serializeDiploma({ fileName, timeZone, issuedAt, ...fields }: DiplomaRow): Diploma {
  return { ...fields, pdfUrl: getPrivateFileUrl(fileName), issuedAt: issuedAt.toISOString() };
}

export async function listDiplomas(database: Queryable, userId: string): Promise<DiplomaRow[]> {
  return database
    .select()
    .from(diplomas)
    .where(eq(diplomas.userId, userId))
    .orderBy(diplomas.levelId);
}

export async function findDiplomaBySerial(
  database: Queryable,
  serial: string,
): Promise<DiplomaRow | undefined> {
  const [diploma] = await database.select().from(diplomas).where(eq(diplomas.serial, serial));
  return diploma;
}

/** Throws a 403 that names the first unmet requirement. */
function getEarnedScores({
  overview,
  bestGrade,
  lessonAverage,
}: LevelRecord): Pick<DiplomaFacts, "average" | "examScore" | "sectionScores"> {
  const [requirement] = listUnmetRequirements(overview);
  if (requirement || !bestGrade) {
    throw new ApiError(403, "diploma_not_earned", REFUSAL_MESSAGES[requirement ?? "exam"]);
  }
  return {
    average: lessonAverage,
    examScore: bestGrade.score,
    sectionScores: bestGrade.sectionScores,
  };
}

/** Returns the file name. Throws a 422 if the fonts cannot draw the learner's name. */
async function savePdf(
  { settings, mediaStore }: ServerContext,
  facts: DiplomaFacts,
  publicUrl: string,
): Promise<string> {
  const character = findMissingGlyph(facts.fullName);
  if (character !== undefined) {
    const message = `No podemos imprimir «${character}». Escribe tu nombre con letras latinas o caracteres chinos.`;
    throw new ApiError(422, "unprintable_name", message);
  }
  const url = new URL(verifyDiplomaEndpoint.path.replace(":serial", facts.serial), publicUrl);
  const pdf = await renderDiploma(facts, url.href, settings);
  return mediaStore.savePrivateFile(facts.userId, pdf, "pdf");
}

/** Returns the existing diploma unchanged if there is one. The user's lock serializes requests. */
export async function issueDiploma(
  context: ServerContext,
  levelId: number,
  { userId, fullName, publicUrl }: DiplomaRequest,
): Promise<DiplomaRow> {
  const record = await getLevelRecord(context, { userId, levelId });
  return context.database.transaction(async (transaction) => {
    const { timeZone } = await lockUser(transaction, userId);
    const issued = (await listDiplomas(transaction, userId)).find((row) => row.levelId === levelId);
    if (issued) return issued;

    const facts: DiplomaFacts = {
      ...getEarnedScores(record),
      ...parseInput(diplomaNameSchema, { fullName }),
      serial: createSerial(),
      userId,
      levelId,
      issuedAt: context.clock.now(),
      timeZone,
    };
    const values = { ...facts, fileName: await savePdf(context, facts, publicUrl) };
    return getFirstRow(await transaction.insert(diplomas).values(values).returning());
  });
}

/** Replaces the PDF. Throws a 404 for another user's diploma. */
export async function renameDiploma(
  context: ServerContext,
  diplomaId: string,
  { userId, fullName, publicUrl }: DiplomaRequest,
): Promise<DiplomaRow> {
  const { previous, fileName } = await context.database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const previous = (await listDiplomas(transaction, userId)).find(({ id }) => id === diplomaId);
    if (!previous) throw new ApiError(404, "diploma_not_found", "No encontramos ese diploma.");
    const fileName = await savePdf(context, { ...previous, fullName }, publicUrl);
    await transaction
      .update(diplomas)
      .set({ fullName, fileName })
      .where(eq(diplomas.id, diplomaId));
    return { previous, fileName };
  });
  await context.mediaStore.removePrivateFile(userId, previous.fileName);
  return { ...previous, fullName, fileName };
}
