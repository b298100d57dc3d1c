import type { ReportSubject } from "@tonada/core/contract/report";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { GAPS } from "@/constants/layout";
import { Icon } from "@/src/components/kit/Icon";
import { SinkingPressable } from "@/src/components/kit/SinkingPressable";

/** The flag with which a learner reports a mistake. It goes in a `TopBar`. */
export function ReportButton({ subject }: { subject: ReportSubject }): ReactNode {
  const { t } = useTranslation();
  return (
    <SinkingPressable
      surface="plain"
      aria-label={t("report.open")}
      onPress={() => router.push({ pathname: "/report", params: subject })}
      style={styles.button}
    >
      <Icon name="flag-outline" size={18} color="label" />
    </SinkingPressable>
  );
}

// The target overlaps the bar's gaps, which leaves the title its room on a narrow phone.
const styles = StyleSheet.create({
  button: { alignItems: "center", marginHorizontal: -GAPS.tile },
});
