import { formatNumberedPinyin } from "@tonada/core/chinese/syllable";
import { formatTokens, listSyllables } from "@tonada/core/chinese/tokens";
import {
  scorePronunciationEndpoint,
  type PronunciationAttempt,
} from "@tonada/core/contract/pronunciation";
import type { StepOfKind } from "@tonada/core/contract/step";
import { callEndpoint } from "@/src/api/client";
import { appendRecording } from "./recordingFile";

const UPLOAD_TIMEOUT_MS = 45_000;

export type PronunciationTarget = Omit<StepOfKind<"pronunciation">, "id" | "kind">;

export async function scoreRecording(
  uri: string,
  { tokens, wordId, sentenceId }: PronunciationTarget,
): Promise<PronunciationAttempt> {
  const body = {
    targetText: formatTokens(tokens, "simplified"),
    pinyin: formatNumberedPinyin(listSyllables(tokens)),
    ...(wordId && { wordId }),
    ...(sentenceId && { sentenceId }),
  };
  const data = new FormData();
  for (const [name, value] of Object.entries(body)) data.append(name, value);
  await appendRecording(data, scorePronunciationEndpoint.fileField, uri);
  // Android refuses a FormData body under axios's default content type.
  const headers = { "Content-Type": "multipart/form-data" };
  return callEndpoint(
    scorePronunciationEndpoint,
    { body },
    { data, headers, timeout: UPLOAD_TIMEOUT_MS },
  );
}
