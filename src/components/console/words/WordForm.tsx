import { useMutation } from "@tanstack/react-query";
import { parsePinyin } from "@tonada/core/chinese/parsePinyin";
import { formatWordPinyin } from "@tonada/core/chinese/pinyin";
import { isNumberedPinyin } from "@tonada/core/chinese/syllable";
import { formatWordZhuyin } from "@tonada/core/chinese/zhuyin";
import {
  proposeWordFormsEndpoint,
  wordHanziSchema,
  type WordDraft,
} from "@tonada/core/contract/editor/word";
import { partOfSpeechSchema } from "@tonada/core/contract/word";
import { splitMeanings } from "@tonada/core/course/parsing/sourceLines";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { callEndpoint } from "@/src/api/client";
import { Card } from "@/src/components/kit/Surface";
import type { DocumentEditor } from "../document/useDocumentEditor";
import { SelectField } from "../kit/browserFields";
import { bindField } from "../kit/FieldProps";
import { Grid } from "../kit/Grid";
import { LevelChips } from "../kit/LevelChips";
import { ParsedField, StringField } from "../text/ParsedField";
import { ChineseField, ProseField } from "../text/textFields";
import { WordListField } from "./WordPicker";

export function WordForm({ editor }: { editor: DocumentEditor<WordDraft> }): ReactNode {
  const { t } = useTranslation();
  const { value: word, onChange, fieldErrors } = editor;
  const hasReading = isNumberedPinyin(word.pinyinNumbered);

  const proposal = useMutation({
    mutationFn: (simplified: string) =>
      callEndpoint(proposeWordFormsEndpoint, { query: { simplified } }),
    onSuccess: ({ traditional, pinyinNumbered }, simplified) =>
      editor.updateValue((current) =>
        current.simplified === simplified ? { ...current, traditional, pinyinNumbered } : current,
      ),
  });

  const changeHanzi = (simplified: string): void => {
    onChange({ ...word, simplified });
    if (wordHanziSchema.safeParse(simplified).success) proposal.mutate(simplified);
  };

  return (
    <Card>
      <Grid minColumnWidth={180} fillsRow>
        <StringField
          label={t("console.words.simplified")}
          value={word.simplified}
          onChange={changeHanzi}
          maxLength={40}
          errorMessage={fieldErrors.simplified}
        />
        <StringField
          label={t("console.words.traditional")}
          errorMessage={fieldErrors.traditional}
          {...bindField(editor, "traditional")}
        />
        <ParsedField
          label={t("console.words.pinyin")}
          formatValue={(reading) => (hasReading ? formatWordPinyin(reading) : reading)}
          parseText={(text) => parsePinyin(text, word.simplified) ?? text}
          maxLength={80}
          errorMessage={fieldErrors.pinyinNumbered}
          {...bindField(editor, "pinyinNumbered")}
        />
        <StringField
          label={t("console.words.zhuyin")}
          value={hasReading ? formatWordZhuyin(word.pinyinNumbered) : ""}
        />
      </Grid>
      <ParsedField
        label={t("console.words.meanings")}
        placeholder={t("console.words.meaningsPlaceholder")}
        formatValue={(meanings) => meanings.join("; ")}
        parseText={splitMeanings}
        errorMessage={fieldErrors.spanishMeanings}
        {...bindField(editor, "spanishMeanings")}
      />
      <ProseField
        label={t("console.words.explanation")}
        multiline
        errorMessage={fieldErrors.explanation}
        {...bindField(editor, "explanation")}
      />
      <LevelChips nullLabel={t("console.words.extra")} {...bindField(editor, "levelId")} />
      <Grid minColumnWidth={240} fillsRow>
        <SelectField
          label={t("console.words.partOfSpeech")}
          values={partOfSpeechSchema.options}
          getLabel={(partOfSpeech) => partOfSpeech}
          {...bindField(editor, "partOfSpeech")}
        />
        <ChineseField
          label={t("console.words.measureWords")}
          isWordList
          {...bindField(editor, "measureWords")}
        />
      </Grid>
      <WordListField label={t("console.words.synonyms")} {...bindField(editor, "synonymIds")} />
    </Card>
  );
}
