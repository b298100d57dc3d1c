import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getErrorBody, getErrorMessage } from "@/src/api/errors";
import { AppText } from "@/src/components/kit/AppText";
import { Button, type ButtonProps } from "@/src/components/kit/Button";
import { ErrorText } from "@/src/components/kit/ErrorText";
import { Row } from "@/src/components/kit/Layout";
import type { DocumentEditor, EditorCommand } from "./useDocumentEditor";

interface CommandButtonProps<Content> extends Pick<
  ButtonProps,
  "variant" | "icon" | "isDisabled" | "accessibilityLabel"
> {
  editor: DocumentEditor<Content>;
  command: EditorCommand;
  /** A question that the editor must accept first. */
  confirmation?: string;
}

export function CommandButton<Content>({
  editor,
  command,
  confirmation,
  ...buttonProps
}: CommandButtonProps<Content>): ReactNode {
  const { t } = useTranslation();
  const confirmAndRun = (): void => {
    if (confirmation === undefined || window.confirm(confirmation)) editor.runCommand(command);
  };
  return (
    <Button
      variant="secondary"
      label={t(`console.document.commands.${command.action}`)}
      isBusy={editor.pendingAction === command.action}
      onPress={confirmAndRun}
      {...buttonProps}
    />
  );
}

interface DocumentFooterProps<Content> {
  editor: DocumentEditor<Content>;
  /** More buttons, before those that save and publish. */
  children?: ReactNode;
}

export function DocumentFooter<Content>({
  editor,
  children,
}: DocumentFooterProps<Content>): ReactNode {
  const { t } = useTranslation();
  const { document, error, hasUnsavedChanges, fieldErrors } = editor;
  const errorCode = getErrorBody(error)?.code;

  if (errorCode === "edit_conflict") {
    const confirmation = hasUnsavedChanges ? t("console.document.confirmLoss") : undefined;
    return (
      <Row justify="flex-end" wraps>
        <ErrorText message={`${getErrorMessage(error)} ${t("console.document.conflictHint")}`} />
        <CommandButton editor={editor} command={{ action: "reload" }} confirmation={confirmation} />
        {hasUnsavedChanges && (
          <CommandButton editor={editor} command={{ action: "overwrite" }} variant="danger" />
        )}
      </Row>
    );
  }

  const areProblemsListed = errorCode === "not_publishable" && document.problems.length > 0;
  const requestMessage = areProblemsListed
    ? t("console.document.notPublishable")
    : error && getErrorMessage(error);
  return (
    <Row justify="flex-end" wraps>
      <ErrorText message={Object.values(fieldErrors)[0] ?? requestMessage} />
      {hasUnsavedChanges && <AppText variant="small">{t("console.document.unsaved")}</AppText>}
      {children}
      <CommandButton
        editor={editor}
        command={{ action: "save" }}
        isDisabled={!hasUnsavedChanges && editor.note.value === ""}
      />
      <CommandButton
        editor={editor}
        command={{ action: "publish" }}
        variant="primary"
        isDisabled={!hasUnsavedChanges && document.status === "published"}
      />
    </Row>
  );
}
