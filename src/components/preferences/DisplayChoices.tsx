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

function useToggleProps(name: PreferenceName): ToggleChipProps {
  const { t } = useTranslation();
  const isOn = usePreferences((preferences) => preferences[name]);
  const phonetic = usePreferences((preferences) => preferences.phonetic);
  return {
    label: t(`practice.display.labels.${name}`, {
      phonetic: t(`practice.display.phonetics.${phonetic}`),
    }),
    isOn,
    onChange: (newIsOn) => updatePreferences({ [name]: newIsOn }),
  };
}

function DisplayChip({ name }: { name: PreferenceName }): ReactNode {
  return <ToggleChip {...useToggleProps(name)} />;
}

function DisplaySwitch({ name }: { name: PreferenceName }): ReactNode {
  const { t } = useTranslation();
  return <SwitchRow hint={t(`practice.display.hints.${name}`)} {...useToggleProps(name)} />;
}

export function DisplayChips({
  names = DEFAULT_CHIP_NAMES,
}: {
  names?: PreferenceName[];
}): ReactNode {
  return (
    <Row gap="small" wraps>
      {names.map((name) => (
        <DisplayChip key={name} name={name} />
      ))}
    </Row>
  );
}

export function DisplaySettingsCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <TitledCard title={t("practice.display.title")}>
      {PREFERENCE_NAMES.map((name) => (
        <DisplaySwitch key={name} name={name} />
      ))}
    </TitledCard>
  );
}
