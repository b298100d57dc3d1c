import { useQuery } from "@tanstack/react-query";
import type { LessonSummary } from "@tonada/core/contract/lesson";
import { findNextLesson } from "@tonada/core/rules/lessonOrder";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getLessonQuery } from "@/src/api/lessons";
import { SentencePanel } from "@/src/components/chinese/SentencePanel";
import { NextLesson } from "@/src/components/course/NextLesson";
import { StatusCard } from "@/src/components/kit/StatusCard";
import { Card } from "@/src/components/kit/Surface";
import { RecordingsContext } from "@/src/media/useNativeSpeech";
import { useLearnerState } from "@/src/sync/useLearnerState";

/** Loading the sentence also caches the lesson, so that it opens at once. */
function LessonSentence({ lessonId }: { lessonId: string }): ReactNode {
  const bundle = useQuery(getLessonQuery(lessonId)).data;
  const sentence = bundle?.sentences[0];
  if (!sentence) return null;
  return (
    <RecordingsContext value={bundle.recordings}>
      <SentencePanel sentence={sentence} />
    </RecordingsContext>
  );
}

export function CurrentLessonCard({
  levelId,
  lessons,
}: {
  levelId: number;
  lessons: LessonSummary[];
}): ReactNode {
  const { t } = useTranslation();
  const lesson = findNextLesson(lessons, useLearnerState());
  if (!lesson) {
    const isEmpty = lessons.length === 0;
    return (
      <StatusCard
        icon={isEmpty ? "book-outline" : "ribbon-outline"}
        title={t(isEmpty ? "common.level" : "course.levelDoneTitle", { levelId })}
        message={t(isEmpty ? "course.emptyLevel" : "course.levelDoneMessage")}
        action={{
          label: t(isEmpty ? "course.open" : "exam.open"),
          onPress: () => router.navigate(isEmpty ? "/course" : `/exam/${levelId}`),
        }}
      />
    );
  }
  return (
    <Card>
      <NextLesson lesson={lesson}>
        <LessonSentence lessonId={lesson.id} />
      </NextLesson>
    </Card>
  );
}
