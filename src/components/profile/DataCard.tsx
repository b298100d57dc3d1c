import { useMutation } from "@tanstack/react-query";
import { exportDataEndpoint } from "@tonada/core/contract/profile";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { callEndpoint } from "@/src/api/client";
import { getErrorMessage } from "@/src/api/errors";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { ErrorText } from "@/src/components/kit/ErrorText";
import { Card } from "@/src/components/kit/Surface";
import { exportFile } from "@/src/files/outgoingFiles";
import { syncNow } from "@/src/sync/syncSession";

/** Years of study are tens of megabytes. */
const EXPORT_TIMEOUT_MS = 120_000;

async function exportData(fileName: string): Promise<void> {
  await syncNow();
  const data = await callEndpoint(exportDataEndpoint, {}, { timeout: EXPORT_TIMEOUT_MS });
  await exportFile({ name: fileName, mimeType: "application/json", content: JSON.stringify(data) });
}

export function DataCard(): ReactNode {
  const { t } = useTranslation();
  const dataExport = useMutation({ mutationFn: () => exportData(t("profile.data.fileName")) });
  return (
    <Card>
      <AppText variant="cardTitle" role="heading">
        {t("profile.data.title")}
      </AppText>
      <AppText variant="small">{t("profile.data.exportHint")}</AppText>
      <ErrorText message={dataExport.error && getErrorMessage(dataExport.error)} />
      <Button
        variant="secondary"
        icon="share-outline"
        label={t("profile.data.export")}
        isBusy={dataExport.isPending}
        onPress={dataExport.mutate}
      />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t("profile.deletion.title")}
        onPress={() => router.push("/settings/delete-account")}
      />
    </Card>
  );
}
