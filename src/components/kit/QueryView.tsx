import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { getErrorMessage, isNetworkError } from "@/src/api/errors";
import { useColors } from "@/src/theme/useTheme";
import { AppText } from "./AppText";
import { StatusCard } from "./StatusCard";
import { Card } from "./Surface";

/** The part of a React Query result that decides what to show. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

export function LoadingCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card align="center" aria-busy>
      <ActivityIndicator color={useColors().primary} aria-hidden />
      <AppText>{t("common.loading")}</AppText>
    </Card>
  );
}

/** Shows cached data whenever there is some, even if refreshing it failed. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <LoadingCard />;
  return (
    <StatusCard
      icon={isNetworkError(query.error) ? "cloud-offline-outline" : "alert-circle-outline"}
      title={t("common.loadFailedTitle")}
      message={getErrorMessage(query.error)}
      action={{ label: t("common.retry"), isBusy: query.isFetching, onPress: query.refetch }}
    />
  );
}
