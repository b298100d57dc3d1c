import { useMutation } from "@tanstack/react-query";
import type { Stroke } from "@tonada/core/contract/character";
import {
  characterDocumentEndpoints,
  characterDraftSchema,
  listEditedCharactersEndpoint,
  readStrokeFileEndpoint,
  type CharacterDraft,
} from "@tonada/core/contract/editor/character";
import type { EditorDocument } from "@tonada/core/contract/editor/document";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { uploadFile } from "@/src/api/editor";
import { getErrorMessage } from "@/src/api/errors";
import { StrokeTile } from "@/src/components/console/characters/StrokeTile";
import { DocumentLoader } from "@/src/components/console/document/DocumentLoader";
import { DocumentPage } from "@/src/components/console/document/DocumentPage";
import { useDocumentEditor } from "@/src/components/console/document/useDocumentEditor";
import { FileButton } from "@/src/components/console/kit/browserFields";
import { bindField } from "@/src/components/console/kit/FieldProps";
import { Grid } from "@/src/components/console/kit/Grid";
import { Section } from "@/src/components/console/kit/Section";
import { AnimatedStrokes } from "@/src/components/handwriting/AnimatedStrokes";
import { CharacterGrid } from "@/src/components/handwriting/CharacterGrid";
import { StrokeShapes } from "@/src/components/handwriting/StrokeShapes";
import { Button } from "@/src/components/kit/Button";
import { ErrorText } from "@/src/components/kit/ErrorText";
import { Row } from "@/src/components/kit/Layout";

const EDITOR_OPTIONS = {
  endpoints: characterDocumentEndpoints,
  listEndpoint: listEditedCharactersEndpoint,
  schema: characterDraftSchema,
};

function StrokePreview({ hanzi, strokes }: { hanzi: string; strokes: Stroke[] }): ReactNode {
  const { t } = useTranslation();
  const [replayCount, setReplayCount] = useState(0);
  // The animation runs once per mount, so a new order or direction must change its key.
  const startPoints = strokes.map(({ medianPoints }) => medianPoints[0]).join();
  return (
    <Section title={t("console.preview.title")}>
      <Row gap="page" wraps>
        <CharacterGrid size={160} accessibilityLabel={hanzi}>
          <StrokeShapes strokes={strokes} color="border" />
          <AnimatedStrokes
            key={`${replayCount}/${startPoints}`}
            strokes={strokes}
            color="heading"
          />
        </CharacterGrid>
        <Button
          variant="secondary"
          icon="play-outline"
          label={t("handwriting.showOrder")}
          onPress={() => setReplayCount(replayCount + 1)}
        />
      </Row>
    </Section>
  );
}

function CharacterEditor({ document }: { document: EditorDocument<CharacterDraft> }): ReactNode {
  const { t } = useTranslation();
  const editor = useDocumentEditor(document, EDITOR_OPTIONS);
  const strokes = bindField(editor, "strokes");
  const upload = useMutation({
    mutationFn: (file: File) => uploadFile(readStrokeFileEndpoint, {}, file),
    onSuccess: (content) => editor.onChange(content),
  });
  const hint = t(
    strokes.value.length > 0 ? "console.characters.orderHint" : "console.characters.noStrokes",
  );

  return (
    <DocumentPage
      editor={editor}
      title={t("console.characters.strokesOf", { hanzi: document.id })}
      canWithdraw={false}
    >
      <Section title={t("console.characters.order")} hint={hint}>
        <Grid minColumnWidth={172}>
          {strokes.value.map((stroke, index) => (
            <StrokeTile key={index} {...strokes} stroke={stroke} index={index} />
          ))}
        </Grid>
      </Section>
      <Grid minColumnWidth={360} fillsRow>
        {strokes.value.length > 0 && <StrokePreview hanzi={document.id} strokes={strokes.value} />}
        <Section title={t("console.characters.import")} hint={t("console.characters.importHint")}>
          <FileButton
            variant="secondary"
            icon="document-outline"
            label={t("console.import.chooseFile")}
            accept=".json"
            isBusy={upload.isPending}
            onSelect={upload.mutate}
          />
          <ErrorText message={upload.error && getErrorMessage(upload.error)} />
        </Section>
      </Grid>
    </DocumentPage>
  );
}

export function CharacterPage({ id }: { id: string }): ReactNode {
  return (
    <DocumentLoader endpoints={characterDocumentEndpoints} id={id} emptyContent={{ strokes: [] }}>
      {(document) => <CharacterEditor document={document} />}
    </DocumentLoader>
  );
}
