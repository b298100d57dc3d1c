import { formatTokens } from "@tonada/core/chinese/tokens";
import type { Subject } from "@tonada/core/contract/editor/studio";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useUnsavedChangesPrompt } from "@/src/components/console/kit/useUnsavedChangesPrompt";
import { Section } from "@/src/components/console/kit/Section";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { Row } from "@/src/components/kit/Layout";
import { Tag } from "@/src/components/kit/Tag";
import { addUpload } from "@/src/studio/uploads";
import { useShortcuts } from "@/src/studio/useShortcuts";
import { useTakeRecorder } from "@/src/studio/useTakeRecorder";
import { BoothMonitor } from "./BoothMonitor";
import { SplitLayout } from "./SplitLayout";
import type { BoothPart } from "./studioNavigation";
import { Teleprompter } from "./Teleprompter";
import { UploadList } from "./UploadList";

interface BoothProps {
  subject: Subject;
  /** The parts to record, in order. Read once, because each saved take changes what is missing. */
  initialParts: readonly BoothPart[];
  stream: MediaStream;
  onDone: () => void;
}

export function Booth({ subject, initialParts, stream, onDone }: BoothProps): ReactNode {
  const { t } = useTranslation();
  const [parts] = useState(initialParts);
  const [partIndex, setPartIndex] = useState(0);
  const recorder = useTakeRecorder(stream);
  const { take, isRecording, startRecording, stopRecording } = recorder;
  const part = parts[partIndex] ?? "audio";
  const partName = t(`studio.parts.${part}`);

  const finishPart = (): void => {
    if (isRecording) return;
    if (take) {
      const name = `${formatTokens(subject.tokens, "simplified")} · ${partName}`;
      addUpload({ name, content: take.content, subjectId: subject.id, part });
      recorder.clearTake();
    }
    if (partIndex + 1 < parts.length) setPartIndex(partIndex + 1);
    else onDone();
  };
  // Only R discards a take, so that pressing Space twice loses nothing.
  const toggleRecording = (): void => {
    if (isRecording) stopRecording();
    else if (!take) startRecording();
  };

  useShortcuts({ " ": toggleRecording, r: startRecording, arrowright: finishPart });
  useUnsavedChangesPrompt(isRecording || take !== null);

  const controls = (
    <Section
      title={partName}
      actions={
        parts.length > 1 && (
          <Tag label={t("studio.booth.part", { number: partIndex + 1, total: parts.length })} />
        )
      }
    >
      <BoothMonitor stream={stream} recorder={recorder} />
      {take ? (
        <Row>
          <Button
            variant="secondary"
            icon="refresh"
            label={t("studio.booth.retake")}
            onPress={startRecording}
          />
          <Button label={t("studio.booth.save")} onPress={finishPart} grows />
        </Row>
      ) : (
        <Row>
          <Button
            icon={isRecording ? "stop" : "radio-button-on"}
            label={t(isRecording ? "studio.booth.stop" : "studio.booth.record")}
            onPress={toggleRecording}
            grows
          />
          <Button
            variant="secondary"
            label={t("studio.booth.skip")}
            isDisabled={isRecording}
            onPress={finishPart}
          />
        </Row>
      )}
      <AppText variant="small">{t("studio.booth.keys")}</AppText>
      <UploadList />
    </Section>
  );
  return (
    <SplitLayout side={controls}>
      <Teleprompter subject={subject} part={part} elapsedSec={recorder.elapsedSec} />
    </SplitLayout>
  );
}
