import { MAX_NOTE_LENGTH, reviewStatusSchema } from "@tonada/core/contract/editor/document";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceRow } from "@/src/components/kit/ChoiceRow";
import { TextField } from "@/src/components/kit/TextField";
import { Section } from "../kit/Section";
import { CommandButton } from "./DocumentFooter";
import { StatusTags } from "./StatusTags";
import type { DocumentEditor } from "./useDocumentEditor";

interface StatusSectionProps<Content> {
  editor: DocumentEditor<Content>;
  canWithdraw: boolean;
}

export function StatusSection<Content>({
  editor,
  canWithdraw,
}: StatusSectionProps<Content>): ReactNode {
  const { t } = useTranslation();
  const { status, reviewStatus, revision } = editor.document;

  const renderButton = (action: "discard" | "withdraw" | "delete"): ReactNode => (
    <CommandButton
      editor={editor}
      command={{ action }}
      variant="danger"
      confirmation={t(`console.document.confirm.${action}`)}
    />
  );

  return (
    <Section
      title={t("console.document.status")}
      hint={t(`console.document.statusHints.${status}`)}
    >
      <StatusTags statuses={editor.document} />
      <TextField
        label={t("console.document.note")}
        placeholder={t("console.document.notePlaceholder")}
        value={editor.note.value}
        onChangeText={editor.note.onChange}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
      <ChoiceRow
        label={t("console.document.review")}
        values={reviewStatusSchema.options}
        selectedValue={reviewStatus}
        getLabel={(option) => t(`console.statuses.${option}`)}
        onSelect={(option) => editor.runCommand({ action: "review", reviewStatus: option })}
      />
      {status === "changed" && renderButton("discard")}
      {canWithdraw && (status === "changed" || status === "published") && renderButton("withdraw")}
      {status === "draft" && revision > 0 && renderButton("delete")}
    </Section>
  );
}
