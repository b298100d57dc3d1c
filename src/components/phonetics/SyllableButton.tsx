import { useQuery } from "@tanstack/react-query";
import { formatWordPinyin } from "@tonada/core/chinese/pinyin";
import { planPlayback } from "@tonada/core/chinese/playbackPlan";
import { formatNumberedPinyin, type Syllable } from "@tonada/core/chinese/syllable";
import { createPinyinToken } from "@tonada/core/chinese/tokens";
import type { RecordingIndex } from "@tonada/core/contract/media";
import type { Token } from "@tonada/core/contract/text";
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

interface PlayButtonProps {
  token: Token;
  recordings: RecordingIndex;
  size?: ChineseTextSize;
}

/** Plays a syllable's or word's native recording, and is disabled without one. Put it in a `Row`. */
export function PlayButton({ token, recordings, size }: PlayButtonProps): ReactNode {
  const { t } = useTranslation();
  const growStyle = useGrowStyle();
  const tokens = [token];
  const { plan, play, isPlaying } = usePlayback(planPlayback(tokens, recordings));
  const speakerIcon: IconName = isPlaying ? "volume-high" : "volume-high-outline";
  return (
    <SinkingPressable
      aria-label={t("phonetics.play", { pinyin: formatWordPinyin(token.pinyinNumbered) })}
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

/** A `PlayButton` that loads its own recording. */
export function SyllableButton({
  syllable,
  size,
}: {
  syllable: Syllable;
  size?: ChineseTextSize;
}): ReactNode {
  const { data: entry } = useQuery(getSyllableQuery(syllable.base));
  const token = createPinyinToken(formatNumberedPinyin([syllable]));
  return <PlayButton token={token} recordings={entry?.recordings ?? {}} size={size} />;
}

const styles = StyleSheet.create({ button: { padding: GAPS.small } });
