import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useIsOnline } from "@/src/api/useIsOnline";
import { AppText } from "@/src/components/kit/AppText";
import { Icon } from "@/src/components/kit/Icon";
import { Row } from "@/src/components/kit/Layout";
import { formatDateAndTime } from "@/src/i18n/formatDate";

/** Says how old the data of `query` is, when it cannot be refreshed. */
export function StoredCopyNote({
  query,
}: {
  query: Pick<UseQueryResult, "isError" | "dataUpdatedAt">;
}): ReactNode {
  const { t } = useTranslation();
  if (useIsOnline() && !query.isError) return null;
  return (
    <Row gap="small">
      <Icon name="cloud-offline-outline" size={18} color="paragraph" />
      <AppText variant="small">
        {t("leaderboard.storedCopy", { time: formatDateAndTime(query.dataUpdatedAt) })}
      </AppText>
    </Row>
  );
}
