import type { PronunciationAttempt } from "@tonada/core/contract/pronunciation";
import { randomUUID } from "node:crypto";
import type { ServerContext } from "../context";
import { getPrivateFileUrl } from "../media/MediaStore";
import { lockUser } from "../users/lockUser";
import type { AudioFormat } from "./audio/audioFormat";
import { pronunciationAttempts } from "./tables";

export async function storeAttempt(
  { database, mediaStore, clock }: ServerContext,
  fields: Omit<PronunciationAttempt, "id" | "audioUrl" | "createdAt">,
  content: Uint8Array,
  format: AudioFormat,
): Promise<PronunciationAttempt> {
  const attempt = { id: randomUUID(), ...fields };
  const createdAt = clock.now();
  return database.transaction(async (transaction) => {
    // Account deletion takes the same lock, so it cannot leave this file behind.
    await lockUser(transaction, attempt.userId);
    const fileName = await mediaStore.savePrivateFile(attempt.userId, content, format);
    try {
      await transaction.insert(pronunciationAttempts).values({ ...attempt, fileName, createdAt });
    } catch (error) {
      await mediaStore.removePrivateFile(attempt.userId, fileName);
      throw error;
    }
    return {
      ...attempt,
      audioUrl: getPrivateFileUrl(fileName),
      createdAt: createdAt.toISOString(),
    };
  });
}
