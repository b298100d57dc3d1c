import { preferencesSchema } from "@tonada/core/contract/user";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceRow } from "@/src/components/kit/ChoiceRow";
import { usePreferences } from "@/src/settings/preferences";
import { updatePreferences } from "@/src/settings/updatePreferences";

export function ThemeChoice(): ReactNode {
  const { t } = useTranslation();
  const selectedTheme = usePreferences((preferences) => preferences.theme);
  return (
    <ChoiceRow
      label={t("profile.theme.label")}
      values={preferencesSchema.shape.theme.options}
      selectedValue={selectedTheme}
      getLabel={(theme) => t(`profile.theme.${theme}`)}
      onSelect={(theme) => updatePreferences({ theme })}
    />
  );
}
