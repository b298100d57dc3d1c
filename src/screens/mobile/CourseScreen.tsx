import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useQuery } from "@tanstack/react-query";
import { canAccessLevel } from "@tonada/core/rules/access";
import { findNextLesson, listLessonStatuses } from "@tonada/core/rules/lessonOrder";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CONTENT_WIDTHS, GAPS, PAGE_INSETS } from "@/constants/layout";
import { useAccount } from "@/src/api/account";
import { getLessonListQuery, levelsQuery } from "@/src/api/lessons";
import { CardSlice } from "@/src/components/course/CardSlice";
import { CourseOverview } from "@/src/components/course/CourseOverview";
import {
  groupLessonsByUnit,
  listCourseRows,
  type CourseRow,
} from "@/src/components/course/courseRows";
import { LevelHeader } from "@/src/components/course/LevelHeader";
import { UnitCard } from "@/src/components/course/UnitCard";
import { useCurrentLevel } from "@/src/components/course/useCurrentLevel";
import { AppText } from "@/src/components/kit/AppText";
import { Column } from "@/src/components/kit/Layout";
import { PageHeader } from "@/src/components/kit/PageHeader";
import { QueryView } from "@/src/components/kit/QueryView";
import { ScreenFrame } from "@/src/components/kit/Screen";
import { openPaywall } from "@/src/components/premium/openPaywall";
import { useLearnerState } from "@/src/sync/useLearnerState";
import { useNow } from "@/src/clock/useNow";

export function CourseScreen(): ReactNode {
  const { t } = useTranslation();
  const { entitlement } = useAccount();
  const state = useLearnerState();
  const now = useNow();
  const currentLevelId = useCurrentLevel().levelId;
  const listRef = useRef<FlashListRef<CourseRow>>(null);
  // Until the learner folds something, the current level and unit are the open ones.
  const [selection, setSelection] = useState<{ levelId: number; isOpen: boolean }>();
  const [unitOverrides, setUnitOverrides] = useState<Record<string, boolean>>({});
  const { levelId, isOpen } = selection ?? { levelId: currentLevelId, isOpen: true };
  const openLevelId = isOpen && canAccessLevel(levelId, entitlement, now) ? levelId : null;

  const levels = useQuery(levelsQuery);
  const lessonList = useQuery(getLessonListQuery(levelId));
  const lessons = lessonList.data ?? [];
  const units = groupLessonsByUnit(lessons, listLessonStatuses(lessons, state));
  const currentUnitNumber = findNextLesson(lessons, state)?.unitNumber;

  // Opening a level closes the one above it, which would otherwise move it off screen.
  useEffect(() => {
    if (selection?.isOpen) void listRef.current?.scrollToIndex({ index: selection.levelId });
  }, [selection]);

  const renderRow = (row: CourseRow): ReactNode => {
    if (row.kind === "level") {
      const { id } = row.level;
      const isLocked = !canAccessLevel(id, entitlement, now);
      return (
        <LevelHeader
          level={row.level}
          isOpen={id === openLevelId}
          isLocked={isLocked}
          onPress={() =>
            isLocked ? openPaywall(id) : setSelection({ levelId: id, isOpen: id !== openLevelId })
          }
        />
      );
    }
    if (row.kind === "unit") {
      const isUnitOpen = unitOverrides[row.unit.id] ?? row.unit.unitNumber === currentUnitNumber;
      return (
        <UnitCard
          unit={row.unit}
          isOpen={isUnitOpen}
          onPress={() => setUnitOverrides({ ...unitOverrides, [row.unit.id]: !isUnitOpen })}
        />
      );
    }
    return (
      <CardSlice part="bottom">
        <QueryView query={lessonList}>
          {({ length }) => length === 0 && <AppText>{t("course.emptyLevel")}</AppText>}
        </QueryView>
      </CardSlice>
    );
  };

  return (
    <ScreenFrame>
      <FlashList
        ref={listRef}
        data={listCourseRows(levels.data ?? [], openLevelId, units)}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <View style={styles.column}>{renderRow(item)}</View>}
        ListHeaderComponent={
          <Column gap="page" style={[styles.column, styles.header]}>
            <PageHeader title={t("common.tabs.course")} />
            <QueryView query={levels}>
              {() => <CourseOverview levelId={currentLevelId} />}
            </QueryView>
          </Column>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  column: {
    width: "100%",
    maxWidth: CONTENT_WIDTHS.column,
    alignSelf: "center",
    paddingHorizontal: PAGE_INSETS.side,
  },
  header: { paddingTop: GAPS.small, paddingBottom: GAPS.page },
});
