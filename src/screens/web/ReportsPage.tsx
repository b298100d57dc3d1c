import { keepPreviousData, useQuery } from "@tanstack/react-query";
import {
  listReportsEndpoint,
  REPORT_PAGE_SIZE,
  reportStatusSchema,
  type ReportStatus,
} from "@tonada/core/contract/editor/reviewQueue";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getEditorQuery } from "@/src/api/editor";
import { ConsolePage } from "@/src/components/console/kit/ConsolePage";
import { LevelChips } from "@/src/components/console/kit/LevelChips";
import { ReportCard } from "@/src/components/console/ReportCard";
import { Button } from "@/src/components/kit/Button";
import { ChoiceRow } from "@/src/components/kit/ChoiceRow";
import { Row } from "@/src/components/kit/Layout";
import { QueryView } from "@/src/components/kit/QueryView";
import { StatusCard } from "@/src/components/kit/StatusCard";
import { Card } from "@/src/components/kit/Surface";

interface QueueFilters {
  status: ReportStatus;
  levelId?: number;
  pageIndex: number;
}

export function ReportsPage(): ReactNode {
  const { t } = useTranslation();
  const [filters, setFilters] = useState<QueueFilters>({ status: "open", pageIndex: 0 });
  const query = useQuery({
    ...getEditorQuery(listReportsEndpoint, { query: filters }),
    placeholderData: keepPreviousData,
  });
  const getCount = (status: ReportStatus): number => query.data?.countsByStatus[status] ?? 0;
  const { pageIndex } = filters;
  const hasNextPage = (pageIndex + 1) * REPORT_PAGE_SIZE < getCount(filters.status);

  const renderPageButton = (label: string, targetIndex: number): ReactNode => (
    <Button
      variant="secondary"
      label={label}
      onPress={() => setFilters({ ...filters, pageIndex: targetIndex })}
    />
  );

  return (
    <ConsolePage title={t("console.reports.heading")} subtitle={t("console.reports.subtitle")}>
      <Card>
        <ChoiceRow
          label={t("console.document.status")}
          values={reportStatusSchema.options}
          selectedValue={filters.status}
          getLabel={(status) => `${t(`console.reports.statuses.${status}`)} (${getCount(status)})`}
          onSelect={(status) => setFilters({ ...filters, status, pageIndex: 0 })}
        />
        <LevelChips
          value={filters.levelId ?? null}
          onChange={(levelId) =>
            setFilters({ ...filters, levelId: levelId ?? undefined, pageIndex: 0 })
          }
          nullLabel={t("console.filters.allLevels")}
        />
      </Card>
      <QueryView query={query}>
        {({ reports }) =>
          reports.length === 0 ? (
            <StatusCard
              icon="checkmark-done-outline"
              title={t("console.reports.emptyTitle")}
              message={t("console.reports.emptyMessage")}
            />
          ) : (
            reports.map((report) => <ReportCard key={report.id} report={report} />)
          )
        }
      </QueryView>
      <Row justify="center">
        {pageIndex > 0 && renderPageButton(t("console.reports.newer"), pageIndex - 1)}
        {hasNextPage && renderPageButton(t("console.reports.older"), pageIndex + 1)}
      </Row>
    </ConsolePage>
  );
}
