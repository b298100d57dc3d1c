import { formatWordPinyin } from "@tonada/core/chinese/pinyin";
import { recordings } from "../course/tables";
import type { Queryable } from "../database/database";
import { equalsAny } from "../database/queries";
import { getSyllableSourcePath } from "../voices/collections";
import { DOUBTFUL_SYLLABLES } from "../voices/doubtfulSyllables";
import { reports } from "./tables";

/** Adds a recording to the review queue, unless it has been there. `comment` is Spanish. */
export async function queueDoubtfulRecording(
  database: Queryable,
  recordingKey: string,
  comment: string,
): Promise<void> {
  await database
    .insert(reports)
    .values({ category: "audio", recordingKey, comment })
    .onConflictDoNothing();
}

/** Queues the doubtful syllable files that were imported for lack of a replacement. */
export async function queueDoubtfulSyllables(database: Queryable): Promise<void> {
  const sourcePaths = Object.keys(DOUBTFUL_SYLLABLES).map(getSyllableSourcePath);
  const rows = await database
    .select({ key: recordings.key })
    .from(recordings)
    .where(equalsAny(recordings.sourcePath, sourcePaths));
  for (const { key } of rows) {
    const comment = `La grabación de la sílaba «${formatWordPinyin(key)}» puede estar mal o ser poco clara.`;
    await queueDoubtfulRecording(database, key, comment);
  }
}
