import { useQuery } from "@tanstack/react-query";
import type { Take } from "@tonada/core/contract/editor/studio";
import { getQueueKind, VIDEO_PARTS } from "@tonada/core/studio/stages";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getSubjectQuery } from "@/src/api/studio";
import { ConsolePage } from "@/src/components/console/kit/ConsolePage";
import { LoadingCard, QueryView } from "@/src/components/kit/QueryView";
import { StatusCard } from "@/src/components/kit/StatusCard";
import { goBack } from "@/src/components/navigation/goBack";
import { Booth } from "@/src/components/studio/Booth";
import { MissingProgramsCard } from "@/src/components/studio/MissingProgramsCard";
import {
  useNextSubject,
  type BoothPart,
  type StudioParams,
} from "@/src/components/studio/studioNavigation";
import { useCaptureStream } from "@/src/studio/useCaptureStream";

function listPartsToRecord(
  { queue, stage, retakePart }: StudioParams,
  takes: Take[],
): readonly BoothPart[] {
  if (retakePart) return [retakePart];
  if (queue !== "video") return ["audio"];
  if (stage === "lacksSpanish") return ["spanish"];
  if (stage === "lacksNative") return ["native"];
  const missingParts = VIDEO_PARTS.filter((part) => !takes.some((take) => take.part === part));
  return missingParts.length > 0 ? missingParts : VIDEO_PARTS;
}

export function BoothPage({ params }: { params: StudioParams }): ReactNode {
  const { t } = useTranslation();
  const kind = getQueueKind(params.queue);
  const query = useQuery(getSubjectQuery(params.subjectId, kind));
  const { stream, failure, reopenStream } = useCaptureStream(kind);
  const openNextSubject = useNextSubject(params);

  const renderBooth = (): ReactNode => {
    if (failure) {
      return (
        <StatusCard
          icon="videocam-off-outline"
          title={t("studio.booth.unavailableTitle")}
          message={t(`studio.booth.${failure}`)}
          action={{ label: t("common.retry"), onPress: reopenStream }}
        />
      );
    }
    if (!stream) return <LoadingCard />;
    return (
      <QueryView query={query}>
        {({ subject, takes }) => (
          <Booth
            key={subject.id}
            subject={subject}
            initialParts={listPartsToRecord(params, takes)}
            stream={stream}
            onDone={params.retakePart ? goBack : openNextSubject}
          />
        )}
      </QueryView>
    );
  };

  return (
    <ConsolePage title={t("studio.booth.title")} subtitle={t(`studio.queues.${params.queue}`)}>
      <MissingProgramsCard />
      {renderBooth()}
    </ConsolePage>
  );
}
