import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "@/src/components/kit/Layout";
import { SwitchRow } from "@/src/components/kit/SwitchRow";
import { TitledCard } from "@/src/components/kit/TitledCard";
import { ToggleChip, type ToggleChipProps } from "@/src/components/kit/ToggleChip";
import { usePreferences } from "@/src/settings/preferences";
import { updatePreferences } from "@/src/settings/updatePreferences";

const PREFERENCE_NAMES = [
  "showsReading",
  "fadesReading",
  "showsTranslation",
  "autoplaysAudio",
] as const;
type PreferenceName = (typeof PREFERENCE_NAMES)[number];

const DEFAULT_CHIP_NAMES: PreferenceName[] = ["showsReading", "showsTranslation", "autoplaysAudio"];

function useToggleProps(): (name: PreferenceName) => ToggleChipProps {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const phonetic = t(`practice.display.phonetics.${preferences.phonetic}`);
  return (name) => ({
    label: t(`practice.display.labels.${name}`, { phonetic }),
    isOn: preferences[name],
    onChange: (isOn) => updatePreferences({ [name]: isOn }),
  });
}

export function DisplayChips({
  names = DEFAULT_CHIP_NAMES,
}: {
  names?: PreferenceName[];
}): ReactNode {
  const getToggleProps = useToggleProps();
  return (
    <Row gap="small" wraps>
      {names.map((name) => (
        <ToggleChip key={name} {...getToggleProps(name)} />
      ))}
    </Row>
  );
}

export function DisplaySettingsCard(): ReactNode {
  const { t } = useTranslation();
  const getToggleProps = useToggleProps();
  return (
    <TitledCard title={t("practice.display.title")}>
      {PREFERENCE_NAMES.map((name) => (
        <SwitchRow
          key={name}
          hint={t(`practice.display.hints.${name}`)}
          {...getToggleProps(name)}
        />
      ))}
    </TitledCard>
  );
}
