import type { DraftSentence } from "@tonada/core/contract/editor/lessonDraft";
import type { RichText, Token } from "@tonada/core/contract/text";
import { EMPTY_SENTENCE } from "@tonada/core/course/editing/emptySteps";
import {
  formatTypedProse,
  formatTypedSentence,
  listUnknownWords,
  replaceProseTokens,
  resolveTypedProse,
  resolveTypedSentence,
  resolveTypedWords,
} from "@tonada/core/course/editing/typedText";
import { listProseTokens } from "@tonada/core/course/text/resolveProse";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Column } from "@/src/components/kit/Layout";
import { bindField, type FieldProps, type ValueProps } from "../kit/FieldProps";
import { ListField } from "../kit/ListField";
import { useLexicon } from "./LexiconProvider";
import { ParsedField, StringField, type InputOptions } from "./ParsedField";
import { WordChips } from "./WordChips";

interface ChineseFieldProps extends FieldProps<Token[]> {
  /** Separate words or characters instead of a sentence. */
  isWordList?: boolean;
}

export function ChineseField({ isWordList, ...fieldProps }: ChineseFieldProps): ReactNode {
  const { t } = useTranslation();
  const lexicon = useLexicon();
  const { value, onChange } = fieldProps;
  const resolveText = isWordList ? resolveTypedWords : resolveTypedSentence;
  const words = isWordList ? "" : listUnknownWords(value).join(" ");
  return (
    <Column gap="small">
      <ParsedField
        {...fieldProps}
        formatValue={formatTypedSentence}
        parseText={(text) => resolveText(text, value, lexicon)}
        maxLength={200}
        errorMessage={words ? t("console.text.unknownWords", { words }) : undefined}
      />
      <WordChips value={value} onChange={onChange} />
    </Column>
  );
}

/** Spanish with Chinese inside it. */
export function ProseField(fieldProps: FieldProps<RichText> & InputOptions): ReactNode {
  const { t } = useTranslation();
  const lexicon = useLexicon();
  const { value, onChange, multiline } = fieldProps;
  return (
    <Column gap="small">
      <ParsedField
        {...fieldProps}
        formatValue={formatTypedProse}
        parseText={(text) => resolveTypedProse(text, value, lexicon)}
        placeholder={multiline ? t("console.text.prosePlaceholder") : undefined}
        maxLength={2000}
      />
      <WordChips
        value={listProseTokens(value)}
        onChange={(tokens) => onChange(replaceProseTokens(value, tokens))}
      />
    </Column>
  );
}

export function SentenceFields<Sentence extends DraftSentence>(
  props: ValueProps<Sentence>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ChineseField label={t("console.text.chinese")} {...bindField(props, "tokens")} />
      <StringField
        label={t("console.text.translation")}
        maxLength={1000}
        {...bindField(props, "spanish")}
      />
    </>
  );
}

export function SentenceListField(fieldProps: FieldProps<DraftSentence[]>): ReactNode {
  const { t } = useTranslation();
  return (
    <ListField
      {...fieldProps}
      itemName={t("console.text.sentence")}
      createItem={() => EMPTY_SENTENCE}
      renderItem={(itemProps) => <SentenceFields {...itemProps} />}
    />
  );
}

export function ParagraphListField(fieldProps: FieldProps<RichText[]>): ReactNode {
  const { t } = useTranslation();
  return (
    <ListField
      {...fieldProps}
      itemName={t("console.text.paragraph")}
      createItem={() => []}
      renderItem={(itemProps) => (
        <ProseField label={t("console.text.text")} multiline {...itemProps} />
      )}
    />
  );
}
