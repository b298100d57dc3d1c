import { parseSyllables } from "@tonada/core/chinese/syllable";
import type { StepOfKind } from "@tonada/core/contract/step";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ChineseText } from "@/src/components/chinese/ChineseText";
import { AppText } from "@/src/components/kit/AppText";
import { Column, Row } from "@/src/components/kit/Layout";
import type { WritingStage } from "./stages";

interface WritingPromptProps {
  step: StepOfKind<"handwriting">;
  stage: WritingStage;
  showsHanzi: boolean;
}

/** The word that the character belongs to, with that character's syllable highlighted. */
export function WritingPrompt({ step, stage, showsHanzi }: WritingPromptProps): ReactNode {
  const { t } = useTranslation();
  const { word, characterIndex, spanish } = step;
  const characterCount = [...word.simplified].length;
  // The 儿 of erhua shares a syllable with the character before it.
  const pinyinUpToCharacter = word.pinyinNumbered.split(" ", characterIndex + 1).join(" ");
  const syllableIndex = parseSyllables(pinyinUpToCharacter).length - 1;

  return (
    <Column gap="tight">
      <Row justify="space-between" wraps>
        <AppText variant="label">{t(`handwriting.stages.${stage}`)}</AppText>
        {characterCount > 1 && (
          <AppText variant="caption">
            {t("handwriting.characterOfWord", {
              number: characterIndex + 1,
              total: characterCount,
            })}
          </AppText>
        )}
      </Row>
      <Row gap="card" style={styles.word}>
        <ChineseText
          tokens={showsHanzi ? [word] : [{ ...word, simplified: "", traditional: "" }]}
          canLookUp={showsHanzi}
          activeSyllableIndex={characterCount > 1 ? syllableIndex : null}
        />
        <Column grows>
          <AppText variant="cardTitle" numberOfLines={2}>
            {spanish}
          </AppText>
        </Column>
      </Row>
    </Column>
  );
}

// The height of a word with its hanzi, so that the pad stays still when they appear.
const styles = StyleSheet.create({ word: { minHeight: 56 } });
