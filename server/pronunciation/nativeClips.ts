import { listRecordingKeys, planPlayback } from "@tonada/core/chinese/playbackPlan";
import { applySpokenToneChanges } from "@tonada/core/chinese/spokenTones";
import { formatNumberedPinyin, parseSyllables, type Syllable } from "@tonada/core/chinese/syllable";
import { createPinyinToken, listSyllables } from "@tonada/core/chinese/tokens";
import type { Token } from "@tonada/core/contract/text";
import { eq } from "drizzle-orm";
import { recordings, sentences, type RecordingRow } from "../course/tables";
import type { Queryable } from "../database/database";
import { equalsAny } from "../database/queries";
import { getPublicFileUrl } from "../media/MediaStore";

export interface Target {
  pinyin: string;
  wordId?: string;
  sentenceId?: string;
}

export interface NativeClip extends Pick<RecordingRow, "fileName" | "sourcePath"> {
  pinyin: string;
}

/** `pinyin` alone says what is expected, so the id of a text with another reading is ignored. */
async function resolveText(
  database: Queryable,
  { pinyin, wordId, sentenceId }: Target,
): Promise<{ tokens: Token[]; sentenceId?: string }> {
  const normalizedPinyin = formatNumberedPinyin(parseSyllables(pinyin));
  const [sentence] = sentenceId
    ? await database.select().from(sentences).where(eq(sentences.id, sentenceId)).limit(1)
    : [];
  if (sentence && formatNumberedPinyin(listSyllables(sentence.tokens)) === normalizedPinyin) {
    return { tokens: sentence.tokens, sentenceId };
  }
  return { tokens: [{ ...createPinyinToken(normalizedPinyin), wordId: wordId ?? null }] };
}

/** The recordings that the app plays for `target`. `clips` is empty if any of them is missing. */
export async function findNativeClips(
  database: Queryable,
  target: Target,
): Promise<{ clips: NativeClip[]; spokenSyllables: Syllable[] }> {
  const { tokens, sentenceId } = await resolveText(database, target);
  const keys = [...(sentenceId ? [sentenceId] : []), ...listRecordingKeys(tokens)];
  const rows = await database.select().from(recordings).where(equalsAny(recordings.key, keys));
  const candidates = rows.map((row) => ({ ...row, url: getPublicFileUrl(row.fileName) }));
  const index = Object.fromEntries(candidates.map((candidate) => [candidate.key, candidate]));

  const spokenSyllables = listSyllables(applySpokenToneChanges(tokens));
  const plannedClips = planPlayback(tokens, index, sentenceId)?.clips ?? [];
  const clips = plannedClips.flatMap(({ recording, firstSyllableIndex, syllableCount }) => {
    const row = candidates.find(({ url }) => url === recording.url);
    const syllables = spokenSyllables.slice(firstSyllableIndex, firstSyllableIndex + syllableCount);
    return row ? [{ ...row, pinyin: formatNumberedPinyin(syllables) }] : [];
  });
  return { clips, spokenSyllables };
}
