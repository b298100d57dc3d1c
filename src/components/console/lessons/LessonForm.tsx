import type { DraftStep, LessonDraft } from "@tonada/core/contract/editor/lessonDraft";
import { replaceStep } from "@tonada/core/course/editing/lessonDraft";
import { insertItems } from "@tonada/core/course/editing/listEdits";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { GAPS } from "@/constants/layout";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { Column, Row } from "@/src/components/kit/Layout";
import { Card } from "@/src/components/kit/Surface";
import type { DocumentEditor } from "../document/useDocumentEditor";
import { bindField, type ValueProps } from "../kit/FieldProps";
import { ItemControls } from "../kit/ListField";
import { Section } from "../kit/Section";
import { StepForm } from "../steps/StepForm";
import { SentenceListField } from "../text/textFields";
import { HeadingFields } from "./HeadingFields";
import { NewStepSection } from "./NewStepSection";
import { RegenerateButton } from "./RegenerateButton";
import { getStepName, StepList } from "./StepList";

interface LessonFormProps {
  editor: DocumentEditor<LessonDraft>;
  /** The id of the open step, or null for the lesson's own fields. */
  selection: ValueProps<string | null>;
}

function SelectedSection({ editor, selection }: LessonFormProps): ReactNode {
  const { t } = useTranslation();
  const steps = bindField(editor, "steps");
  const index = steps.value.findIndex(({ id }) => id === selection.value);
  const step = steps.value[index];

  if (!step) {
    return (
      <Section title={t("console.lessons.details")}>
        <HeadingFields
          value={editor.value}
          onChange={editor.onChange}
          titleError={editor.fieldErrors.title}
        />
        <SentenceListField
          label={t("console.lessons.extraSentences")}
          {...bindField(editor, "extraSentences")}
        />
        <AppText variant="small">{t("console.lessons.extraSentencesHint")}</AppText>
      </Section>
    );
  }
  return (
    <Section
      key={step.id}
      title={getStepName(step, index)}
      actions={<ItemControls {...steps} index={index} name={t("console.steps.thisStep")} />}
    >
      <StepForm
        value={step}
        onChange={(newStep) => steps.onChange(replaceStep(steps.value, newStep))}
      />
      {step.kind === "game" && <RegenerateButton editor={editor} gameType={step.type} />}
    </Section>
  );
}

/** A new step goes after the selected one, or else before the games. */
function getInsertionIndex(steps: readonly DraftStep[], selectedId: string | null): number {
  const selectedIndex = steps.findIndex(({ id }) => id === selectedId);
  return (
    (selectedIndex >= 0 ? selectedIndex : steps.findLastIndex(({ kind }) => kind !== "game")) + 1
  );
}

export function LessonForm({ editor, selection }: LessonFormProps): ReactNode {
  const { t } = useTranslation();
  const [isAddingStep, setIsAddingStep] = useState(false);
  const { steps } = editor.value;

  const selectStep = (stepId: string | null): void => {
    setIsAddingStep(false);
    selection.onChange(stepId);
  };

  const addSteps = (newSteps: DraftStep[]): void => {
    editor.updateValue((draft) => ({
      ...draft,
      steps: insertItems(draft.steps, getInsertionIndex(draft.steps, selection.value), newSteps),
    }));
    selectStep(newSteps[0]?.id ?? null);
  };

  return (
    <Row gap="page" align="flex-start" wraps>
      <Card gap="tile" style={styles.steps}>
        <StepList
          steps={steps}
          problems={editor.document.problems}
          selectedId={selection.value}
          onSelect={selectStep}
        />
        <Button
          variant="secondary"
          icon="add"
          label={t("console.steps.add")}
          onPress={() => setIsAddingStep(true)}
        />
        <RegenerateButton editor={editor} />
        <AppText variant="small" isCentered>
          {t("console.regenerate.hint")}
        </AppText>
      </Card>
      <Column style={styles.form}>
        {isAddingStep ? (
          <NewStepSection lessonId={editor.document.id} steps={steps} onAdd={addSteps} />
        ) : (
          <SelectedSection editor={editor} selection={selection} />
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  steps: { flexBasis: 240, flexGrow: 1, flexShrink: 1, padding: GAPS.tile },
  form: { flexBasis: 340, flexGrow: 20, flexShrink: 1 },
});
