import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OpenDownloadsButton } from "@/src/components/downloads/OpenDownloadsButton";
import { AppText } from "@/src/components/kit/AppText";
import { Icon } from "@/src/components/kit/Icon";
import { Column, Row } from "@/src/components/kit/Layout";
import { SinkingPressable } from "@/src/components/kit/SinkingPressable";
import { Panel } from "@/src/components/kit/Surface";
import { CardSlice } from "./CardSlice";
import type { CourseUnit } from "./courseRows";
import { LessonRow } from "./LessonRow";

interface UnitCardProps {
  unit: CourseUnit;
  isOpen: boolean;
  onPress: () => void;
}

export function UnitCard({ unit, isOpen, onPress }: UnitCardProps): ReactNode {
  const { t } = useTranslation();
  const doneCount = unit.entries.filter((entry) => entry.status === "done").length;
  const unitLabel = t("course.unit", { unitNumber: unit.unitNumber });
  return (
    <CardSlice part="middle">
      <Panel>
        <SinkingPressable
          surface="plain"
          aria-label={`${unitLabel}: ${unit.title}`}
          aria-expanded={isOpen}
          onPress={onPress}
        >
          <Row>
            <Column gap="tight" grows>
              <AppText variant="label">{unitLabel}</AppText>
              <AppText variant="cardTitle">{unit.title}</AppText>
              <AppText variant="small">
                {t("course.doneLessons", { doneCount, lessonCount: unit.entries.length })}
              </AppText>
            </Column>
            {doneCount === unit.entries.length && <Icon name="checkmark-circle" color="success" />}
            <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={18} />
          </Row>
        </SinkingPressable>
        {isOpen && unit.entries.map((entry) => <LessonRow key={entry.lesson.id} {...entry} />)}
        {isOpen && <OpenDownloadsButton levelId={unit.levelId} unitNumber={unit.unitNumber} />}
      </Panel>
    </CardSlice>
  );
}
