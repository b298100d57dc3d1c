import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { levelsQuery } from "@/src/api/lessons";
import { ConsolePage } from "@/src/components/console/kit/ConsolePage";
import { Row } from "@/src/components/kit/Layout";
import { QueryView } from "@/src/components/kit/QueryView";
import { StatTile } from "@/src/components/kit/StatTile";

export function OverviewPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <ConsolePage title={t("console.overview.title")}>
      <QueryView query={useQuery(levelsQuery)}>
        {(levels) => (
          <Row align="stretch">
            {levels.map((level) => (
              <StatTile key={level.id} value={level.lessonCount} label={level.title} />
            ))}
          </Row>
        )}
      </QueryView>
    </ConsolePage>
  );
}
