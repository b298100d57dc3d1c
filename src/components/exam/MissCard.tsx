import { useQuery } from "@tanstack/react-query";
import type { ExamAnswer, ExamMiss } from "@tonada/core/contract/exam";
import type { LessonSummary } from "@tonada/core/contract/lesson";
import { isAnswerComplete } from "@tonada/core/exams/gradeExam";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getLessonListQuery } from "@/src/api/lessons";
import { ProseText } from "@/src/components/chinese/ProseText";
import { LessonRow } from "@/src/components/course/LessonRow";
import { useLessonPosition } from "@/src/components/course/useLessonPosition";
import { AppText } from "@/src/components/kit/AppText";
import { Icon } from "@/src/components/kit/Icon";
import { Column, Row } from "@/src/components/kit/Layout";
import { SinkingPressable } from "@/src/components/kit/SinkingPressable";
import { Card } from "@/src/components/kit/Surface";
import { Tag } from "@/src/components/kit/Tag";
import { SolvedQuestion } from "./SolvedQuestion";

interface MissCardProps {
  levelId: number;
  miss: ExamMiss;
  answer: ExamAnswer;
}

function LessonLink({ lesson }: { lesson: LessonSummary }): ReactNode {
  return <LessonRow lesson={lesson} status={useLessonPosition(lesson).status ?? "locked"} />;
}

export function MissCard({ levelId, miss, answer }: MissCardProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const lesson = useQuery(getLessonListQuery(levelId)).data?.find(({ id }) => id === miss.lessonId);
  const title = t("exam.result.missTitle", { number: miss.questionIndex + 1 });
  return (
    <Card gap="small" role="group" aria-label={title}>
      <SinkingPressable
        surface="plain"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Row>
          <Row justify="space-between" grows wraps>
            <Column gap="tight" shrinks>
              <AppText variant="strong">{title}</AppText>
              <AppText variant="caption">{t(`exam.sections.${miss.section}`)}</AppText>
            </Column>
            {!isAnswerComplete(miss, answer) && <Tag label={t("exam.result.unanswered")} />}
          </Row>
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} />
        </Row>
      </SinkingPressable>
      {isExpanded && <SolvedQuestion task={miss} answer={answer} />}
      <ProseText color="heading" text={miss.item.explanation} />
      {lesson && <LessonLink lesson={lesson} />}
    </Card>
  );
}
