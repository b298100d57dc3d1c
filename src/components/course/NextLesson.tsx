import type { LessonSummary } from "@tonada/core/contract/lesson";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { Column, Row } from "@/src/components/kit/Layout";
import { LessonTitle } from "./LessonTitle";
import { LevelBadge } from "./LevelBadge";
import { useLessonPosition } from "./useLessonPosition";

/** The lesson to take next and its button, with `children` between them. */
export function NextLesson({
  lesson,
  children,
}: {
  lesson: LessonSummary;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { status } = useLessonPosition(lesson);
  return (
    <Column>
      <AppText variant="label">{t("course.currentLesson")}</AppText>
      <Row gap="card">
        <LevelBadge levelId={lesson.levelId} />
        <Column gap="tight" grows>
          <LessonTitle lesson={lesson} variant="cardTitle" />
          <AppText variant="small">
            {t("course.lessonNumber", {
              order: lesson.order,
              skill: t(`common.skills.${lesson.skill}`),
            })}
          </AppText>
        </Column>
      </Row>
      {children}
      <Button
        label={t(status === "in_progress" ? "course.resume" : "course.start")}
        onPress={() => router.push(`/lesson/${lesson.id}`)}
      />
    </Column>
  );
}
