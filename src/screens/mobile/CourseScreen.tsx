import { FlashList } from "@shopify/flash-list";
import { useQueries, useQuery } from "@tanstack/react-query";
import { LEVEL_IDS } from "@tonada/core/contract/level";
import { canAccessLevel } from "@tonada/core/rules/access";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { GAPS } from "@/constants/layout";
import { useAccount } from "@/src/api/account";
import { getLessonListQuery, levelsQuery } from "@/src/api/lessons";
import { CardSlice } from "@/src/components/course/CardSlice";
import { CourseOverview } from "@/src/components/course/CourseOverview";
import { listLevelRows, type CourseRow } from "@/src/components/course/courseRows";
import { LevelHeader } from "@/src/components/course/LevelHeader";
import { UnitCard } from "@/src/components/course/UnitCard";
import { useCurrentLevel } from "@/src/components/course/useCurrentLevel";
import { AppText } from "@/src/components/kit/AppText";
import { PageHeader } from "@/src/components/kit/PageHeader";
import { QueryView } from "@/src/components/kit/QueryView";
import { ScreenColumn, ScreenFrame } from "@/src/components/kit/Screen";
import { openPaywall } from "@/src/components/premium/openPaywall";
import { useLearnerState } from "@/src/sync/useLearnerState";
import { useNow } from "@/src/clock/useNow";

export function CourseScreen(): ReactNode {
  const { t } = useTranslation();
  const { entitlement } = useAccount();
  const state = useLearnerState();
  const now = useNow();
  const currentLevelId = useCurrentLevel().levelId;
  // By level or unit id. Until the learner folds something, the current ones are open.
  const [openStates, setOpenStates] = useState<Record<string, boolean>>({});
  const setIsOpen = (id: string | number, isOpen: boolean): void =>
    setOpenStates({ ...openStates, [id]: isOpen });
  const isLevelOpen = (levelId: number): boolean =>
    canAccessLevel(levelId, entitlement, now) &&
    (openStates[levelId] ?? levelId === currentLevelId);

  const levels = useQuery(levelsQuery);
  const lessonLists = useQueries({
    queries: LEVEL_IDS.map((levelId) => ({
      ...getLessonListQuery(levelId),
      enabled: isLevelOpen(levelId),
    })),
  });
  const rows = (levels.data ?? []).flatMap((level) => {
    const lessons = lessonLists[level.id]?.data ?? [];
    return listLevelRows(level, isLevelOpen(level.id) ? lessons : null, state);
  });

  const renderRow = (row: CourseRow): ReactNode => {
    if (row.kind === "level") {
      const { id } = row.level;
      const isOpen = isLevelOpen(id);
      const isLocked = !canAccessLevel(id, entitlement, now);
      return (
        <LevelHeader
          level={row.level}
          isOpen={isOpen}
          isLocked={isLocked}
          onPress={() => (isLocked ? openPaywall(id) : setIsOpen(id, !isOpen))}
        />
      );
    }
    if (row.kind === "unit") {
      const isOpen = openStates[row.unit.id] ?? row.isCurrent;
      return (
        <UnitCard unit={row.unit} isOpen={isOpen} onPress={() => setIsOpen(row.unit.id, !isOpen)} />
      );
    }
    const lessonList = lessonLists[row.level.id];
    return (
      <CardSlice part="bottom">
        {lessonList && (
          <QueryView query={lessonList}>
            {({ length }) => length === 0 && <AppText>{t("course.emptyLevel")}</AppText>}
          </QueryView>
        )}
      </CardSlice>
    );
  };

  return (
    <ScreenFrame>
      <FlashList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <ScreenColumn>{renderRow(item)}</ScreenColumn>}
        ListHeaderComponent={
          <ScreenColumn style={styles.header}>
            <PageHeader title={t("common.tabs.course")} />
            <QueryView query={levels}>
              {() => <CourseOverview levelId={currentLevelId} />}
            </QueryView>
          </ScreenColumn>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: GAPS.page, paddingTop: GAPS.small, paddingBottom: GAPS.page },
});
