import { preferencesSchema } from "@tonada/core/contract/user";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChineseText } from "@/src/components/chinese/ChineseText";
import { ChoiceRow } from "@/src/components/kit/ChoiceRow";
import { Panel } from "@/src/components/kit/Surface";
import { usePreferences } from "@/src/settings/preferences";
import { updatePreferences } from "@/src/settings/updatePreferences";

const PREVIEW_TOKENS = [
  { wordId: null, simplified: "学", traditional: "學", pinyinNumbered: "xue2" },
  { wordId: null, simplified: "汉语", traditional: "漢語", pinyinNumbered: "Han4 yu3" },
];

export function ScriptChoices(): ReactNode {
  const { t } = useTranslation();
  const preferences = usePreferences();
  return (
    <>
      <Panel>
        <ChineseText tokens={PREVIEW_TOKENS} size="large" canLookUp={false} isCentered />
      </Panel>
      <ChoiceRow
        label={t("profile.script.label")}
        values={preferencesSchema.shape.script.options}
        selectedValue={preferences.script}
        getLabel={(script) => t(`profile.script.${script}`)}
        onSelect={(script) => updatePreferences({ script })}
      />
      <ChoiceRow
        label={t("profile.phonetic.label")}
        values={preferencesSchema.shape.phonetic.options}
        selectedValue={preferences.phonetic}
        getLabel={(phonetic) => t(`profile.phonetic.${phonetic}`)}
        onSelect={(phonetic) => updatePreferences({ phonetic })}
      />
    </>
  );
}
