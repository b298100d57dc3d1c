import { useMutation } from "@tanstack/react-query";
import type { QueueItem, RenderSummary } from "@tonada/core/contract/editor/studio";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "@/src/api/errors";
import { changeRender, refreshStudioQueries, type QueueFilters } from "@/src/api/studio";
import { Button } from "@/src/components/kit/Button";
import { showNotice } from "@/src/components/kit/Notice";
import { openSubject } from "./studioNavigation";

async function publishDrafts(drafts: RenderSummary[]): Promise<void> {
  for (const draft of drafts) await changeRender(draft, { action: "publish" });
}

function PublishDraftsButton({ items }: { items: QueueItem[] }): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: publishDrafts,
    onError: (error) => showNotice(getErrorMessage(error), "danger"),
    onSettled: refreshStudioQueries,
  });
  const drafts = items
    .flatMap((item) => item.renders)
    .filter(({ status, hasCues }) => status === "draft" && hasCues);
  if (drafts.length === 0) return null;
  return (
    <Button
      label={t("studio.publishAll", { count: drafts.length })}
      isBusy={isPending}
      onPress={() => window.confirm(t("studio.confirmPublishAll")) && mutate(drafts)}
    />
  );
}

/** The main button for the visible page of the queue. */
export function QueueAction({
  items,
  filters,
}: {
  items: QueueItem[];
  filters: QueueFilters;
}): ReactNode {
  const { t } = useTranslation();
  if (filters.stage === "review") return <PublishDraftsButton items={items} />;
  const subjectId = items[0]?.subject.id;
  if (!subjectId || filters.stage === "published" || filters.stage === "all") return null;
  return (
    <Button
      icon={filters.queue === "video" ? "videocam" : "mic"}
      label={t("studio.startRecording")}
      onPress={() => openSubject("booth", { ...filters, subjectId })}
    />
  );
}
