import { deleteAccountEndpoint } from "@tonada/core/contract/user";
import { callEndpoint } from "@/src/api/client";
import { clearTokens } from "@/src/api/tokens";
import { removeAllDownloads } from "@/src/downloads/downloads";
import { removeOutgoingFiles } from "@/src/files/outgoingFiles";
import { removeLessonRuns } from "@/src/lessons/savedRuns";
import { createAccountStore } from "@/src/sync/syncSession";
import { removeAllExamDrafts } from "@/src/exams/examDrafts";

/** Deletes the account on the server, and then what this device keeps of it. */
export async function deleteAccount(userId: string): Promise<void> {
  await callEndpoint(deleteAccountEndpoint, {});
  await clearTokens();
  await Promise.all([
    createAccountStore(userId).clear(),
    removeLessonRuns(userId),
    removeAllDownloads(),
    removeAllExamDrafts(),
    removeOutgoingFiles(),
  ]);
}
