import { useQuery } from "@tanstack/react-query";
import { createWordToken } from "@tonada/core/chinese/tokens";
import {
  listCharacterFormsEndpoint,
  listEditorWordsEndpoint,
  type EditorWord,
} from "@tonada/core/contract/editor/word";
import type { EndpointResponse } from "@tonada/core/contract/endpoint";
import { createLexicon, type Lexicon } from "@tonada/core/course/text/lexicon";
import { createContext, use, type PropsWithChildren, type ReactNode } from "react";
import { getEditorQuery } from "@/src/api/editor";
import { QueryView } from "@/src/components/kit/QueryView";
import { ScreenBody } from "@/src/components/kit/Screen";

interface EditorLexicon extends Lexicon {
  /** The published words, in course order. */
  publishedWords: readonly EditorWord[];
  wordsById: ReadonlyMap<string | null, EditorWord>;
}

const LexiconContext = createContext<EditorLexicon | null>(null);

export function useLexicon(): EditorLexicon {
  const lexicon = use(LexiconContext);
  if (!lexicon) throw new Error("useLexicon requires a LexiconProvider");
  return lexicon;
}

function buildLexicon(
  allWords: readonly EditorWord[],
  formsByHanzi: EndpointResponse<typeof listCharacterFormsEndpoint>,
): EditorLexicon {
  const words = allWords.filter(({ status }) => status === "published" || status === "changed");
  const lexicon = createLexicon(
    words.map((word) => ({ key: word.key, token: createWordToken(word) })),
    (hanzi) => formsByHanzi[hanzi] ?? { traditional: hanzi, pinyinNumbered: "" },
  );
  return {
    ...lexicon,
    publishedWords: words,
    wordsById: new Map(words.map((word) => [word.id, word])),
  };
}

/** Loads the whole lexicon, so that Chinese is split into words as it is typed. */
export function LexiconProvider({ children }: PropsWithChildren): ReactNode {
  const wordsQuery = useQuery(getEditorQuery(listEditorWordsEndpoint, {}));
  const formsQuery = useQuery({
    ...getEditorQuery(listCharacterFormsEndpoint, {}),
    staleTime: "static",
  });

  if (!wordsQuery.data || !formsQuery.data) {
    return (
      <ScreenBody width="form" isCentered>
        <QueryView<unknown> query={wordsQuery.data ? formsQuery : wordsQuery}>
          {() => null}
        </QueryView>
      </ScreenBody>
    );
  }
  return (
    <LexiconContext value={buildLexicon(wordsQuery.data.words, formsQuery.data)}>
      {children}
    </LexiconContext>
  );
}
