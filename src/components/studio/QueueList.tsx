import { formatTokens } from "@tonada/core/chinese/tokens";
import { STUDIO_PAGE_SIZE, type QueueItem } from "@tonada/core/contract/editor/studio";
import { isUnfinished } from "@tonada/core/studio/stages";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { QueueFilters, QueuePage } from "@/src/api/studio";
import { ChineseText } from "@/src/components/chinese/ChineseText";
import { Grid, GridButton } from "@/src/components/console/kit/Grid";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { Row } from "@/src/components/kit/Layout";
import { ProgressBar } from "@/src/components/kit/ProgressBar";
import { StatusCard } from "@/src/components/kit/StatusCard";
import { Tag } from "@/src/components/kit/Tag";
import { RenderStatusTags } from "./RenderStatusTags";
import { openSubject } from "./studioNavigation";

interface QueueState {
  filters: QueueFilters;
  /** The items are still those of the previous filters. */
  isOutdated: boolean;
}

function QueueCell({ item, filters, isOutdated }: QueueState & { item: QueueItem }): ReactNode {
  const { t } = useTranslation();
  const { id: subjectId, tokens, spanish, levelId } = item.subject;
  const [render] = item.renders;
  return (
    <GridButton
      aria-label={`${formatTokens(tokens, "simplified")}: ${spanish}`}
      disabled={isOutdated}
      style={isOutdated && styles.outdated}
      onPress={() => openSubject(render ? "review" : "booth", { ...filters, subjectId })}
    >
      <ChineseText tokens={tokens} canLookUp={false} />
      <AppText variant="small" numberOfLines={2}>
        {spanish}
      </AppText>
      <Row gap="tight" wraps>
        {levelId !== null && <Tag label={t("common.level", { levelId })} />}
        {render ? (
          <RenderStatusTags render={render} />
        ) : (
          item.parts.map((part) => (
            <Tag key={part} icon="checkmark" color="success" label={t(`studio.parts.${part}`)} />
          ))
        )}
      </Row>
      {render && isUnfinished(render) && (
        <ProgressBar
          fraction={render.progress}
          accessibilityLabel={t("studio.statuses.processing")}
        />
      )}
    </GridButton>
  );
}

interface QueueListProps extends QueueState {
  page: QueuePage;
  onSelectPage: (pageIndex: number) => void;
}

export function QueueList({ page, filters, isOutdated, onSelectPage }: QueueListProps): ReactNode {
  const { t } = useTranslation();
  const { queue, stage, pageIndex } = filters;
  const hasNextPage = (pageIndex + 1) * STUDIO_PAGE_SIZE < (page.countsByStage[stage] ?? 0);
  return (
    <>
      {page.items.length === 0 && (
        <StatusCard
          icon="film-outline"
          title={t("studio.emptyTitle")}
          message={t("studio.emptyMessage")}
        />
      )}
      <Grid minColumnWidth={queue === "sentenceAudio" ? 360 : 195}>
        {page.items.map((item) => (
          <QueueCell key={item.subject.id} item={item} filters={filters} isOutdated={isOutdated} />
        ))}
      </Grid>
      <Row justify="center">
        {pageIndex > 0 && (
          <Button
            variant="secondary"
            label={t("studio.previousPage")}
            onPress={() => onSelectPage(pageIndex - 1)}
          />
        )}
        {hasNextPage && (
          <Button
            variant="secondary"
            label={t("studio.nextPage")}
            onPress={() => onSelectPage(pageIndex + 1)}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ outdated: { opacity: 0.45 } });
