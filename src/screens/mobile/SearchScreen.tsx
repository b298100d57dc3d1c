import { useQuery } from "@tanstack/react-query";
import { MAX_SEARCH_LENGTH } from "@tonada/core/contract/word";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getWordSearchQuery } from "@/src/api/words";
import { WordLinks } from "@/src/components/dictionary/WordLinks";
import { QueryView } from "@/src/components/kit/QueryView";
import { Screen } from "@/src/components/kit/Screen";
import { StatusCard } from "@/src/components/kit/StatusCard";
import { Tile } from "@/src/components/kit/Surface";
import { TextField } from "@/src/components/kit/TextField";
import { TopBar } from "@/src/components/kit/TopBar";

function SearchResults({ searchText }: { searchText: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryView query={useQuery(getWordSearchQuery(searchText))}>
      {(words) =>
        words.length > 0 ? (
          <Tile>
            <WordLinks words={words} />
          </Tile>
        ) : (
          <StatusCard
            icon="help-circle-outline"
            title={t("dictionary.search.emptyTitle")}
            message={t("dictionary.search.emptyMessage")}
          />
        )
      }
    </QueryView>
  );
}

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState("");
  const searchText = typedText.trim();
  return (
    <Screen header={<TopBar title={t("dictionary.title")} />}>
      <TextField
        label={t("dictionary.search.label")}
        placeholder={t("dictionary.search.placeholder")}
        value={typedText}
        onChangeText={setTypedText}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
        autoFocus
      />
      {searchText === "" ? (
        <StatusCard
          icon="search-outline"
          title={t("dictionary.search.introTitle")}
          message={t("dictionary.search.introMessage")}
        />
      ) : (
        <SearchResults searchText={searchText} />
      )}
    </Screen>
  );
}
