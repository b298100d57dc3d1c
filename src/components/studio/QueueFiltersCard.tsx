import {
  studioQueueSchema,
  studioStageSchema,
  type StudioStage,
} from "@tonada/core/contract/editor/studio";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { QueueFilters, QueuePage } from "@/src/api/studio";
import type { ValueProps } from "@/src/components/console/kit/FieldProps";
import { Grid } from "@/src/components/console/kit/Grid";
import { LevelChips } from "@/src/components/console/kit/LevelChips";
import { ChoiceRow } from "@/src/components/kit/ChoiceRow";
import { Card } from "@/src/components/kit/Surface";
import { TextField } from "@/src/components/kit/TextField";

const AUDIO_STAGES: StudioStage[] = ["pending", "review", "published", "all"];

interface QueueFiltersCardProps extends ValueProps<QueueFilters> {
  countsByStage?: QueuePage["countsByStage"];
}

export function QueueFiltersCard({
  value,
  onChange,
  countsByStage,
}: QueueFiltersCardProps): ReactNode {
  const { t } = useTranslation();
  const changeFilters = (changes: Partial<QueueFilters>): void =>
    onChange({ ...value, ...changes, pageIndex: 0 });
  const getStageLabel = (stage: StudioStage): string =>
    t(`studio.stages.${stage}`) + (countsByStage ? ` (${countsByStage[stage]})` : "");

  return (
    <Card>
      <Grid minColumnWidth={600}>
        <ChoiceRow
          label={t("studio.queue")}
          values={studioQueueSchema.options}
          selectedValue={value.queue}
          getLabel={(queue) => t(`studio.queues.${queue}`)}
          onSelect={(queue) => changeFilters({ queue, stage: "pending" })}
        />
        <LevelChips
          value={value.levelId ?? null}
          onChange={(levelId) => changeFilters({ levelId: levelId ?? undefined })}
          nullLabel={t("console.filters.allLevels")}
        />
      </Grid>
      <ChoiceRow
        label={t("studio.stage")}
        values={value.queue === "video" ? studioStageSchema.options : AUDIO_STAGES}
        selectedValue={value.stage}
        getLabel={getStageLabel}
        onSelect={(stage) => changeFilters({ stage })}
      />
      <TextField
        label={t("studio.search")}
        placeholder={t("console.words.searchPlaceholder")}
        value={value.q ?? ""}
        maxLength={100}
        onChangeText={(q) => changeFilters({ q })}
      />
    </Card>
  );
}
