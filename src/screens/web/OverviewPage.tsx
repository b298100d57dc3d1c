import { useQuery } from "@tanstack/react-query";
import { getOverviewEndpoint, type LevelOverview } from "@tonada/core/contract/editor/overview";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getEditorQuery } from "@/src/api/editor";
import { ConsolePage } from "@/src/components/console/kit/ConsolePage";
import { Grid } from "@/src/components/console/kit/Grid";
import { Section } from "@/src/components/console/kit/Section";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { Column, Row } from "@/src/components/kit/Layout";
import { ProgressBar } from "@/src/components/kit/ProgressBar";
import { QueryView } from "@/src/components/kit/QueryView";
import { StatTile } from "@/src/components/kit/StatTile";

const COUNT_NAMES = [
  "learnerCount",
  "lessonCount",
  "wordCount",
  "draftCount",
  "openReportCount",
] as const;
const RATIO_NAMES = [
  "coveredWords",
  "coveredGrammarPoints",
  "filmedWords",
  "recordedWords",
  "reviewedWords",
  "reviewedLessons",
] as const;

function LevelSection({ level }: { level: LevelOverview }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section
      title={t("course.levelLabel", { levelId: level.id, title: level.title })}
      hint={level.coveredWords.total === 0 ? t("console.overview.noSyllabus") : undefined}
    >
      {RATIO_NAMES.filter((name) => level[name].total > 0).map((name) => {
        const { count, total } = level[name];
        const label = t(`console.overview.${name}`);
        return (
          <Column key={name} gap="tight">
            <Row justify="space-between">
              <AppText variant="small">{label}</AppText>
              <AppText variant="strong">
                {t("console.overview.ratio", { part: count, total })}
              </AppText>
            </Row>
            <ProgressBar fraction={count / total} accessibilityLabel={label} />
          </Column>
        );
      })}
    </Section>
  );
}

export function OverviewPage(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery(getEditorQuery(getOverviewEndpoint, {}));
  return (
    <ConsolePage
      title={t("console.overview.title")}
      subtitle={t("console.overview.subtitle")}
      actions={
        <Button
          variant="secondary"
          icon="refresh"
          label={t("console.overview.refresh")}
          isBusy={query.isFetching}
          onPress={query.refetch}
        />
      }
    >
      <QueryView query={query}>
        {(overview) => (
          <>
            <Grid minColumnWidth={150} fillsRow>
              {COUNT_NAMES.map((name) => (
                <StatTile
                  key={name}
                  value={overview[name].toLocaleString("es")}
                  label={t(`console.overview.${name}`)}
                />
              ))}
            </Grid>
            <Grid minColumnWidth={340}>
              {overview.levels.map((level) => (
                <LevelSection key={level.id} level={level} />
              ))}
            </Grid>
          </>
        )}
      </QueryView>
    </ConsolePage>
  );
}
