import { formatPinyinSyllable } from "@tonada/core/chinese/pinyin";
import { TONES } from "@tonada/core/chinese/syllable";
import { formatTokens, listSyllables } from "@tonada/core/chinese/tokens";
import type { ItemContent } from "@tonada/core/contract/game";
import { listIndexes } from "@tonada/core/course/collections";
import { EMPTY_CONTENTS, type EditableContentKind } from "@tonada/core/course/editing/emptySteps";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ChoiceRow } from "@/src/components/kit/ChoiceRow";
import { Column, Row } from "@/src/components/kit/Layout";
import { SelectField } from "../kit/browserFields";
import type { ValueProps } from "../kit/FieldProps";
import { ChineseField, ProseField } from "../text/textFields";
import { StrokeContentFields } from "./StrokeContentFields";

const CONTENT_KINDS = Object.keys(EMPTY_CONTENTS) as EditableContentKind[];

function ValueField({ value, onChange }: ValueProps<ItemContent>): ReactNode {
  const { t } = useTranslation();
  switch (value.kind) {
    case "recordings":
      return null;
    case "prose":
      return (
        <ProseField
          label={t("console.text.text")}
          value={value.text}
          onChange={(text) => onChange({ ...value, text })}
        />
      );
    case "tone":
      return (
        <SelectField
          label={t("console.items.kinds.tone")}
          values={TONES}
          getLabel={(tone) => t(`common.tones.tone${tone}`)}
          value={value.tone}
          onChange={(tone) => onChange({ ...value, tone })}
        />
      );
    case "strokes":
      return <StrokeContentFields value={value} onChange={onChange} />;
    default:
      return (
        <ChineseField
          label={t("console.text.chinese")}
          value={value.tokens}
          onChange={(tokens) => onChange({ ...value, tokens })}
        />
      );
  }
}

/** One prompt, option or tile of an item. */
export function ContentFields({ value, onChange }: ValueProps<ItemContent>): ReactNode {
  const { t } = useTranslation();
  const changeKind = (kind: EditableContentKind): void => {
    const content = EMPTY_CONTENTS[kind];
    onChange(
      "tokens" in content && "tokens" in value ? { ...content, tokens: value.tokens } : content,
    );
  };
  return (
    <Row align="flex-start" wraps>
      <Column style={styles.value}>
        <ValueField value={value} onChange={onChange} />
      </Column>
      <Column style={styles.kind}>
        <SelectField
          label={t("console.items.kind")}
          values={CONTENT_KINDS}
          getLabel={(kind) => t(`console.items.kinds.${kind}`)}
          value={value.kind === "recordings" ? "audio" : value.kind}
          onChange={changeKind}
        />
      </Column>
    </Row>
  );
}

/** Like `ContentFields`, with the choice of the word or syllable that is asked about. */
export function PromptFields({ value, onChange }: ValueProps<ItemContent>): ReactNode {
  const { t } = useTranslation();
  const tokens = "tokens" in value ? value.tokens : [];
  const syllableLabels = listSyllables(tokens).map(formatPinyinSyllable);
  const getBlankLabel = (index: number | null): string =>
    index === null
      ? t("console.items.noBlank")
      : `${index + 1}. ${formatTokens(tokens.slice(index, index + 1), "simplified")}`;
  return (
    <>
      <ContentFields value={value} onChange={onChange} />
      {value.kind === "text" && (tokens.length > 1 || value.blankIndex !== undefined) && (
        <SelectField
          label={t("console.items.blank")}
          values={[...new Set([null, ...listIndexes(tokens.length), value.blankIndex ?? null])]}
          getLabel={getBlankLabel}
          value={value.blankIndex ?? null}
          onChange={(blankIndex) => onChange({ ...value, blankIndex: blankIndex ?? undefined })}
        />
      )}
      {value.kind === "toneless" && (
        <ChoiceRow
          label={t("console.items.askedSyllable")}
          values={listIndexes(syllableLabels.length)}
          selectedValue={value.syllableIndex}
          getLabel={(index) => syllableLabels[index] ?? ""}
          onSelect={(syllableIndex) => onChange({ ...value, syllableIndex })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  value: { flexBasis: 220, flexGrow: 20, flexShrink: 1 },
  kind: { flexBasis: 170, flexGrow: 1 },
});
