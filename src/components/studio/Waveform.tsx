import { formatPinyinSyllable } from "@tonada/core/chinese/pinyin";
import type { Syllable } from "@tonada/core/chinese/syllable";
import type { RenderFile, Timing } from "@tonada/core/contract/editor/studio";
import { moveMarker, type Marker } from "@tonada/core/studio/timing";
import { useState, type MouseEvent, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GAPS } from "@/constants/layout";
import { TEXT_STYLES } from "@/constants/typography";
import type { ValueProps } from "@/src/components/console/kit/FieldProps";
import { useColors } from "@/src/theme/useTheme";
import { MarkerHandle, type Timeline } from "./MarkerHandle";

const HEIGHT = 220;
const MAX_AMPLITUDE = 64;
const HANDLE_TOPS = { startSec: 22, spanishEndSec: HEIGHT / 2, endSec: HEIGHT - 22 };
const CUE_EDGES = ["startSec", "endSec"] as const;

interface WaveformProps extends ValueProps<Timing> {
  file: RenderFile;
  syllables: readonly Syllable[];
  hasSpanishPart: boolean;
  /** The time at the left edge. The right edge is the file's end. */
  startSec: number;
  playheadSec: number;
  onSeek: (timeSec: number) => void;
}

/** The points of a polygon that mirrors the levels around the middle line. */
function buildOutline(
  { waveform, durationSec }: RenderFile,
  { startSec, pixelsPerSec }: Timeline,
): string {
  const listPoints = (direction: number): string[] =>
    waveform.map((level, index) => {
      const timeSec = ((index + 0.5) / waveform.length) * durationSec;
      const amplitude = Math.max(0.5, (MAX_AMPLITUDE * level) / 100);
      return `${(timeSec - startSec) * pixelsPerSec},${HEIGHT / 2 + direction * amplitude}`;
    });
  return [...listPoints(-1), ...listPoints(1).reverse()].join(" ");
}

export function Waveform({
  file,
  syllables,
  hasSpanishPart,
  value,
  onChange,
  startSec,
  playheadSec,
  onSeek,
}: WaveformProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const pixelsPerSec = width / (file.durationSec - startSec);
  const timeline = { startSec, endSec: file.durationSec, pixelsPerSec };
  const getX = (timeSec: number): number => (timeSec - startSec) * pixelsPerSec;

  const cues = value.cues.flatMap((cue, cueIndex) => {
    const syllable = syllables[cueIndex % syllables.length];
    if (!syllable) return [];
    return {
      ...cue,
      cueIndex,
      text: formatPinyinSyllable(syllable),
      color: `tone${syllable.tone}` as const,
    };
  });
  const changeMarker = (marker: Marker, timeSec: number): void =>
    onChange(moveMarker(value, marker, timeSec, file.durationSec));
  const seekToPointer = ({ clientX, currentTarget }: MouseEvent): void =>
    onSeek(startSec + (clientX - currentTarget.getBoundingClientRect().left) / pixelsPerSec);

  const { fontFamily, fontSize } = TEXT_STYLES.strong;
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <svg
        width="100%"
        height={HEIGHT}
        aria-hidden
        onClick={seekToPointer}
        style={{ fontFamily, fontSize, userSelect: "none" }}
      >
        <rect width={getX(value.spanishEndSec)} height={HEIGHT} fill={colors.border} />
        {cues.map((cue) => (
          <g
            key={cue.cueIndex}
            fill={colors[cue.color]}
            transform={`translate(${getX(cue.startSec)})`}
          >
            <rect
              width={(cue.endSec - cue.startSec) * pixelsPerSec}
              height={HEIGHT}
              opacity={0.1}
            />
            <rect width={1} height={HEIGHT} />
            <text x={GAPS.tile} y={HANDLE_TOPS.startSec} dominantBaseline="central">
              {cue.text}
            </text>
          </g>
        ))}
        <polygon points={buildOutline(file, timeline)} fill={colors.paragraph} />
        <rect x={getX(playheadSec)} width={2} height={HEIGHT} fill={colors.heading} />
      </svg>
      {hasSpanishPart && (
        <MarkerHandle
          label={t("studio.timing.spanishEndSec")}
          timeSec={value.spanishEndSec}
          timeline={timeline}
          top={HANDLE_TOPS.spanishEndSec}
          color="primary"
          onMove={(timeSec) => changeMarker({ edge: "spanishEndSec" }, timeSec)}
        />
      )}
      {cues.flatMap(({ cueIndex, text, color, ...range }) =>
        CUE_EDGES.map((edge) => (
          <MarkerHandle
            key={`${edge}${cueIndex}`}
            label={t(`studio.timing.${edge}`, { number: cueIndex + 1, syllable: text })}
            timeSec={range[edge]}
            timeline={timeline}
            top={HANDLE_TOPS[edge]}
            color={color}
            onMove={(timeSec) => changeMarker({ edge, cueIndex }, timeSec)}
          />
        )),
      )}
    </View>
  );
}
