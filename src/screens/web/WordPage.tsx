import type { EditorDocument } from "@tonada/core/contract/editor/document";
import {
  listEditorWordsEndpoint,
  wordDocumentEndpoints,
  wordDraftSchema,
  type WordDraft,
} from "@tonada/core/contract/editor/word";
import { listHanzi } from "@tonada/core/course/editing/typedText";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CharacterLinks } from "@/src/components/console/characters/CharacterLinks";
import { DocumentLoader } from "@/src/components/console/document/DocumentLoader";
import { DocumentPage } from "@/src/components/console/document/DocumentPage";
import { useDocumentEditor } from "@/src/components/console/document/useDocumentEditor";
import { Section } from "@/src/components/console/kit/Section";
import { LexiconProvider } from "@/src/components/console/text/LexiconProvider";
import { WordForm } from "@/src/components/console/words/WordForm";
import { WordLessons } from "@/src/components/console/words/WordLessons";
import { WordPreview } from "@/src/components/console/words/WordPreview";
import { WordSheetPage } from "./WordSheetPage";

const EDITOR_OPTIONS = {
  endpoints: wordDocumentEndpoints,
  listEndpoint: listEditorWordsEndpoint,
  schema: wordDraftSchema,
};

const EMPTY_DRAFT: WordDraft = {
  simplified: "",
  traditional: "",
  pinyinNumbered: "",
  spanishMeanings: [],
  partOfSpeech: "sustantivo",
  levelId: null,
  measureWords: [],
  explanation: [],
  synonymIds: [],
};

function WordEditor({ document }: { document: EditorDocument<WordDraft> }): ReactNode {
  const { t } = useTranslation();
  const editor = useDocumentEditor(document, EDITOR_OPTIONS);
  const { simplified, traditional, spanishMeanings } = editor.document.content;
  const title = simplified ? `${simplified} · ${spanishMeanings[0]}` : t("console.words.new");
  return (
    <DocumentPage editor={editor} title={title}>
      <WordForm editor={editor} />
      <WordPreview editor={editor} />
      {simplified !== "" && (
        <Section title={t("console.characters.title")}>
          <CharacterLinks characters={listHanzi(simplified + traditional)} />
        </Section>
      )}
      <WordLessons wordId={document.id} />
    </DocumentPage>
  );
}

export function WordPage({ id }: { id: string }): ReactNode {
  if (id === "sheet") return <WordSheetPage />;
  return (
    <LexiconProvider>
      <DocumentLoader endpoints={wordDocumentEndpoints} id={id} emptyContent={EMPTY_DRAFT}>
        {(document) => <WordEditor document={document} />}
      </DocumentLoader>
    </LexiconProvider>
  );
}
