import { useMutation } from "@tanstack/react-query";
import { MAX_NOTE_LENGTH } from "@tonada/core/contract/editor/document";
import {
  listReportsEndpoint,
  reportStatusSchema,
  updateReportEndpoint,
  type Report,
  type ReportStatus,
} from "@tonada/core/contract/editor/reviewQueue";
import type { Recording } from "@tonada/core/contract/media";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { callEndpoint } from "@/src/api/client";
import { refreshEditorQueries } from "@/src/api/editor";
import { getErrorMessage } from "@/src/api/errors";
import { ChineseText } from "@/src/components/chinese/ChineseText";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { Column, Row } from "@/src/components/kit/Layout";
import { showNotice } from "@/src/components/kit/Notice";
import { Card } from "@/src/components/kit/Surface";
import { formatDateAndTime } from "@/src/i18n/formatDate";
import { usePlayback } from "@/src/media/usePlayback";
import { openConsoleDetail } from "./kit/consoleNavigation";
import { Grid } from "./kit/Grid";
import { StringField } from "./text/ParsedField";

function PlayButton({ recording }: { recording: Recording }): ReactNode {
  const { t } = useTranslation();
  const clips = [{ recording, firstSyllableIndex: 0, syllableCount: 1 }];
  const playback = usePlayback({ clips, isSyllableBySyllable: false, omitsErhua: false });
  return (
    <Button
      variant="secondary"
      icon="volume-high-outline"
      label={t("audio.play")}
      onPress={playback.play}
    />
  );
}

function SubjectLinks({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const { lesson, taskId, word, hanzi, recording } = report;
  const links = [
    { label: t("console.lessons.open"), page: "lessons", id: lesson?.id },
    { label: t("console.words.open"), page: "words", id: word?.wordId },
    { label: t("console.characters.open"), page: "characters", id: hanzi },
  ];
  return (
    <Row gap="small" wraps>
      {recording && <PlayButton recording={recording} />}
      {links.map(({ label, page, id }) =>
        id ? (
          <Button
            key={page}
            variant="secondary"
            label={label}
            onPress={() => openConsoleDetail(page, id, taskId ? { taskId } : {})}
          />
        ) : null,
      )}
    </Row>
  );
}

function ReportActions({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const [note, setNote] = useState(report.note);
  const update = useMutation({
    mutationFn: (status: ReportStatus) =>
      callEndpoint(updateReportEndpoint, {
        params: { id: report.id },
        body: { baseStatus: report.status, status, note },
      }),
    onError: (error) => showNotice(getErrorMessage(error), "danger"),
    onSettled: () => refreshEditorQueries(listReportsEndpoint),
  });
  const otherStatuses = reportStatusSchema.options.filter((status) => status !== report.status);
  return (
    <Column gap="tile">
      <StringField
        label={t("console.document.note")}
        placeholder={t("console.reports.notePlaceholder")}
        value={note}
        onChange={setNote}
        maxLength={MAX_NOTE_LENGTH}
      />
      <Row gap="small" justify="flex-end" wraps>
        {otherStatuses.map((status) => (
          <Button
            key={status}
            variant={status === "resolved" ? "primary" : "secondary"}
            label={t(`console.reports.actions.${status}`)}
            isBusy={update.isPending && update.variables === status}
            onPress={() => update.mutate(status)}
          />
        ))}
      </Row>
    </Column>
  );
}

export function ReportCard({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const { lesson, word, comment, reporterName, createdAt } = report;
  const title = t(
    report.recording ? "console.reports.doubtfulRecording" : `report.categories.${report.category}`,
  );
  const context = [
    lesson && t("common.level", { levelId: lesson.levelId }),
    lesson?.title,
    reporterName,
    formatDateAndTime(createdAt),
  ];
  return (
    <Card role="group" aria-label={title}>
      <Grid minColumnWidth={380} fillsRow>
        <Column gap="small">
          <AppText variant="cardTitle">{title}</AppText>
          <AppText variant="small">{context.filter(Boolean).join(" · ")}</AppText>
          {word && <ChineseText tokens={[word]} canLookUp={false} />}
          {comment !== "" && <AppText color="heading">{comment}</AppText>}
          <SubjectLinks report={report} />
        </Column>
        <ReportActions report={report} />
      </Grid>
    </Card>
  );
}
