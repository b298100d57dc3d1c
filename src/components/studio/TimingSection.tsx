import { listSyllables } from "@tonada/core/chinese/tokens";
import type { RenderFile, Timing } from "@tonada/core/contract/editor/studio";
import type { Token } from "@tonada/core/contract/text";
import { listIndexes } from "@tonada/core/course/collections";
import { addRepetition, removeRepetition } from "@tonada/core/studio/timing";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ValueProps } from "@/src/components/console/kit/FieldProps";
import { Section } from "@/src/components/console/kit/Section";
import { Button } from "@/src/components/kit/Button";
import { ErrorText } from "@/src/components/kit/ErrorText";
import { Row } from "@/src/components/kit/Layout";
import { Panel } from "@/src/components/kit/Surface";
import type { VideoPlayback } from "@/src/media/useVideoPlayback";
import { Waveform } from "./Waveform";

/** How much of the Spanish part shows when the waveform is zoomed to the native part. */
const ZOOM_MARGIN_SEC = 1;

interface TimingSectionProps extends ValueProps<Timing> {
  file: RenderFile;
  tokens: readonly Token[];
  hasSpanishPart: boolean;
  playback: VideoPlayback;
}

export function TimingSection({
  file,
  tokens,
  hasSpanishPart,
  playback,
  value,
  onChange,
}: TimingSectionProps): ReactNode {
  const { t } = useTranslation();
  const zoomStartSec = Math.max(0, value.spanishEndSec - ZOOM_MARGIN_SEC);
  // State, so that the waveform stands still while the end of the Spanish part is dragged.
  const [startSec, setStartSec] = useState(zoomStartSec);
  const syllables = listSyllables(tokens);
  const extendedTiming = addRepetition(value, syllables.length, file.durationSec);
  const isZoomed = startSec > 0;

  const zoomButton = hasSpanishPart && (
    <Button
      variant="secondary"
      label={t(isZoomed ? "studio.timing.showAll" : "studio.timing.showNativePart")}
      onPress={() => setStartSec(isZoomed ? 0 : zoomStartSec)}
    />
  );
  return (
    <Section title={t("studio.timing.title")} hint={t("studio.timing.hint")} actions={zoomButton}>
      {value.cues.length === 0 && <ErrorText message={t("studio.review.noCuesMessage")} />}
      <Panel>
        <Waveform
          file={file}
          syllables={syllables}
          hasSpanishPart={hasSpanishPart}
          value={value}
          onChange={onChange}
          startSec={Math.min(startSec, value.spanishEndSec)}
          playheadSec={playback.timeSec}
          onSeek={playback.playFrom}
        />
      </Panel>
      <Row wraps>
        <Button
          variant="secondary"
          icon="add"
          label={t("studio.timing.addRepetition")}
          isDisabled={!extendedTiming}
          onPress={() => extendedTiming && onChange(extendedTiming)}
        />
        {listIndexes(Math.ceil(value.cues.length / syllables.length)).map((index) => (
          <Button
            key={index}
            variant="secondary"
            icon="remove"
            label={t("studio.timing.removeRepetition", { number: index + 1 })}
            onPress={() => onChange(removeRepetition(value, syllables.length, index))}
          />
        ))}
      </Row>
    </Section>
  );
}
