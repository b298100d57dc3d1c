import type { DraftStep, DraftStepOfKind } from "@tonada/core/contract/editor/lessonDraft";
import { createEmptyItem } from "@tonada/core/course/editing/emptySteps";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { v4 as createUuid } from "uuid";
import { ItemForm } from "../items/ItemForm";
import { bindField, type ValueProps } from "../kit/FieldProps";
import { ListField } from "../kit/ListField";
import { SentenceFields } from "../text/textFields";
import { CardStepForm } from "./CardStepForm";
import { HandwritingStepForm } from "./HandwritingStepForm";
import { ComposeStepForm, GrammarStepForm, ReadingStepForm, WordStepForm } from "./teachingForms";

function GameStepForm(props: ValueProps<DraftStepOfKind<"game">>): ReactNode {
  const { t } = useTranslation();
  return (
    <ListField
      {...bindField(props, "items")}
      label={t("console.items.title")}
      itemName={t("console.items.item")}
      createItem={() => createEmptyItem(props.value.type, createUuid())}
      renderItem={(itemProps) => <ItemForm {...itemProps} />}
    />
  );
}

export function StepForm({ value, onChange }: ValueProps<DraftStep>): ReactNode {
  switch (value.kind) {
    case "word":
      return <WordStepForm value={value} onChange={onChange} />;
    case "pronunciation":
      return <SentenceFields value={value} onChange={onChange} />;
    case "handwriting":
      return <HandwritingStepForm value={value} onChange={onChange} />;
    case "grammar":
      return <GrammarStepForm value={value} onChange={onChange} />;
    case "card":
      return <CardStepForm value={value} onChange={onChange} />;
    case "reading":
      return <ReadingStepForm value={value} onChange={onChange} />;
    case "compose":
      return <ComposeStepForm value={value} onChange={onChange} />;
    case "game":
      return <GameStepForm value={value} onChange={onChange} />;
  }
}
