import { useQuery } from "@tanstack/react-query";
import { findNextLesson } from "@tonada/core/rules/lessonOrder";
import type { ReactNode } from "react";
import { getLessonListQuery } from "@/src/api/lessons";
import { Card, Panel } from "@/src/components/kit/Surface";
import { useLearnerState } from "@/src/sync/useLearnerState";
import { LevelProgress } from "./LevelProgress";
import { NextLesson } from "./NextLesson";

export function CourseOverview({ levelId }: { levelId: number }): ReactNode {
  const state = useLearnerState();
  const lessons = useQuery(getLessonListQuery(levelId)).data;
  if (!lessons) return null;
  const nextLesson = findNextLesson(lessons, state);
  return (
    <Card>
      <LevelProgress levelId={levelId} lessons={lessons} />
      {nextLesson && (
        <Panel>
          <NextLesson lesson={nextLesson} />
        </Panel>
      )}
    </Card>
  );
}
