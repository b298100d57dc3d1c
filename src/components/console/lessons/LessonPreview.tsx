import { useQuery } from "@tanstack/react-query";
import { previewLessonEndpoint } from "@tonada/core/contract/editor/lesson";
import type { LessonBundle } from "@tonada/core/contract/lesson";
import { createLessonRun, listRunTasks, type LessonRun } from "@tonada/core/rules/lessonRun";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { GAPS } from "@/constants/layout";
import { getEditorQuery } from "@/src/api/editor";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { Column, Row } from "@/src/components/kit/Layout";
import { QueryView } from "@/src/components/kit/QueryView";
import { ScreenBody } from "@/src/components/kit/Screen";
import { StatusCard } from "@/src/components/kit/StatusCard";
import { Card } from "@/src/components/kit/Surface";
import { LessonPlayer } from "@/src/components/lesson/LessonPlayer";

function createRunFromStep({ lesson, games }: LessonBundle, stepId: string | null): LessonRun {
  const run = createLessonRun(lesson.id, lesson.version);
  const stepIndex = lesson.steps.findIndex(({ id }) => id === stepId);
  const earlierSteps = lesson.steps.slice(0, Math.max(stepIndex, 0));
  return { ...run, taskIndex: listRunTasks({ steps: earlierSteps, games }, run).length };
}

interface LessonPreviewProps {
  lessonId: string;
  firstStepId: string | null;
  onClose: () => void;
}

/** Plays the saved draft in a phone-sized frame. No progress is recorded. */
export function LessonPreview({ lessonId, firstStepId, onClose }: LessonPreviewProps): ReactNode {
  const { t } = useTranslation();
  const query = useQuery({
    ...getEditorQuery(previewLessonEndpoint, { params: { id: lessonId } }),
    gcTime: 0,
  });

  const renderSummary = (): ReactNode => (
    <ScreenBody isCentered>
      <StatusCard
        icon="checkmark-done-outline"
        title={t("console.preview.finished")}
        message={t("console.preview.hint")}
      />
    </ScreenBody>
  );

  return (
    <Column grows align="center" style={styles.page}>
      <Row gap="page" justify="center" wraps>
        <AppText variant="cardTitle" role="heading">
          {t("console.preview.title")}
        </AppText>
        <Button
          variant="secondary"
          icon="create-outline"
          label={t("console.preview.close")}
          onPress={onClose}
        />
      </Row>
      <QueryView query={query}>
        {(bundle) => (
          <Card style={styles.phone}>
            <LessonPlayer
              bundle={bundle}
              initialRun={createRunFromStep(bundle, firstStepId)}
              onExit={onClose}
              renderSummary={renderSummary}
            />
          </Card>
        )}
      </QueryView>
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { paddingVertical: GAPS.page },
  phone: { flex: 1, width: "100%", maxWidth: 390, maxHeight: 844, padding: 0, overflow: "hidden" },
});
