import { useQuery } from "@tanstack/react-query";
import type { LessonSummary } from "@tonada/core/contract/lesson";
import { canAccessLevel } from "@tonada/core/rules/access";
import { indexByKey } from "@tonada/core/rules/learnerState";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "@/src/api/account";
import { getLessonListQuery } from "@/src/api/lessons";
import { useNow } from "@/src/clock/useNow";
import { LessonTitle, useLessonTitle } from "@/src/components/course/LessonTitle";
import { AppText } from "@/src/components/kit/AppText";
import { LinkList } from "@/src/components/kit/LinkList";
import { QueryView } from "@/src/components/kit/QueryView";
import { Card } from "@/src/components/kit/Surface";
import { useManifests } from "@/src/downloads/manifests";
import { buildDownloadLink, type DownloadScope } from "./downloadLinks";
import { DownloadRow } from "./DownloadRow";

function UnitLinks({ lessons }: { lessons: LessonSummary[] }): ReactNode {
  const { t } = useTranslation();
  const manifests = useManifests();
  const links = [...indexByKey(lessons, "unitNumber").values()].map(
    ({ levelId, unitNumber, unitTitle }) => {
      const unitManifests = lessons
        .filter((lesson) => lesson.unitNumber === unitNumber)
        .flatMap(({ id }) => manifests[id] ?? []);
      return buildDownloadLink(
        `${unitNumber}. ${unitTitle}`,
        { levelId, unitNumber },
        unitManifests,
      );
    },
  );
  return (
    <>
      <AppText variant="label">{t("downloads.units")}</AppText>
      <LinkList links={links} />
    </>
  );
}

function LessonDownloadRow({ lesson }: { lesson: LessonSummary }): ReactNode {
  return (
    <DownloadRow title={`${lesson.order}. ${useLessonTitle(lesson)}`} lessons={[lesson]}>
      <LessonTitle lesson={lesson} variant="strong" />
    </DownloadRow>
  );
}

function LessonRows({ lessons }: { lessons: LessonSummary[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <AppText variant="label">{t("downloads.lessons")}</AppText>
      {lessons.map((lesson) => (
        <LessonDownloadRow key={lesson.id} lesson={lesson} />
      ))}
    </Card>
  );
}

/** The download of a whole level with links to its units, or of a whole unit with its lessons. */
export function LevelDownloads({ levelId, unitNumber }: DownloadScope): ReactNode {
  const { t } = useTranslation();
  const canAccess = canAccessLevel(levelId, useAccount().entitlement, useNow());
  const isWholeLevel = unitNumber === undefined;
  const title = isWholeLevel
    ? t("downloads.wholeLevel", { levelId })
    : t("downloads.wholeUnit", { unitNumber });
  const lessonList = useQuery(getLessonListQuery(levelId));
  if (!lessonList.data) return <QueryView query={lessonList}>{() => null}</QueryView>;

  const lessons = lessonList.data.filter(
    (lesson) => isWholeLevel || lesson.unitNumber === unitNumber,
  );
  if (lessons.length === 0) return <AppText>{t("course.emptyLevel")}</AppText>;
  return (
    <>
      <Card>
        <DownloadRow title={title} lessons={lessons} />
        {!canAccess && <AppText variant="small">{t("downloads.needsPremium")}</AppText>}
      </Card>
      {isWholeLevel ? <UnitLinks lessons={lessons} /> : <LessonRows lessons={lessons} />}
    </>
  );
}
