import type { DocumentProblem, EditorDocument } from "@tonada/core/contract/editor/document";
import {
  lessonDocumentEndpoints,
  listEditorLessonsEndpoint,
} from "@tonada/core/contract/editor/lesson";
import {
  lessonDraftSchema,
  type DraftStep,
  type LessonDraft,
} from "@tonada/core/contract/editor/lessonDraft";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DocumentLoader } from "@/src/components/console/document/DocumentLoader";
import { DocumentPage } from "@/src/components/console/document/DocumentPage";
import { useDocumentEditor } from "@/src/components/console/document/useDocumentEditor";
import { LessonForm } from "@/src/components/console/lessons/LessonForm";
import { LessonPreview } from "@/src/components/console/lessons/LessonPreview";
import { LexiconProvider } from "@/src/components/console/text/LexiconProvider";
import { Button } from "@/src/components/kit/Button";
import { NewLessonPage } from "./NewLessonPage";

const EDITOR_OPTIONS = {
  endpoints: lessonDocumentEndpoints,
  listEndpoint: listEditorLessonsEndpoint,
  schema: lessonDraftSchema,
};

/** `taskId` is the id of a step, or of one of its items. */
function findStepId(steps: readonly DraftStep[], taskId: string | null): string | null {
  const step = steps.find((candidate) => {
    const items = "items" in candidate ? candidate.items : [];
    const questions = "questions" in candidate ? candidate.questions : [];
    return [candidate, ...items, ...questions].some(({ id }) => id === taskId);
  });
  return step?.id ?? null;
}

function LessonEditor({ document }: { document: EditorDocument<LessonDraft> }): ReactNode {
  const { t } = useTranslation();
  const editor = useDocumentEditor(document, EDITOR_OPTIONS);
  const { taskId = null } = useLocalSearchParams<{ taskId?: string }>();
  const [selectedId, setSelectedId] = useState<string | null>(taskId);
  const [isPreviewing, setIsPreviewing] = useState(false);
  const { steps } = editor.value;
  const stepId = findStepId(steps, selectedId);

  if (isPreviewing) {
    return (
      <LessonPreview
        lessonId={document.id}
        firstStepId={stepId}
        onClose={() => setIsPreviewing(false)}
      />
    );
  }

  const openPreview = (): void => {
    if (editor.hasUnsavedChanges)
      editor.runCommand({ action: "save" }, () => setIsPreviewing(true));
    else setIsPreviewing(true);
  };

  const describeProblem = (problem: DocumentProblem): string => {
    const number = steps.findIndex(({ id }) => id === problem.stepId) + 1;
    return number > 0
      ? t("console.steps.problem", { number, message: problem.message })
      : problem.message;
  };

  return (
    <DocumentPage
      editor={editor}
      title={editor.document.content.title}
      describeProblem={describeProblem}
      footerActions={
        <Button
          variant="secondary"
          icon="play-outline"
          label={t("console.preview.title")}
          onPress={openPreview}
        />
      }
    >
      <LessonForm editor={editor} selection={{ value: stepId, onChange: setSelectedId }} />
    </DocumentPage>
  );
}

export function LessonPage({ id }: { id: string }): ReactNode {
  return (
    <LexiconProvider>
      {id === "new" ? (
        <NewLessonPage />
      ) : (
        <DocumentLoader endpoints={lessonDocumentEndpoints} id={id}>
          {(document) => <LessonEditor document={document} />}
        </DocumentLoader>
      )}
    </LexiconProvider>
  );
}
