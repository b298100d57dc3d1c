import { useMutation } from "@tanstack/react-query";
import {
  listEditorLessonsEndpoint,
  moveLessonEndpoint,
  renameUnitEndpoint,
  type EditorLesson,
} from "@tonada/core/contract/editor/lesson";
import { MAX_TITLE_LENGTH } from "@tonada/core/contract/editor/lessonDraft";
import { findMoveTarget, type EditorUnit } from "@tonada/core/course/editing/units";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { callEndpoint } from "@/src/api/client";
import { refreshEditorQueries } from "@/src/api/editor";
import { getErrorMessage } from "@/src/api/errors";
import { ProseText } from "@/src/components/chinese/ProseText";
import { LessonTitle } from "@/src/components/course/LessonTitle";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { IconButton } from "@/src/components/kit/IconButton";
import { Column, Row } from "@/src/components/kit/Layout";
import { showNotice } from "@/src/components/kit/Notice";
import { StatusTags } from "../document/StatusTags";
import { openConsoleDetail } from "../kit/consoleNavigation";
import { Grid, GridButton } from "../kit/Grid";
import { Section } from "../kit/Section";
import { StringField } from "../text/ParsedField";

function LessonTile({ lesson }: { lesson: EditorLesson }): ReactNode {
  const { t } = useTranslation();
  const skill = t(`common.skills.${lesson.skill}`);
  const words = lesson.previewWords.flatMap((word) => [[word], "  "]);
  return (
    <GridButton onPress={() => openConsoleDetail("lessons", lesson.id)}>
      <Column gap="tight" style={styles.texts}>
        <AppText variant="caption">
          {t("course.lessonNumber", { order: lesson.order, skill })}
        </AppText>
        <LessonTitle lesson={lesson} variant="strong" />
        <ProseText text={words} showsReadings={false} canLookUp={false} numberOfLines={1} />
      </Column>
      <StatusTags statuses={lesson} />
    </GridButton>
  );
}

interface UnitSectionProps {
  unit: EditorUnit;
  /** All the units on the page. With them, lessons can be moved and the unit renamed. */
  arrangeableUnits?: readonly EditorUnit[];
}

export function UnitSection({ unit, arrangeableUnits }: UnitSectionProps): ReactNode {
  const { t } = useTranslation();
  const { levelId, unitNumber, lessons } = unit;
  const [unitTitle, setUnitTitle] = useState(unit.unitTitle);
  const update = useMutation({
    mutationFn: (sendRequest: () => Promise<void>) => sendRequest(),
    onSuccess: () => refreshEditorQueries(listEditorLessonsEndpoint),
    onError: (error) => showNotice(getErrorMessage(error), "danger"),
  });

  const renameUnit = (): void =>
    update.mutate(() =>
      callEndpoint(renameUnitEndpoint, { body: { levelId, unitNumber, unitTitle } }),
    );

  const renderMoveButton = (lesson: EditorLesson, offset: -1 | 1): ReactNode => {
    const body = findMoveTarget(arrangeableUnits ?? [], lesson, offset);
    const params = { id: lesson.id };
    return (
      <IconButton
        icon={offset < 0 ? "arrow-back" : "arrow-forward"}
        accessibilityLabel={t(offset < 0 ? "console.list.moveEarlier" : "console.list.moveLater", {
          name: lesson.title,
        })}
        isDisabled={!body || update.isPending}
        onPress={() =>
          body && update.mutate(() => callEndpoint(moveLessonEndpoint, { params, body }))
        }
      />
    );
  };

  return (
    <Section
      title={t("console.lessons.unitHeading", { levelId, unitNumber, unitTitle: unit.unitTitle })}
    >
      {arrangeableUnits && (
        <Row align="flex-end">
          <Column grows>
            <StringField
              label={t("console.lessons.unitTitle")}
              value={unitTitle}
              onChange={setUnitTitle}
              maxLength={MAX_TITLE_LENGTH}
            />
          </Column>
          <Button
            variant="secondary"
            label={t("console.lessons.renameUnit")}
            isDisabled={unitTitle === unit.unitTitle}
            onPress={renameUnit}
          />
        </Row>
      )}
      <Grid minColumnWidth={230}>
        {lessons.map((lesson) => (
          <Column key={lesson.id} gap="tight">
            <LessonTile lesson={lesson} />
            {arrangeableUnits && (
              <Row gap="tight" justify="center">
                {renderMoveButton(lesson, -1)}
                {renderMoveButton(lesson, 1)}
              </Row>
            )}
          </Column>
        ))}
      </Grid>
    </Section>
  );
}

const styles = StyleSheet.create({ texts: { flexGrow: 1 } });
