import type { Take } from "@tonada/core/contract/editor/studio";
import { VIDEO_PARTS } from "@tonada/core/studio/stages";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Section } from "@/src/components/console/kit/Section";
import { LinkList, type LinkItem } from "@/src/components/kit/LinkList";
import { formatLastChange } from "./formatLastChange";
import { openSubject, type BoothPart, type StudioParams } from "./studioNavigation";
import { UploadList } from "./UploadList";

/** Who recorded each part, and the way to record it again. */
export function TakesSection({
  takes,
  params,
}: {
  takes: Take[];
  params: StudioParams;
}): ReactNode {
  const { t } = useTranslation();
  const parts: readonly BoothPart[] = params.queue === "video" ? VIDEO_PARTS : ["audio"];
  const links = parts.map((part): LinkItem => {
    const take = takes.find((candidate) => candidate.part === part);
    return {
      icon: part === "audio" ? "mic-outline" : "videocam-outline",
      label: t(`studio.parts.${part}`),
      hint: take ? formatLastChange(take) : t("studio.review.noTake"),
      onPress: () => openSubject("booth", { ...params, retakePart: part }),
    };
  });
  return (
    <Section title={t("studio.review.retake")}>
      <LinkList links={links} />
      <UploadList />
    </Section>
  );
}
