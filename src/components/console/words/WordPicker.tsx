import { createWordToken } from "@tonada/core/chinese/tokens";
import type { EditorWord } from "@tonada/core/contract/editor/word";
import { searchWords } from "@tonada/core/course/editing/searchWords";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChineseText } from "@/src/components/chinese/ChineseText";
import { AppText } from "@/src/components/kit/AppText";
import { IconButton } from "@/src/components/kit/IconButton";
import { Column, Row } from "@/src/components/kit/Layout";
import { Panel } from "@/src/components/kit/Surface";
import type { FieldProps } from "../kit/FieldProps";
import { Grid, GridButton } from "../kit/Grid";
import { useLexicon } from "../text/LexiconProvider";
import { StringField } from "../text/ParsedField";

const MAX_RESULT_COUNT = 6;

export function WordSummary({ word }: { word: EditorWord }): ReactNode {
  return (
    <Column gap="tight">
      <ChineseText tokens={[createWordToken(word)]} canLookUp={false} />
      <AppText variant="small" numberOfLines={1}>
        {word.spanishMeanings.join("; ")}
      </AppText>
    </Column>
  );
}

export function WordPicker({
  label,
  onSelect,
}: {
  label: string;
  onSelect: (wordId: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { publishedWords } = useLexicon();
  const [searchText, setSearchText] = useState("");
  const isSearching = searchText.trim() !== "";
  const results = isSearching ? searchWords(publishedWords, searchText) : [];

  const selectWord = (wordId: string): void => {
    setSearchText("");
    onSelect(wordId);
  };

  return (
    <Column gap="small">
      <StringField
        label={label}
        placeholder={t("console.words.searchPlaceholder")}
        value={searchText}
        onChange={setSearchText}
      />
      {isSearching && results.length === 0 && (
        <AppText variant="small">{t("console.words.noMatch")}</AppText>
      )}
      {results.length > 0 && (
        <Grid minColumnWidth={180}>
          {results.slice(0, MAX_RESULT_COUNT).map((word) => (
            <GridButton key={word.id} onPress={() => selectWord(word.id)}>
              <WordSummary word={word} />
            </GridButton>
          ))}
        </Grid>
      )}
    </Column>
  );
}

export function WordListField({
  label,
  value: wordIds,
  onChange,
}: FieldProps<string[]>): ReactNode {
  const { t } = useTranslation();
  const { wordsById } = useLexicon();
  const words = wordIds.flatMap((id) => wordsById.get(id) ?? []);
  return (
    <Column gap="small">
      <WordPicker label={label} onSelect={(id) => onChange([...new Set([...wordIds, id])])} />
      {words.length > 0 && (
        <Grid minColumnWidth={200}>
          {words.map((word) => (
            <Panel key={word.id}>
              <Row>
                <Column grows>
                  <WordSummary word={word} />
                </Column>
                <IconButton
                  icon="close"
                  accessibilityLabel={t("console.list.remove", { name: word.simplified })}
                  onPress={() => onChange(wordIds.filter((id) => id !== word.id))}
                />
              </Row>
            </Panel>
          ))}
        </Grid>
      )}
    </Column>
  );
}
