import type { DocumentStatuses } from "@tonada/core/contract/editor/document";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/src/components/kit/Surface";
import { TextField } from "@/src/components/kit/TextField";
import { SelectField } from "../kit/browserFields";
import { bindField, type ValueProps } from "../kit/FieldProps";
import { Grid } from "../kit/Grid";
import { LevelChips } from "../kit/LevelChips";

const STATUS_FILTERS = [
  "any",
  "draft",
  "changed",
  "withdrawn",
  "pending",
  "changesRequested",
  "approved",
] as const;

export interface Filters {
  searchText: string;
  levelId: number | null;
  status: (typeof STATUS_FILTERS)[number];
}

export const NO_FILTERS: Filters = { searchText: "", levelId: null, status: "any" };

/** Checks the level and the status. Each list applies `searchText` in its own way. */
export function matchesFilters(
  item: DocumentStatuses & { levelId: number | null },
  { levelId, status }: Filters,
): boolean {
  const hasStatus = status === "any" || status === item.status || status === item.reviewStatus;
  return hasStatus && (levelId === null || levelId === item.levelId);
}

export function DocumentFilters(props: ValueProps<Filters> & { placeholder: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Grid minColumnWidth={260} fillsRow>
        <TextField
          label={t("console.filters.search")}
          placeholder={props.placeholder}
          value={props.value.searchText}
          onChangeText={bindField(props, "searchText").onChange}
        />
        <SelectField
          label={t("console.document.status")}
          values={STATUS_FILTERS}
          getLabel={(status) => t(`console.statuses.${status}`)}
          {...bindField(props, "status")}
        />
      </Grid>
      <LevelChips nullLabel={t("console.filters.allLevels")} {...bindField(props, "levelId")} />
    </Card>
  );
}
