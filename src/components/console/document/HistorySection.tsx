import type { Revision } from "@tonada/core/contract/editor/document";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/components/kit/AppText";
import { Panel } from "@/src/components/kit/Surface";
import { formatDateAndTime } from "@/src/i18n/formatDate";
import { IncrementalList } from "../kit/IncrementalList";
import { Section } from "../kit/Section";
import { CommandButton } from "./DocumentFooter";
import type { DocumentEditor } from "./useDocumentEditor";

function RevisionDetails({ revision }: { revision: Revision }): ReactNode {
  const { t } = useTranslation();
  const { action, editorName, createdAt, changes, note, reviewStatus } = revision;
  const status = t(`console.statuses.${reviewStatus}`);
  const name = editorName ?? t("console.history.deletedEditor");
  return (
    <>
      <AppText variant="strong">{t(`console.history.actions.${action}`, { name, status })}</AppText>
      {action !== "load" && <AppText variant="caption">{formatDateAndTime(createdAt)}</AppText>}
      {changes.length > 0 && <AppText variant="small">{changes.join(" · ")}</AppText>}
      {note !== "" && (
        <AppText variant="small" color="heading">
          «{note}»
        </AppText>
      )}
    </>
  );
}

export function HistorySection<Content>({
  editor,
}: {
  editor: DocumentEditor<Content>;
}): ReactNode {
  const { t } = useTranslation();
  const { history } = editor.document;
  const title = t("console.history.title");
  if (history.length === 0) return <Section title={title} hint={t("console.history.empty")} />;

  // Every revision from the last change of content on has the current content.
  const lastChangeRevision = history.find(({ changes }) => changes.length > 0)?.revision ?? 0;
  const renderRevision = (entry: Revision): ReactNode => (
    <Panel key={entry.revision}>
      <RevisionDetails revision={entry} />
      {entry.revision < lastChangeRevision && (
        <CommandButton
          editor={editor}
          command={{ action: "restore", revision: entry.revision }}
          icon="arrow-undo-outline"
          confirmation={editor.hasUnsavedChanges ? t("console.document.confirmLoss") : undefined}
        />
      )}
    </Panel>
  );
  return (
    <Section title={title}>
      <IncrementalList items={history} pageSize={5}>
        {(entries) => entries.map(renderRevision)}
      </IncrementalList>
    </Section>
  );
}
