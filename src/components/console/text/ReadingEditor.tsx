import { parsePinyin } from "@tonada/core/chinese/parsePinyin";
import { formatWordPinyin } from "@tonada/core/chinese/pinyin";
import type { Token } from "@tonada/core/contract/text";
import { uniqueBy } from "@tonada/core/course/collections";
import type { Lexicon } from "@tonada/core/course/text/lexicon";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChineseText } from "@/src/components/chinese/ChineseText";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { Panel } from "@/src/components/kit/Surface";
import type { ValueProps } from "../kit/FieldProps";
import { Grid, GridButton } from "../kit/Grid";
import { useLexicon } from "./LexiconProvider";
import { StringField } from "./ParsedField";

/** The entries that are written as `hanzi`, and for one character its readings inside other words. */
function listCandidates(hanzi: string, lexicon: Lexicon): Token[] {
  const entries = (lexicon.entriesByHanzi.get(hanzi) ?? []).map(({ token }) => token);
  const characterForms = [...hanzi].length === 1 ? lexicon.listCharacterForms(hanzi) : [];
  const distinctForms = uniqueBy(
    [...entries, ...characterForms],
    (form) => form.traditional + form.pinyinNumbered,
  );
  return [...new Set([...entries, ...distinctForms])];
}

/** Picks another entry or reading for one word of a text. */
export function ReadingEditor({ value: token, onChange }: ValueProps<Token>): ReactNode {
  const { t } = useTranslation();
  const lexicon = useLexicon();
  const [pinyin, setPinyin] = useState(formatWordPinyin(token.pinyinNumbered));
  const [traditional, setTraditional] = useState(token.traditional);
  const isPinyinUnchanged = pinyin === formatWordPinyin(token.pinyinNumbered);
  const pinyinNumbered = isPinyinUnchanged
    ? token.pinyinNumbered
    : parsePinyin(pinyin, token.simplified);
  const isFormValid = [...traditional].length === [...token.simplified].length;

  return (
    <Panel gap="tile">
      <Grid minColumnWidth={150}>
        {listCandidates(token.simplified, lexicon).map((candidate, index) => (
          <GridButton key={index} onPress={() => onChange(candidate)}>
            <ChineseText tokens={[candidate]} canLookUp={false} />
            <AppText variant="small">
              {lexicon.wordsById.get(candidate.wordId)?.spanishMeanings.join("; ") ??
                t("console.text.characterForm", { traditional: candidate.traditional })}
            </AppText>
          </GridButton>
        ))}
      </Grid>
      <Grid minColumnWidth={150} fillsRow>
        <StringField
          label={t("console.text.otherPinyin")}
          value={pinyin}
          onChange={setPinyin}
          maxLength={80}
          errorMessage={pinyinNumbered === null ? t("console.text.invalidPinyin") : undefined}
        />
        <StringField
          label={t("console.text.otherTraditional")}
          value={traditional}
          onChange={setTraditional}
          errorMessage={isFormValid ? undefined : t("console.text.invalidTraditional")}
        />
      </Grid>
      {pinyinNumbered !== null && isFormValid && (
        <Button
          variant="secondary"
          label={t("console.text.useReading")}
          onPress={() => onChange({ ...token, pinyinNumbered, traditional })}
        />
      )}
    </Panel>
  );
}
