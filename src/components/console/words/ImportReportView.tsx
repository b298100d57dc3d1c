import type { ImportReport, ImportRow } from "@tonada/core/contract/editor/wordSheet";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/components/kit/AppText";
import { Row } from "@/src/components/kit/Layout";
import { StatTile } from "@/src/components/kit/StatTile";
import { Tile } from "@/src/components/kit/Surface";
import { Tag } from "@/src/components/kit/Tag";
import { Grid } from "../kit/Grid";
import { IncrementalList } from "../kit/IncrementalList";

/** Errors come first, because they block the import. */
const OUTCOMES = ["failed", "created", "updated"] as const;
const OUTCOME_COLORS = { failed: "danger", created: "success", updated: "heading" } as const;

function ImportRowView({ row }: { row: ImportRow }): ReactNode {
  const { t } = useTranslation();
  const { rowNumber, simplified, outcome, details } = row;
  return (
    <Tile>
      <Row justify="space-between">
        <AppText variant="strong" numberOfLines={1}>
          {t("console.import.row", { rowNumber, simplified })}
        </AppText>
        <Tag label={t(`console.import.outcomes.${outcome}`)} color={OUTCOME_COLORS[outcome]} />
      </Row>
      <AppText variant="small">{details.join("\n")}</AppText>
    </Tile>
  );
}

export function ImportReportView({ report }: { report: ImportReport }): ReactNode {
  const { t } = useTranslation();
  const listRows = (outcome: ImportRow["outcome"]): ImportRow[] =>
    report.rows.filter((row) => row.outcome === outcome);
  return (
    <>
      <Grid minColumnWidth={140} fillsRow>
        {OUTCOMES.map((outcome) => (
          <StatTile
            key={outcome}
            value={listRows(outcome).length}
            label={t(`console.import.counts.${outcome}`)}
          />
        ))}
        <StatTile value={report.unchangedCount} label={t("console.import.counts.unchanged")} />
      </Grid>
      {report.ignoredColumns.length > 0 && (
        <AppText>
          {t("console.import.ignoredColumns", { names: report.ignoredColumns.join(", ") })}
        </AppText>
      )}
      {report.rows.length > 0 && (
        <IncrementalList items={OUTCOMES.flatMap(listRows)} pageSize={50}>
          {(rows) => rows.map((row) => <ImportRowView key={row.rowNumber} row={row} />)}
        </IncrementalList>
      )}
    </>
  );
}
