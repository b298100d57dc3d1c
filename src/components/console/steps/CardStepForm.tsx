import type { DraftStepOfKind } from "@tonada/core/contract/editor/lessonDraft";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { Row } from "@/src/components/kit/Layout";
import { showNotice } from "@/src/components/kit/Notice";
import { Drawing } from "@/src/components/lesson/Drawing";
import { FileButton } from "../kit/browserFields";
import { bindField, type ValueProps } from "../kit/FieldProps";
import { ParagraphListField, ProseField, SentenceListField } from "../text/textFields";

const MAX_DRAWING_BYTES = 50_000;

function DrawingField({ value, onChange }: ValueProps<string | null>): ReactNode {
  const { t } = useTranslation();
  const label = t("console.steps.drawing");

  const loadDrawing = async (file: File): Promise<void> => {
    const svg = file.size > MAX_DRAWING_BYTES ? "" : (await file.text()).trim();
    if (svg.endsWith("</svg>")) onChange(svg);
    else showNotice(t("console.steps.invalidDrawing"), "danger");
  };

  return (
    <>
      <AppText variant="label">{label}</AppText>
      {value !== null && <Drawing svg={value} accessibilityLabel={label} />}
      <Row wraps>
        <FileButton
          variant="secondary"
          icon="image-outline"
          label={t("console.steps.chooseDrawing")}
          accept=".svg"
          onSelect={loadDrawing}
        />
        {value !== null && (
          <Button
            variant="danger"
            label={t("console.steps.removeDrawing")}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
    </>
  );
}

export function CardStepForm(props: ValueProps<DraftStepOfKind<"card">>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ProseField label={t("console.steps.title")} {...bindField(props, "title")} />
      <ParagraphListField label={t("console.steps.body")} {...bindField(props, "paragraphs")} />
      <DrawingField {...bindField(props, "drawing")} />
      <SentenceListField label={t("lesson.examples")} {...bindField(props, "examples")} />
    </>
  );
}
