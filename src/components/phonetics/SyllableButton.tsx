import { useQuery } from "@tanstack/react-query";
import { formatPinyinSyllable } from "@tonada/core/chinese/pinyin";
import { planPlayback } from "@tonada/core/chinese/playbackPlan";
import { formatNumberedPinyin, type Syllable } from "@tonada/core/chinese/syllable";
import { createPinyinToken } from "@tonada/core/chinese/tokens";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { GAPS } from "@/constants/layout";
import { getSyllableQuery } from "@/src/api/syllables";
import { ChineseText, type ChineseTextSize } from "@/src/components/chinese/ChineseText";
import { Icon, type IconName } from "@/src/components/kit/Icon";
import { Row } from "@/src/components/kit/Layout";
import { SinkingPressable } from "@/src/components/kit/SinkingPressable";
import { useGrowStyle } from "@/src/components/kit/useGrowStyle";
import { usePlayback } from "@/src/media/usePlayback";

interface SyllableButtonProps {
  syllable: Syllable;
  size?: ChineseTextSize;
}

/** Plays a syllable's native recording, and is disabled without one. Put it in a `Row`. */
export function SyllableButton({ syllable, size }: SyllableButtonProps): ReactNode {
  const { t } = useTranslation();
  const growStyle = useGrowStyle();
  const { data: entry } = useQuery(getSyllableQuery(syllable.base));
  const tokens = [createPinyinToken(formatNumberedPinyin([syllable]))];
  const { plan, play, isPlaying } = usePlayback(planPlayback(tokens, entry?.recordings ?? {}));
  const speakerIcon: IconName = isPlaying ? "volume-high" : "volume-high-outline";
  return (
    <SinkingPressable
      aria-label={t("phonetics.play", { pinyin: formatPinyinSyllable(syllable) })}
      disabled={!plan}
      onPress={() => play()}
      style={[styles.button, growStyle]}
    >
      <Row justify="center">
        <ChineseText tokens={tokens} size={size} canLookUp={false} />
        <Icon
          name={plan ? speakerIcon : "volume-mute-outline"}
          color={plan ? "heading" : "label"}
        />
      </Row>
    </SinkingPressable>
  );
}

const styles = StyleSheet.create({ button: { padding: GAPS.small } });
