import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/src/components/kit/Screen";
import { StatusCard } from "@/src/components/kit/StatusCard";
import { AppThemeProvider } from "@/src/theme/AppThemeProvider";

/** The root error boundary. Without one, a render error terminates a release build. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <AppThemeProvider>
      <Screen width="form" isCentered>
        <StatusCard
          icon="alert-circle-outline"
          title={t("common.crash.title")}
          message={t("common.crash.message")}
          action={{ label: t("common.retry"), onPress: retry }}
        />
      </Screen>
    </AppThemeProvider>
  );
}
