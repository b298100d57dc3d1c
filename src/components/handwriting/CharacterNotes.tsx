import type { StepOfKind } from "@tonada/core/contract/step";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ProseText } from "@/src/components/chinese/ProseText";
import { AppText } from "@/src/components/kit/AppText";
import { Column } from "@/src/components/kit/Layout";
import { Card } from "@/src/components/kit/Surface";

const NOTE_FIELDS = ["parts", "memoryAid"] as const;

export function hasCharacterNotes(step: StepOfKind<"handwriting">): boolean {
  return NOTE_FIELDS.some((field) => step[field].length > 0);
}

interface CharacterNotesProps {
  step: StepOfKind<"handwriting">;
  /** The character in the current script. */
  hanzi: string;
}

/** A character's parts and memory aid, which are written for its simplified form. */
export function CharacterNotes({ step, hanzi }: CharacterNotesProps): ReactNode {
  const { t } = useTranslation();
  if (!hasCharacterNotes(step)) return null;
  const simplified = [...step.word.simplified][step.characterIndex] ?? hanzi;
  const simplifiedToken = { wordId: null, simplified, traditional: simplified, pinyinNumbered: "" };

  return (
    <Card>
      {NOTE_FIELDS.filter((field) => step[field].length > 0).map((field) => (
        <Column key={field} gap="tight">
          <AppText variant="label">{t(`handwriting.${field}`)}</AppText>
          <ProseText text={step[field]} showsReadings={field === "parts"} />
        </Column>
      ))}
      {simplified !== hanzi && (
        <ProseText
          variant="small"
          text={[t("handwriting.simplifiedOnly"), [simplifiedToken], "."]}
          canLookUp={false}
        />
      )}
    </Card>
  );
}
