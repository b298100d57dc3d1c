import { formatWordPinyin } from "@tonada/core/chinese/pinyin";
import { MAX_TAKE_MEGABYTES } from "@tonada/core/contract/editor/studio";
import { listWordsEndpoint, type Word } from "@tonada/core/contract/word";
import { matchFileName, type FileMatch } from "@tonada/core/studio/matchFileName";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getEditorQuery } from "@/src/api/editor";
import { getErrorMessage } from "@/src/api/errors";
import { queryClient } from "@/src/api/queryClient";
import { FileButton } from "@/src/components/console/kit/browserFields";
import { Section } from "@/src/components/console/kit/Section";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { Icon } from "@/src/components/kit/Icon";
import { showNotice } from "@/src/components/kit/Notice";
import { addUpload, isUploading } from "@/src/studio/uploads";
import { DropZone } from "./DropZone";
import { FileProblem, UploadList } from "./UploadList";

interface DroppedFile extends FileMatch<Word> {
  file: File;
}

function uploadFile({ file, part }: DroppedFile, word: Word): void {
  addUpload({ name: file.name, content: file, subjectId: word.id, part });
}

/** A file with one candidate is held back only when another file is the same take. */
function getProblem({ candidates }: DroppedFile): "unknown" | "duplicate" | "ambiguous" {
  if (candidates.length === 0) return "unknown";
  return candidates.length === 1 ? "duplicate" : "ambiguous";
}

function describeWord({ simplified, pinyinNumbered, spanishMeanings }: Word): string {
  return `${simplified} ${formatWordPinyin(pinyinNumbered)} · ${spanishMeanings[0]}`;
}

export function FileDropSection(): ReactNode {
  const { t } = useTranslation();
  const [heldFiles, setHeldFiles] = useState<DroppedFile[]>([]);
  const removeFile = (removed: DroppedFile): void =>
    setHeldFiles((files) => files.filter((file) => file !== removed));

  const matchFile = (file: File, words: Word[]): void => {
    const dropped = { file, ...matchFileName(file.name, words) };
    const [word, otherWord] = dropped.candidates;
    const isClear = word && !otherWord && !isUploading({ subjectId: word.id, part: dropped.part });
    if (isClear) uploadFile(dropped, word);
    else setHeldFiles((files) => [...files, dropped]);
  };
  const addFile = (file: File): void => {
    queryClient.fetchQuery(getEditorQuery(listWordsEndpoint, { query: {} })).then(
      ({ words }) => matchFile(file, words),
      (error: unknown) => showNotice(getErrorMessage(error), "danger"),
    );
  };
  const assignFile = (dropped: DroppedFile, word: Word): void => {
    uploadFile(dropped, word);
    removeFile(dropped);
  };

  return (
    <Section title={t("studio.files.title")} hint={t("studio.files.naming")}>
      <DropZone onDrop={addFile}>
        <Icon name="cloud-upload-outline" size={32} />
        <AppText variant="strong">{t("studio.files.drop")}</AppText>
        <AppText variant="small" isCentered>
          {t("studio.files.formats", { megabytes: MAX_TAKE_MEGABYTES })}
        </AppText>
        <FileButton
          variant="secondary"
          label={t("studio.files.choose")}
          accept="video/*,audio/*"
          isMultiple
          onSelect={addFile}
        />
      </DropZone>
      {heldFiles.map((dropped, index) => (
        <FileProblem
          key={index}
          name={dropped.file.name}
          message={t(`studio.files.problems.${getProblem(dropped)}`)}
          onDismiss={() => removeFile(dropped)}
        >
          {dropped.candidates.map((word) => (
            <Button
              key={word.id}
              variant="secondary"
              label={describeWord(word)}
              onPress={() => assignFile(dropped, word)}
            />
          ))}
        </FileProblem>
      ))}
      <UploadList />
    </Section>
  );
}
