import { useQuery } from "@tanstack/react-query";
import { listEditedCharactersEndpoint } from "@tonada/core/contract/editor/character";
import { listEditorWordsEndpoint, type EditorWord } from "@tonada/core/contract/editor/word";
import { searchWords } from "@tonada/core/course/editing/searchWords";
import { listHanzi } from "@tonada/core/course/editing/typedText";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getEditorQuery } from "@/src/api/editor";
import { CharacterLink, CharacterLinks } from "@/src/components/console/characters/CharacterLinks";
import { StatusTags } from "@/src/components/console/document/StatusTags";
import { ConsolePage } from "@/src/components/console/kit/ConsolePage";
import { Grid } from "@/src/components/console/kit/Grid";
import { IncrementalList } from "@/src/components/console/kit/IncrementalList";
import { LevelChips } from "@/src/components/console/kit/LevelChips";
import { Section } from "@/src/components/console/kit/Section";
import { StringField } from "@/src/components/console/text/ParsedField";
import { QueryView } from "@/src/components/kit/QueryView";
import { Card } from "@/src/components/kit/Surface";

/** Typed hanzi are listed as they are, because a character may be in no word yet. */
function listCharacters(
  words: readonly EditorWord[],
  searchText: string,
  levelId: number | null,
): string[] {
  const typedHanzi = listHanzi(searchText);
  if (typedHanzi.length > 0) return typedHanzi;
  const matches = searchWords(words, searchText).filter(
    (word) => levelId === null || word.levelId === levelId,
  );
  return [...new Set(matches.flatMap((word) => listHanzi(word.simplified + word.traditional)))];
}

function EditedCharacters(): ReactNode {
  const { t } = useTranslation();
  const { data } = useQuery(getEditorQuery(listEditedCharactersEndpoint, {}));
  if (!data?.characters.length) return null;
  return (
    <Section title={t("console.characters.edited")}>
      <Grid minColumnWidth={230}>
        {data.characters.map((character) => (
          <CharacterLink key={character.hanzi} hanzi={character.hanzi}>
            <StatusTags statuses={character} />
          </CharacterLink>
        ))}
      </Grid>
    </Section>
  );
}

export function CharactersPage(): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const [levelId, setLevelId] = useState<number | null>(null);
  const query = useQuery(getEditorQuery(listEditorWordsEndpoint, {}));
  return (
    <ConsolePage title={t("console.characters.title")} subtitle={t("console.characters.subtitle")}>
      <Card>
        <StringField
          label={t("console.filters.search")}
          placeholder={t("console.words.searchPlaceholder")}
          value={searchText}
          onChange={setSearchText}
        />
        <LevelChips
          value={levelId}
          onChange={setLevelId}
          nullLabel={t("console.filters.allLevels")}
        />
      </Card>
      {searchText === "" && <EditedCharacters />}
      <QueryView query={query}>
        {({ words }) => (
          <IncrementalList items={listCharacters(words, searchText, levelId)} pageSize={136}>
            {(characters) => <CharacterLinks characters={characters} />}
          </IncrementalList>
        )}
      </QueryView>
    </ConsolePage>
  );
}
