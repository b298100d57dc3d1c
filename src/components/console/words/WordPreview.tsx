import { useQuery } from "@tanstack/react-query";
import { formatWordZhuyin } from "@tonada/core/chinese/zhuyin";
import { wordDraftSchema, type WordDraft } from "@tonada/core/contract/editor/word";
import { getDictionaryEntryEndpoint } from "@tonada/core/contract/word";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getEditorQuery } from "@/src/api/editor";
import { ProseText } from "@/src/components/chinese/ProseText";
import { WordEntry } from "@/src/components/dictionary/WordEntry";
import { Panel } from "@/src/components/kit/Surface";
import type { DocumentEditor } from "../document/useDocumentEditor";
import { Section } from "../kit/Section";

export function WordPreview({ editor }: { editor: DocumentEditor<WordDraft> }): ReactNode {
  const { t } = useTranslation();
  const { id, status } = editor.document;
  const { data: publishedEntry } = useQuery({
    ...getEditorQuery(getDictionaryEntryEndpoint, { params: { id } }),
    enabled: status !== "draft",
  });
  const title = t("console.preview.title");
  const draft = wordDraftSchema.safeParse(editor.value).data;
  if (!draft) return <Section title={title} hint={t("console.words.incompletePreview")} />;

  const word = {
    ...draft,
    id,
    zhuyin: formatWordZhuyin(draft.pinyinNumbered),
    videoId: null,
    audioUrl: null,
  };
  return (
    <Section title={title}>
      <WordEntry
        entry={{
          word,
          sentences: [],
          characterParts: [],
          relatedWords: [],
          recordings: publishedEntry?.recordings ?? {},
        }}
      >
        {word.explanation.length > 0 && (
          <Panel>
            <ProseText text={word.explanation} />
          </Panel>
        )}
      </WordEntry>
    </Section>
  );
}
