import type { Render, RenderFile, Subject, Timing } from "@tonada/core/contract/editor/studio";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getAbsoluteUrl } from "@/src/api/client";
import { useUnsavedChangesPrompt } from "@/src/components/console/kit/useUnsavedChangesPrompt";
import { Button } from "@/src/components/kit/Button";
import { ErrorText } from "@/src/components/kit/ErrorText";
import { Card } from "@/src/components/kit/Surface";
import { KaraokeVideo } from "@/src/components/video/KaraokeVideo";
import { useVideoPlayback } from "@/src/media/useVideoPlayback";
import { RenderActions } from "./RenderActions";
import { SplitLayout } from "./SplitLayout";
import { TimingSection } from "./TimingSection";

interface RenderEditorProps {
  subject: Subject;
  render: Render;
  file: RenderFile;
  hasSpanishPart: boolean;
  /** These two are hidden while there are unsaved changes, which they would lose. */
  nextButton: ReactNode;
  versionChoice: ReactNode;
  /** Shown under the preview. */
  children: ReactNode;
}

/** The learners' player beside the waveform. Both show the cues as they are being edited. */
export function RenderEditor({
  subject,
  render,
  file,
  hasSpanishPart,
  nextButton,
  versionChoice,
  children,
}: RenderEditorProps): ReactNode {
  const { t } = useTranslation();
  const playback = useVideoPlayback(getAbsoluteUrl(file.url));
  const [editedTiming, setEditedTiming] = useState<Timing>();
  const timing = editedTiming ?? render.timing;
  useUnsavedChangesPrompt(editedTiming !== undefined);

  const side = (
    <>
      <Card>
        <KaraokeVideo playback={playback} video={{ ...file, ...timing }} text={subject} />
        {playback.hasFailed && <ErrorText message={t("video.failed")} />}
      </Card>
      {children}
    </>
  );
  return (
    <SplitLayout side={side}>
      <TimingSection
        file={file}
        tokens={subject.tokens}
        hasSpanishPart={hasSpanishPart}
        playback={playback}
        value={timing}
        onChange={setEditedTiming}
      />
      <RenderActions render={render} editedTiming={editedTiming}>
        {editedTiming ? (
          <Button
            variant="secondary"
            label={t("studio.timing.undo")}
            onPress={() => setEditedTiming(undefined)}
          />
        ) : (
          nextButton
        )}
      </RenderActions>
      {!editedTiming && versionChoice}
    </SplitLayout>
  );
}
