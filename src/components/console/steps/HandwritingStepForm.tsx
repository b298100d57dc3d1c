import type { DraftStepOfKind } from "@tonada/core/contract/editor/lessonDraft";
import { EMPTY_WORD } from "@tonada/core/course/editing/emptySteps";
import { resolveTypedWords } from "@tonada/core/course/editing/typedText";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/components/kit/AppText";
import { ChoiceRow } from "@/src/components/kit/ChoiceRow";
import { SwitchRow } from "@/src/components/kit/SwitchRow";
import { CharacterLinks } from "../characters/CharacterLinks";
import { bindField, type ValueProps } from "../kit/FieldProps";
import { useLexicon } from "../text/LexiconProvider";
import { ParsedField, StringField } from "../text/ParsedField";
import { ProseField } from "../text/textFields";
import { WordChips } from "../text/WordChips";

export function HandwritingStepForm(props: ValueProps<DraftStepOfKind<"handwriting">>): ReactNode {
  const { t } = useTranslation();
  const lexicon = useLexicon();
  const { value: step, onChange } = props;
  const characters = [...step.word.simplified];
  const writtenForms = [characters, [...step.word.traditional]].flatMap(
    (form) => form[step.characterIndex] ?? [],
  );
  return (
    <>
      <ParsedField
        label={t("console.steps.writtenWord")}
        value={step.word}
        formatValue={(word) => word.simplified}
        parseText={(text) => resolveTypedWords(text, [step.word], lexicon)[0] ?? EMPTY_WORD}
        onChange={(word) => onChange({ ...step, word, characterIndex: 0 })}
      />
      <WordChips
        value={[step.word]}
        onChange={([word = EMPTY_WORD]) => onChange({ ...step, word })}
      />
      {characters.length > 1 && (
        <ChoiceRow
          label={t("console.steps.writtenCharacter")}
          values={[...characters.keys()]}
          selectedValue={step.characterIndex}
          getLabel={(index) => characters[index] ?? ""}
          onSelect={bindField(props, "characterIndex").onChange}
        />
      )}
      <StringField
        label={t("console.steps.meaning")}
        maxLength={200}
        {...bindField(props, "spanish")}
      />
      <SwitchRow
        label={t("handwriting.stages.memory")}
        hint={t("console.steps.fromMemoryHint")}
        isOn={step.fromMemory}
        onChange={bindField(props, "fromMemory").onChange}
      />
      <ProseField label={t("handwriting.parts")} {...bindField(props, "parts")} />
      <ProseField label={t("handwriting.memoryAid")} multiline {...bindField(props, "memoryAid")} />
      {writtenForms.length > 0 && <AppText variant="label">{t("console.characters.open")}</AppText>}
      <CharacterLinks characters={writtenForms} />
    </>
  );
}
