import { useQuery } from "@tanstack/react-query";
import type { Render, SubjectDetail } from "@tonada/core/contract/editor/studio";
import { getQueueKind } from "@tonada/core/studio/stages";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getSubjectQuery } from "@/src/api/studio";
import { ConsolePage } from "@/src/components/console/kit/ConsolePage";
import { Section } from "@/src/components/console/kit/Section";
import { Button } from "@/src/components/kit/Button";
import { ChoiceRow } from "@/src/components/kit/ChoiceRow";
import { ProgressBar } from "@/src/components/kit/ProgressBar";
import { QueryView } from "@/src/components/kit/QueryView";
import { StatusCard } from "@/src/components/kit/StatusCard";
import { RenderActions } from "@/src/components/studio/RenderActions";
import { RenderEditor } from "@/src/components/studio/RenderEditor";
import { SplitLayout } from "@/src/components/studio/SplitLayout";
import {
  openSubject,
  useNextSubject,
  type StudioParams,
} from "@/src/components/studio/studioNavigation";
import { TakesSection } from "@/src/components/studio/TakesSection";

function ProcessingSection({ render: { status, progress } }: { render: Render }): ReactNode {
  const { t } = useTranslation();
  const title = t(`studio.statuses.${status}`);
  if (status === "failed") return <Section title={title} hint={t("studio.review.failedMessage")} />;
  return (
    <Section title={title} hint={t("studio.review.processingMessage")}>
      <ProgressBar fraction={progress} accessibilityLabel={title} />
    </Section>
  );
}

function SubjectReview({
  detail,
  params,
}: {
  detail: SubjectDetail;
  params: StudioParams;
}): ReactNode {
  const { t } = useTranslation();
  const { subject, takes, renders } = detail;
  const [selectedIndex, setSelectedIndex] = useState(0);
  const openNextSubject = useNextSubject(params);
  const render = renders[selectedIndex];
  if (!render) {
    return (
      <StatusCard
        icon="film-outline"
        title={t("studio.review.emptyTitle")}
        message={t("studio.review.emptyMessage")}
        action={{ label: t("studio.booth.record"), onPress: () => openSubject("booth", params) }}
      />
    );
  }

  const versionLabels = renders.map(
    ({ status }, index) => `${renders.length - index} · ${t(`studio.statuses.${status}`)}`,
  );
  const takesSection = <TakesSection takes={takes} params={params} />;
  const nextButton = (
    <Button variant="secondary" label={t("studio.review.next")} onPress={openNextSubject} />
  );
  const versionChoice = renders.length > 1 && (
    <ChoiceRow
      label={t("studio.review.version")}
      values={[...renders.keys()]}
      selectedValue={selectedIndex}
      getLabel={(index) => versionLabels[index] ?? ""}
      onSelect={setSelectedIndex}
    />
  );
  if (!render.file) {
    return (
      <SplitLayout side={takesSection}>
        <ProcessingSection render={render} />
        <RenderActions render={render}>{nextButton}</RenderActions>
        {versionChoice}
      </SplitLayout>
    );
  }
  return (
    <RenderEditor
      key={`${render.id}/${render.revision}`}
      subject={subject}
      render={render}
      file={render.file}
      hasSpanishPart={params.queue === "video"}
      nextButton={nextButton}
      versionChoice={versionChoice}
    >
      {takesSection}
    </RenderEditor>
  );
}

export function RenderReviewPage({ params }: { params: StudioParams }): ReactNode {
  const { t } = useTranslation();
  const query = useQuery(getSubjectQuery(params.subjectId, getQueueKind(params.queue)));
  // The newest version is selected whenever one is added or removed.
  const versionsKey = query.data?.renders.map(({ id }) => id).join();
  return (
    <ConsolePage title={t("studio.review.title")} subtitle={query.data?.subject.spanish}>
      <QueryView query={query}>
        {(detail) => <SubjectReview key={versionsKey} detail={detail} params={params} />}
      </QueryView>
    </ConsolePage>
  );
}
