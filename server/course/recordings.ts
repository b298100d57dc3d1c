import { listRecordingKeys } from "@tonada/core/chinese/playbackPlan";
import { createWordToken } from "@tonada/core/chinese/tokens";
import type { Recording, RecordingIndex } from "@tonada/core/contract/media";
import type { Sentence } from "@tonada/core/contract/text";
import type { Word } from "@tonada/core/contract/word";
import type { Queryable } from "../database/database";
import { equalsAny } from "../database/queries";
import { getPublicFileUrl } from "../media/MediaStore";
import { recordings } from "./tables";

export function listWordRecordingKeys(word: Word): string[] {
  return listRecordingKeys([createWordToken(word)]);
}

export function listSentenceRecordingKeys({ id, tokens }: Sentence): string[] {
  return [id, ...listRecordingKeys(tokens)];
}

/** Keys without a recording are absent from the result. */
export async function findRecordings(
  database: Queryable,
  keys: readonly string[],
): Promise<RecordingIndex> {
  const rows = await database
    .select({
      key: recordings.key,
      fileName: recordings.fileName,
      durationSec: recordings.durationSec,
      byteCount: recordings.byteCount,
      cues: recordings.cues,
    })
    .from(recordings)
    .where(equalsAny(recordings.key, [...new Set(keys)]));
  return Object.fromEntries(
    rows.map(({ key, fileName, ...fields }): [string, Recording] => [
      key,
      { url: getPublicFileUrl(fileName), ...fields },
    ]),
  );
}
