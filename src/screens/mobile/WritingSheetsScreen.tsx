import { useQuery } from "@tanstack/react-query";
import type { LessonSummary } from "@tonada/core/contract/lesson";
import { LEVEL_IDS } from "@tonada/core/contract/level";
import { uniqueBy } from "@tonada/core/course/collections";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getLessonListQuery } from "@/src/api/lessons";
import { useCurrentLevel } from "@/src/components/course/useCurrentLevel";
import { useLevelIdParam } from "@/src/components/course/useLevelIdParam";
import { AppText } from "@/src/components/kit/AppText";
import { ChoiceRow } from "@/src/components/kit/ChoiceRow";
import { LinkList, type LinkItem } from "@/src/components/kit/LinkList";
import { QueryView } from "@/src/components/kit/QueryView";
import { Screen } from "@/src/components/kit/Screen";
import { TopBar } from "@/src/components/kit/TopBar";
import { LessonSheetRow } from "@/src/components/practice/LessonSheetRow";

function UnitLinks({ lessons }: { lessons: LessonSummary[] }): ReactNode {
  const { t } = useTranslation();
  if (lessons.length === 0) return <AppText>{t("course.emptyLevel")}</AppText>;
  const links = uniqueBy(lessons, ({ unitNumber }) => String(unitNumber)).map(
    ({ levelId, unitNumber, unitTitle }): LinkItem => ({
      icon: "documents-outline",
      label: `${unitNumber}. ${unitTitle}`,
      onPress: () => router.push({ pathname: "/writing/sheets", params: { levelId, unitNumber } }),
    }),
  );
  return <LinkList links={links} />;
}

/** A level's units, or with the `unitNumber` parameter, that unit's lessons. */
export function WritingSheetsScreen(): ReactNode {
  const { t } = useTranslation();
  const currentLevelId = useCurrentLevel().levelId;
  const levelId = useLevelIdParam() ?? currentLevelId;
  const unitNumber = Number(useLocalSearchParams().unitNumber);
  const lessonList = useQuery(getLessonListQuery(levelId));
  const unitLessons = lessonList.data?.filter((lesson) => lesson.unitNumber === unitNumber) ?? [];
  return (
    <Screen header={<TopBar title={t("writing.sheets.title")} />}>
      <AppText>{t("writing.sheets.hint")}</AppText>
      {unitLessons.map((lesson) => (
        <LessonSheetRow key={lesson.id} lesson={lesson} />
      ))}
      {unitLessons.length === 0 && (
        <>
          <ChoiceRow
            label={t("writing.sheets.level")}
            values={LEVEL_IDS}
            selectedValue={levelId}
            getLabel={(id) => t("common.level", { levelId: id })}
            onSelect={(id) => router.setParams({ levelId: id })}
          />
          <QueryView query={lessonList}>{(lessons) => <UnitLinks lessons={lessons} />}</QueryView>
        </>
      )}
    </Screen>
  );
}
