import { useMutation } from "@tanstack/react-query";
import { listEditorWordsEndpoint } from "@tonada/core/contract/editor/word";
import {
  checkWordImportEndpoint,
  exportWordsEndpoint,
  importWordsEndpoint,
  sheetFormatSchema,
  type ImportReport,
  type SheetFormat,
} from "@tonada/core/contract/editor/wordSheet";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { sendAuthorizedRequest } from "@/src/api/client";
import { refreshEditorQueries, uploadFile } from "@/src/api/editor";
import { getErrorMessage } from "@/src/api/errors";
import { FileButton } from "@/src/components/console/kit/browserFields";
import { useOpenConsolePage } from "@/src/components/console/kit/consoleNavigation";
import { ConsolePage } from "@/src/components/console/kit/ConsolePage";
import { LevelChips } from "@/src/components/console/kit/LevelChips";
import { Section } from "@/src/components/console/kit/Section";
import { ImportReportView } from "@/src/components/console/words/ImportReportView";
import { Button } from "@/src/components/kit/Button";
import { ErrorText } from "@/src/components/kit/ErrorText";
import { Row } from "@/src/components/kit/Layout";
import { showNotice } from "@/src/components/kit/Notice";
import { exportFile } from "@/src/files/outgoingFiles";

function ExportSection(): ReactNode {
  const { t } = useTranslation();
  const [levelId, setLevelId] = useState<number | null>(null);
  const download = useMutation({
    mutationFn: async (format: SheetFormat) => {
      const buffer = await sendAuthorizedRequest<ArrayBuffer>({
        url: exportWordsEndpoint.path,
        params: { format, levelId },
        responseType: "arraybuffer",
      });
      const name = t("console.export.fileName", { extension: format });
      await exportFile({
        name,
        mimeType: "application/octet-stream",
        content: new Uint8Array(buffer),
      });
    },
  });
  return (
    <Section title={t("console.export.title")} hint={t("console.export.hint")}>
      <LevelChips
        value={levelId}
        onChange={setLevelId}
        nullLabel={t("console.filters.allLevels")}
      />
      <Row wraps>
        {sheetFormatSchema.options.map((format) => (
          <Button
            key={format}
            variant="secondary"
            icon="download-outline"
            label={t(`console.export.${format}`)}
            isBusy={download.isPending && download.variables === format}
            onPress={() => download.mutate(format)}
          />
        ))}
      </Row>
      <ErrorText message={download.error && getErrorMessage(download.error)} />
    </Section>
  );
}

function ImportFooter({ file, report }: { file: File; report: ImportReport }): ReactNode {
  const { t } = useTranslation();
  const openConsolePage = useOpenConsolePage();
  const count = report.rows.length;
  const submission = useMutation({
    mutationFn: () =>
      uploadFile(importWordsEndpoint, { body: { fingerprint: report.fingerprint } }, file),
    onSuccess: async () => {
      await refreshEditorQueries(listEditorWordsEndpoint);
      showNotice(t("console.import.done", { count }));
      openConsolePage("words");
    },
  });
  if (report.rows.some(({ outcome }) => outcome === "failed"))
    return <ErrorText message={t("console.import.blocked")} />;
  if (count === 0) return null;
  return (
    <>
      <ErrorText message={submission.error && getErrorMessage(submission.error)} />
      <Button
        label={t("console.import.submit", { count })}
        isBusy={submission.isPending}
        onPress={submission.mutate}
      />
    </>
  );
}

export function WordSheetPage(): ReactNode {
  const { t } = useTranslation();
  const dryRun = useMutation({
    mutationFn: (file: File) => uploadFile(checkWordImportEndpoint, {}, file),
  });
  return (
    <ConsolePage
      title={t("console.import.title")}
      width="column"
      footer={dryRun.isSuccess && <ImportFooter file={dryRun.variables} report={dryRun.data} />}
    >
      <Section
        title={dryRun.variables?.name ?? t("console.import.heading")}
        hint={t("console.import.hint")}
      >
        <FileButton
          variant={dryRun.isSuccess ? "secondary" : "primary"}
          icon="document-outline"
          label={t("console.import.chooseFile")}
          accept=".csv,.xlsx"
          isBusy={dryRun.isPending}
          onSelect={dryRun.mutate}
        />
        <ErrorText message={dryRun.error && getErrorMessage(dryRun.error)} />
      </Section>
      {dryRun.isSuccess ? <ImportReportView report={dryRun.data} /> : <ExportSection />}
    </ConsolePage>
  );
}
