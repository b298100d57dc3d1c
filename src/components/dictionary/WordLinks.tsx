import { createWordToken } from "@tonada/core/chinese/tokens";
import type { WordSummary } from "@tonada/core/contract/word";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { GAPS } from "@/constants/layout";
import { ChineseText } from "@/src/components/chinese/ChineseText";
import { AppText } from "@/src/components/kit/AppText";
import { Column, Row } from "@/src/components/kit/Layout";
import { SinkingPressable } from "@/src/components/kit/SinkingPressable";
import { Tag } from "@/src/components/kit/Tag";
import { usePreferences } from "@/src/settings/preferences";
import { createThemedStyles, useHasLargeText } from "@/src/theme/useTheme";

function openWord(wordId: string): void {
  Keyboard.dismiss();
  router.navigate({ pathname: "/dictionary", params: { wordId, characterIndex: 0 } });
}

function Meanings({ word }: { word: WordSummary }): ReactNode {
  return <AppText variant="small">{word.spanishMeanings.join("; ")}</AppText>;
}

/** Ruled rows that each open a word's dictionary card. */
export function WordLinks({ words }: { words: readonly WordSummary[] }): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const styles = useStyles();
  const script = usePreferences((preferences) => preferences.script);
  return (
    <View>
      {words.map((word, index) => (
        <SinkingPressable
          key={word.id}
          surface="plain"
          aria-label={`${word[script]}: ${word.spanishMeanings.join("; ")}`}
          onPress={() => openWord(word.id)}
          style={[styles.row, index > 0 && styles.ruled]}
        >
          <Row gap="card" justify="space-between">
            <ChineseText tokens={[createWordToken(word)]} canLookUp={false} />
            {!hasLargeText && (
              <Column grows>
                <Meanings word={word} />
              </Column>
            )}
            {word.levelId !== null && <Tag label={t("common.level", { levelId: word.levelId })} />}
          </Row>
          {hasLargeText && <Meanings word={word} />}
        </SinkingPressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: GAPS.small },
  ruled: { borderTopWidth: 1, borderTopColor: colors.border },
}));
