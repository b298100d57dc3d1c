import { useMutation } from "@tanstack/react-query";
import { listStudioQueueEndpoint } from "@tonada/core/contract/editor/studio";
import { router, useLocalSearchParams } from "expo-router";
import { z } from "zod";
import { callEndpoint } from "@/src/api/client";
import { getErrorMessage } from "@/src/api/errors";
import {
  openConsoleDetail,
  useOpenConsolePage,
} from "@/src/components/console/kit/consoleNavigation";
import { showNotice } from "@/src/components/kit/Notice";
import { i18n } from "@/src/i18n/i18n";

const boothPartSchema = z.enum(["spanish", "native", "audio"]);
export type BoothPart = z.infer<typeof boothPartSchema>;

/** A subject, and the filters of the queue that it was opened from. */
const studioParamsSchema = listStudioQueueEndpoint.query
  .pick({ queue: true, stage: true, levelId: true, q: true })
  .extend({ subjectId: z.uuid(), retakePart: boothPartSchema.optional() });
export type StudioParams = z.infer<typeof studioParamsSchema>;

/** Undefined when the URL is malformed. */
export function useStudioParams(): StudioParams | undefined {
  return studioParamsSchema.safeParse(useLocalSearchParams()).data;
}

export function openSubject(view: "booth" | "review", params: StudioParams): void {
  const entries = Object.entries(studioParamsSchema.parse(params))
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, String(value)]);
  openConsoleDetail("studio", view, Object.fromEntries(entries));
}

/** Undefined at the end of the queue. */
async function findNextSubjectId({
  subjectId,
  queue,
  stage,
  levelId,
  q,
}: StudioParams): Promise<string | undefined> {
  const query = { queue, stage, levelId, q, afterId: subjectId };
  const [nextItem] = (await callEndpoint(listStudioQueueEndpoint, { query })).items;
  return nextItem?.subject.id;
}

/** Returns a function that opens the queue's next subject, or the queue itself at its end. */
export function useNextSubject(params: StudioParams): () => void {
  const openConsolePage = useOpenConsolePage();
  const { mutate } = useMutation({
    mutationFn: findNextSubjectId,
    onError: (error) => showNotice(getErrorMessage(error), "danger"),
  });
  const openNextSubject = (subjectId: string | undefined): void => {
    if (subjectId) return router.setParams({ subjectId });
    showNotice(i18n.t("studio.endOfQueue"));
    return openConsolePage("studio");
  };
  // A callback passed to `mutate` is dropped if the editor leaves during the request.
  return () => mutate(params, { onSuccess: openNextSubject });
}
