import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getQueueQuery, type QueueFilters } from "@/src/api/studio";
import { ConsolePage } from "@/src/components/console/kit/ConsolePage";
import { QueryView } from "@/src/components/kit/QueryView";
import { FileDropSection } from "@/src/components/studio/FileDropSection";
import { MissingProgramsCard } from "@/src/components/studio/MissingProgramsCard";
import { QueueAction } from "@/src/components/studio/QueueAction";
import { QueueFiltersCard } from "@/src/components/studio/QueueFiltersCard";
import { QueueList } from "@/src/components/studio/QueueList";
import { SplitLayout } from "@/src/components/studio/SplitLayout";
import { useStudioParams } from "@/src/components/studio/studioNavigation";
import { NotFoundScreen } from "@/src/screens/mobile/NotFoundScreen";
import { BoothPage } from "./BoothPage";
import { RenderReviewPage } from "./RenderReviewPage";

export function StudioPage(): ReactNode {
  const { t } = useTranslation();
  const [filters, setFilters] = useState<QueueFilters>({
    queue: "video",
    stage: "pending",
    pageIndex: 0,
  });
  const query = useQuery({
    ...getQueueQuery(filters),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
  const currentItems = query.isPlaceholderData ? [] : (query.data?.items ?? []);

  return (
    <ConsolePage
      title={t("studio.title")}
      subtitle={t("studio.subtitle")}
      actions={<QueueAction items={currentItems} filters={filters} />}
    >
      <MissingProgramsCard />
      <QueueFiltersCard
        value={filters}
        onChange={setFilters}
        countsByStage={query.data?.countsByStage}
      />
      <SplitLayout side={<FileDropSection />}>
        <QueryView query={query}>
          {(page) => (
            <QueueList
              page={page}
              filters={filters}
              isOutdated={query.isPlaceholderData}
              onSelectPage={(pageIndex) => setFilters({ ...filters, pageIndex })}
            />
          )}
        </QueryView>
      </SplitLayout>
    </ConsolePage>
  );
}

/** `id` names the view. The subject is a query parameter, so the camera stays open between subjects. */
export function StudioDetailPage({ id }: { id: string }): ReactNode {
  const params = useStudioParams();
  if (params && id === "booth") return <BoothPage params={params} />;
  if (params && id === "review") return <RenderReviewPage params={params} />;
  return <NotFoundScreen />;
}
