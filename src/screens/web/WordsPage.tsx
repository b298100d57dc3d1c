import { useQuery } from "@tanstack/react-query";
import { listEditorWordsEndpoint, type EditorWord } from "@tonada/core/contract/editor/word";
import { searchWords } from "@tonada/core/course/editing/searchWords";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { v4 as createUuid } from "uuid";
import { getEditorQuery } from "@/src/api/editor";
import {
  DocumentFilters,
  matchesFilters,
  NO_FILTERS,
} from "@/src/components/console/document/DocumentFilters";
import { StatusTags } from "@/src/components/console/document/StatusTags";
import { openConsoleDetail } from "@/src/components/console/kit/consoleNavigation";
import { ConsolePage } from "@/src/components/console/kit/ConsolePage";
import { Grid, GridButton } from "@/src/components/console/kit/Grid";
import { IncrementalList } from "@/src/components/console/kit/IncrementalList";
import { WordSummary } from "@/src/components/console/words/WordPicker";
import { Button } from "@/src/components/kit/Button";
import { QueryView } from "@/src/components/kit/QueryView";

function WordGrid({ words }: { words: readonly EditorWord[] }): ReactNode {
  return (
    <Grid minColumnWidth={230}>
      {words.map((word) => (
        <GridButton key={word.id} onPress={() => openConsoleDetail("words", word.id)}>
          <WordSummary word={word} />
          <StatusTags statuses={word} />
        </GridButton>
      ))}
    </Grid>
  );
}

export function WordsPage(): ReactNode {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(NO_FILTERS);
  const query = useQuery(getEditorQuery(listEditorWordsEndpoint, {}));

  const filterWords = (words: readonly EditorWord[]): EditorWord[] =>
    searchWords(words, filters.searchText).filter((word) => matchesFilters(word, filters));

  const actions = (
    <>
      <Button
        variant="secondary"
        icon="grid-outline"
        label={t("console.import.title")}
        onPress={() => openConsoleDetail("words", "sheet")}
      />
      <Button
        icon="add"
        label={t("console.words.new")}
        onPress={() => openConsoleDetail("words", createUuid())}
      />
    </>
  );
  return (
    <ConsolePage
      title={t("console.words.title")}
      subtitle={t("console.words.subtitle")}
      actions={actions}
    >
      <DocumentFilters
        value={filters}
        onChange={setFilters}
        placeholder={t("console.words.searchPlaceholder")}
      />
      <QueryView query={query}>
        {({ words }) => (
          <IncrementalList items={filterWords(words)} pageSize={60}>
            {(visibleWords) => <WordGrid words={visibleWords} />}
          </IncrementalList>
        )}
      </QueryView>
    </ConsolePage>
  );
}
