import { LEVEL_IDS } from "@tonada/core/contract/level";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceRow } from "@/src/components/kit/ChoiceRow";
import type { ValueProps } from "./FieldProps";

const NO_LEVEL = "none";

interface LevelChipsProps extends ValueProps<number | null> {
  /** The label of the chip that selects null. Without it there is no such chip. */
  nullLabel?: string;
}

export function LevelChips({ value, onChange, nullLabel = "" }: LevelChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChoiceRow<number | typeof NO_LEVEL>
      label={t("console.filters.level")}
      values={nullLabel ? [NO_LEVEL, ...LEVEL_IDS] : LEVEL_IDS}
      selectedValue={value ?? NO_LEVEL}
      getLabel={(levelId) => (levelId === NO_LEVEL ? nullLabel : t("common.level", { levelId }))}
      onSelect={(levelId) => onChange(levelId === NO_LEVEL ? null : levelId)}
    />
  );
}
