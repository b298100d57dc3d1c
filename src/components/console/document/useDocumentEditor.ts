import { useMutation } from "@tanstack/react-query";
import type {
  DocumentChange,
  DocumentCommand,
  DocumentEndpoints,
  EditorDocument,
} from "@tonada/core/contract/editor/document";
import type { Endpoint } from "@tonada/core/contract/endpoint";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { callEndpoint } from "@/src/api/client";
import { refreshEditorQueries } from "@/src/api/editor";
import { showNotice } from "@/src/components/kit/Notice";
import type { ValueProps } from "../kit/FieldProps";
import { useUnsavedChangesPrompt } from "../kit/useUnsavedChangesPrompt";

/** After a conflict, `reload` takes the other editor's version, and `overwrite` saves over it. */
export type EditorCommand =
  DocumentCommand | { action: "save" | "delete" | "reload" | "overwrite" };

/** These drop unsaved changes. All other actions save them first. */
const DISCARDING_ACTIONS: readonly EditorCommand["action"][] = [
  "discard",
  "restore",
  "delete",
  "reload",
];

export interface DocumentEditor<Content> extends ValueProps<Content> {
  /** As last saved. `value` also has the unsaved changes. */
  document: EditorDocument<Content>;
  /** For a change that follows a request, during which `value` may have been edited. */
  updateValue: (update: (current: Content) => Content) => void;
  hasUnsavedChanges: boolean;
  /** By property of the content. Empty until the first attempt to save. */
  fieldErrors: Partial<Record<string, string>>;
  note: ValueProps<string>;
  pendingAction: EditorCommand["action"] | null;
  error: Error | null;
  isDeleted: boolean;
  runCommand: (command: EditorCommand, onSuccess?: () => void) => void;
}

interface EditorOptions<Content> {
  endpoints: DocumentEndpoints<Content>;
  /** The list that shows this kind of document, which is refreshed after each change. */
  listEndpoint: Endpoint;
  schema: z.ZodType<Content>;
}

export function useDocumentEditor<Content>(
  initialDocument: EditorDocument<Content>,
  { endpoints, listEndpoint, schema }: EditorOptions<Content>,
): DocumentEditor<Content> {
  const { t } = useTranslation();
  // Local state: a background refetch would advance the revision and hide a conflict.
  const [document, setDocument] = useState(initialDocument);
  const [unsavedContent, setUnsavedContent] = useState<Content | null>(null);
  const [note, setNote] = useState("");
  const [showsErrors, setShowsErrors] = useState(false);
  const value = unsavedContent ?? document.content;
  const params = { id: document.id };
  useUnsavedChangesPrompt(unsavedContent !== null);

  const acceptDocument = (latest: EditorDocument<Content>): number => {
    setDocument(latest);
    // Whatever was typed during the request stays unsaved.
    setUnsavedContent((current) => (current === unsavedContent ? null : current));
    return latest.revision;
  };

  const sendChange = async (
    baseRevision: number,
    change: DocumentChange<Content>,
    changeNote?: string,
  ): Promise<number> => {
    const body = { baseRevision, change, note: changeNote };
    return acceptDocument(await callEndpoint(endpoints.change, { params, body }));
  };

  const executeCommand = async (command: EditorCommand): Promise<unknown> => {
    const { revision } = document;
    const save = { action: "save", content: value } as const;
    switch (command.action) {
      case "save":
        return sendChange(revision, save, note);
      case "reload":
        return acceptDocument(await callEndpoint(endpoints.get, { params }));
      case "overwrite":
        return sendChange((await callEndpoint(endpoints.get, { params })).revision, save, note);
      case "delete":
        await callEndpoint(endpoints.delete, { params, body: { baseRevision: revision } });
        return setUnsavedContent(null);
      default: {
        const savesFirst = unsavedContent !== null && !DISCARDING_ACTIONS.includes(command.action);
        return sendChange(savesFirst ? await sendChange(revision, save) : revision, command, note);
      }
    }
  };

  const mutation = useMutation({
    mutationFn: executeCommand,
    onSuccess: (_result, { action }) => {
      setNote("");
      showNotice(t(`console.document.done.${action}`));
    },
    onSettled: () => void refreshEditorQueries(listEndpoint),
  });

  const listIssues = (): z.core.$ZodIssue[] =>
    schema.safeParse(value, { error: () => t("console.document.invalidValue") }).error?.issues ??
    [];

  const runCommand = (command: EditorCommand, onSuccess?: () => void): void => {
    const isBlocked = !DISCARDING_ACTIONS.includes(command.action) && listIssues().length > 0;
    setShowsErrors(isBlocked);
    if (!isBlocked && !mutation.isPending) mutation.mutate(command, { onSuccess });
  };

  const issues = showsErrors ? listIssues() : [];
  return {
    document,
    value,
    onChange: setUnsavedContent,
    updateValue: (update) => setUnsavedContent((current) => update(current ?? document.content)),
    hasUnsavedChanges: unsavedContent !== null,
    fieldErrors: Object.fromEntries(issues.map(({ path, message }) => [path[0], message])),
    note: { value: note, onChange: setNote },
    pendingAction: mutation.isPending ? mutation.variables.action : null,
    error: mutation.error,
    isDeleted: mutation.isSuccess && mutation.variables.action === "delete",
    runCommand,
  };
}
