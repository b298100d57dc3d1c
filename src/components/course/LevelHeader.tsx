import type { Level } from "@tonada/core/contract/level";
import { countDoneLessons } from "@tonada/core/rules/lessonOrder";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OpenDownloadsButton } from "@/src/components/downloads/OpenDownloadsButton";
import { ExamLink } from "@/src/components/exam/ExamLink";
import { AppText } from "@/src/components/kit/AppText";
import { Icon } from "@/src/components/kit/Icon";
import { Column, Row } from "@/src/components/kit/Layout";
import { ProgressBar } from "@/src/components/kit/ProgressBar";
import { SinkingPressable } from "@/src/components/kit/SinkingPressable";
import { useLearnerState } from "@/src/sync/useLearnerState";
import { CardSlice } from "./CardSlice";
import { LevelBadge } from "./LevelBadge";

interface LevelHeaderProps {
  level: Level;
  isOpen: boolean;
  isLocked: boolean;
  onPress: () => void;
}

export function LevelHeader({ level, isOpen, isLocked, onPress }: LevelHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { lessonCount } = level;
  // A withdrawn lesson stays done, so the count can exceed the level's size.
  const doneCount = Math.min(countDoneLessons(useLearnerState(), level.id), lessonCount);
  const progressText = t("course.doneLessons", { doneCount, lessonCount });
  const label = t(isLocked ? "course.lockedLevelLabel" : "course.levelLabel", {
    levelId: level.id,
    title: level.title,
  });
  const chevron = isOpen ? "chevron-up" : "chevron-down";
  return (
    <CardSlice part={isOpen ? "top" : "whole"}>
      <SinkingPressable surface="plain" aria-label={label} aria-expanded={isOpen} onPress={onPress}>
        <Row gap="card">
          <LevelBadge levelId={level.id} />
          <Column gap="tight" grows>
            <AppText variant="cardTitle">{level.title}</AppText>
            <AppText variant="small">{progressText}</AppText>
          </Column>
          <Icon name={isLocked ? "lock-closed-outline" : chevron} />
        </Row>
      </SinkingPressable>
      {doneCount > 0 && (
        <ProgressBar fraction={doneCount / lessonCount} accessibilityLabel={progressText} />
      )}
      {isOpen && <OpenDownloadsButton levelId={level.id} />}
      {isOpen && lessonCount > 0 && <ExamLink levelId={level.id} />}
    </CardSlice>
  );
}
