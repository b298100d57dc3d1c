import { FlashList } from "@shopify/flash-list";
import { INITIALS, SYLLABLE_TABLE } from "@tonada/core/chinese/syllableTable";
import { createPinyinToken } from "@tonada/core/chinese/tokens";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CONTENT_WIDTHS, GAPS, PAGE_INSETS } from "@/constants/layout";
import { ChineseText } from "@/src/components/chinese/ChineseText";
import { AppText } from "@/src/components/kit/AppText";
import { Grid } from "@/src/components/kit/Grid";
import { ScreenFrame } from "@/src/components/kit/Screen";
import { SinkingPressable } from "@/src/components/kit/SinkingPressable";
import { TitledCard } from "@/src/components/kit/TitledCard";
import { TopBar } from "@/src/components/kit/TopBar";
import { explainSound, formatSoundName } from "@/src/components/sounds/describeSound";
import { usePreferences } from "@/src/settings/preferences";

const CHART_INITIALS = ["", ...INITIALS];
/** Fits `zhuang`. */
const CELL_WIDTH = 72;

function InitialCard({ initial }: { initial: string }): ReactNode {
  const { t } = useTranslation();
  const phonetic = usePreferences((preferences) => preferences.phonetic);
  const sound = { kind: "initial", id: initial } as const;
  const bases = [...SYLLABLE_TABLE].flatMap(([base, parts]) =>
    parts.initial === initial ? base : [],
  );
  return (
    <View style={styles.row}>
      <TitledCard
        title={initial === "" ? t("sounds.chart.noInitial") : formatSoundName(sound, phonetic)}
        hint={explainSound(sound)}
      >
        <Grid minCellWidth={CELL_WIDTH}>
          {bases.map((base) => (
            <SinkingPressable
              key={base}
              aria-label={base.replace("v", "ü")}
              onPress={() => router.push(`/phonetics/${base}`)}
            >
              <ChineseText
                tokens={[createPinyinToken(`${base}1`)]}
                size="small"
                canLookUp={false}
                hidesTones
                isCentered
              />
            </SinkingPressable>
          ))}
        </Grid>
      </TitledCard>
    </View>
  );
}

export function SyllableChartScreen(): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <ScreenFrame header={<TopBar title={t("sounds.chart.title")} />}>
      <FlashList
        data={CHART_INITIALS}
        renderItem={({ item }) => <InitialCard initial={item} />}
        ListHeaderComponent={<AppText style={styles.row}>{t("sounds.chart.intro")}</AppText>}
        contentContainerStyle={{ paddingBottom: PAGE_INSETS.bottom + bottom }}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: "center",
    width: "100%",
    maxWidth: CONTENT_WIDTHS.column,
    paddingVertical: GAPS.small,
    paddingHorizontal: PAGE_INSETS.side,
  },
});
