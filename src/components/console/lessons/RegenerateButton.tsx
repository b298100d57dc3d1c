import { useMutation } from "@tanstack/react-query";
import { generateExercisesEndpoint } from "@tonada/core/contract/editor/lesson";
import type { DraftStep, LessonDraft } from "@tonada/core/contract/editor/lessonDraft";
import type { GameType } from "@tonada/core/contract/game";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { callEndpoint } from "@/src/api/client";
import { getErrorMessage } from "@/src/api/errors";
import { Button } from "@/src/components/kit/Button";
import { showNotice } from "@/src/components/kit/Notice";
import type { DocumentEditor } from "../document/useDocumentEditor";

function replaceExercises(steps: DraftStep[], generated: DraftStep[]): DraftStep[] {
  const isReplaced = (step: DraftStep): boolean =>
    step.kind === "game" || generated.some(({ id }) => id === step.id);
  return [...steps.filter((step) => !isReplaced(step)), ...generated];
}

function replaceGame(steps: DraftStep[], generated: DraftStep[], gameType: GameType): DraftStep[] {
  const items = generated.flatMap((step) =>
    step.kind === "game" && step.type === gameType ? step.items : [],
  );
  return steps.map((step) =>
    step.kind === "game" && step.type === gameType ? { ...step, items } : step,
  );
}

interface RegenerateButtonProps {
  editor: DocumentEditor<LessonDraft>;
  /** Without it, all six games and the sentence to say are generated. */
  gameType?: GameType;
}

export function RegenerateButton({ editor, gameType }: RegenerateButtonProps): ReactNode {
  const { t } = useTranslation();
  const scope = gameType ? "game" : "all";
  const generation = useMutation({
    mutationFn: () =>
      callEndpoint(generateExercisesEndpoint, {
        params: { id: editor.document.id },
        body: editor.value,
      }),
    onSuccess: ({ steps: generated }) => {
      editor.updateValue((draft) => ({
        ...draft,
        steps: gameType
          ? replaceGame(draft.steps, generated, gameType)
          : replaceExercises(draft.steps, generated),
      }));
      showNotice(t("console.regenerate.done"));
    },
    onError: (error) => showNotice(getErrorMessage(error), "danger"),
  });

  const confirmAndGenerate = (): void => {
    if (window.confirm(t(`console.regenerate.${scope}.confirmation`))) generation.mutate();
  };

  return (
    <Button
      variant="secondary"
      icon="refresh"
      label={t(`console.regenerate.${scope}.label`)}
      isBusy={generation.isPending}
      onPress={confirmAndGenerate}
    />
  );
}
