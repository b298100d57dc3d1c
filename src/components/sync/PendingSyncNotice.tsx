import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useIsOnline } from "@/src/api/useIsOnline";
import { AppText } from "@/src/components/kit/AppText";
import { IconButton } from "@/src/components/kit/IconButton";
import { Column, Row } from "@/src/components/kit/Layout";
import { Tile } from "@/src/components/kit/Surface";
import { syncNow, useSyncStore } from "@/src/sync/syncSession";
import { usePendingFactCount } from "@/src/sync/useLearnerState";

/** Hidden while syncing works, so that it does not flash after every answer. */
export function PendingSyncNotice(): ReactNode {
  const { t } = useTranslation();
  const pendingCount = usePendingFactCount();
  const isOnline = useIsOnline();
  const hasLastSyncFailed = useSyncStore((store) => store.hasLastSyncFailed);
  const retry = useMutation({ mutationFn: syncNow });

  if (pendingCount === 0 || (isOnline && !hasLastSyncFailed)) return null;
  return (
    <Tile role="status">
      <Row>
        <Column gap="tight" grows>
          <AppText variant="strong">{t("sync.pending", { count: pendingCount })}</AppText>
          <AppText variant="small">{t("sync.pendingHint")}</AppText>
        </Column>
        <IconButton
          icon="cloud-upload-outline"
          accessibilityLabel={t("sync.syncNow")}
          isDisabled={retry.isPending}
          onPress={retry.mutate}
        />
      </Row>
    </Tile>
  );
}
