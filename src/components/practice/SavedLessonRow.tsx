import { useQuery } from "@tanstack/react-query";
import type { RecordOfKind } from "@tonada/core/contract/practiceRecord";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getLessonListQuery } from "@/src/api/lessons";
import { AppText } from "@/src/components/kit/AppText";
import { Column, Row } from "@/src/components/kit/Layout";
import { QueryView } from "@/src/components/kit/QueryView";
import { SinkingPressable } from "@/src/components/kit/SinkingPressable";
import { Tile } from "@/src/components/kit/Surface";
import { LessonHeading } from "./LessonHeading";
import { SaveLessonButton } from "./SaveLessonButton";

export function SavedLessonRow({ record }: { record: RecordOfKind<"savedLesson"> }): ReactNode {
  const { t } = useTranslation();
  const { key: id, levelId } = record;
  const lessonList = useQuery(getLessonListQuery(levelId));
  if (!lessonList.data) return <QueryView query={lessonList}>{() => null}</QueryView>;

  const lesson = lessonList.data.find((candidate) => candidate.id === id);
  return (
    <Tile>
      <Row>
        <Column grows>
          {lesson ? (
            <SinkingPressable surface="plain" onPress={() => router.push(`/lesson/${id}`)}>
              <LessonHeading lesson={lesson} />
            </SinkingPressable>
          ) : (
            <AppText variant="small">{t("practice.saved.withdrawn")}</AppText>
          )}
        </Column>
        <SaveLessonButton lesson={{ id, levelId }} />
      </Row>
    </Tile>
  );
}
