import { useMutation, useQuery } from "@tanstack/react-query";
import {
  createLessonEndpoint,
  listEditorLessonsEndpoint,
  newLessonSchema,
  type NewLesson,
} from "@tonada/core/contract/editor/lesson";
import { listUnits, type EditorUnit } from "@tonada/core/course/editing/units";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { callEndpoint } from "@/src/api/client";
import { getEditorQuery, refreshEditorQueries } from "@/src/api/editor";
import { getErrorMessage } from "@/src/api/errors";
import { SelectField } from "@/src/components/console/kit/browserFields";
import { replaceConsoleDetail } from "@/src/components/console/kit/consoleNavigation";
import { ConsolePage } from "@/src/components/console/kit/ConsolePage";
import { bindField } from "@/src/components/console/kit/FieldProps";
import { LevelChips } from "@/src/components/console/kit/LevelChips";
import { HeadingFields } from "@/src/components/console/lessons/HeadingFields";
import { StringField } from "@/src/components/console/text/ParsedField";
import { WordListField } from "@/src/components/console/words/WordPicker";
import { Button } from "@/src/components/kit/Button";
import { ErrorText } from "@/src/components/kit/ErrorText";
import { QueryView } from "@/src/components/kit/QueryView";
import { Card } from "@/src/components/kit/Surface";

const DEFAULT_LEVEL_ID = 1;

type UnitFields = Pick<NewLesson, "levelId" | "unitNumber" | "unitTitle">;

/** The title is empty for a unit that does not exist yet. */
function getUnitFields(
  units: readonly EditorUnit[],
  levelId: number,
  unitNumber?: number,
): UnitFields {
  const levelUnits = units.filter((unit) => unit.levelId === levelId);
  const number = unitNumber ?? levelUnits[0]?.unitNumber ?? 1;
  const unitTitle = levelUnits.find((unit) => unit.unitNumber === number)?.unitTitle ?? "";
  return { levelId, unitNumber: number, unitTitle };
}

function NewLessonForm({ units }: { units: readonly EditorUnit[] }): ReactNode {
  const { t } = useTranslation();
  const [lesson, setLesson] = useState<NewLesson>({
    ...getUnitFields(units, DEFAULT_LEVEL_ID),
    title: "",
    traditionalTitle: "",
    skill: "vocab",
    wordIds: [],
  });
  const [showsErrors, setShowsErrors] = useState(false);
  const creation = useMutation({
    mutationFn: (body: NewLesson) => callEndpoint(createLessonEndpoint, { body }),
    onSuccess: ({ id }) => {
      void refreshEditorQueries(listEditorLessonsEndpoint);
      replaceConsoleDetail("lessons", id);
    },
  });

  const form = { value: lesson, onChange: setLesson };
  const validation = newLessonSchema.safeParse(lesson);
  const errors =
    showsErrors && validation.error ? z.flattenError(validation.error).fieldErrors : {};
  const unitNumbers = units
    .filter(({ levelId }) => levelId === lesson.levelId)
    .map(({ unitNumber }) => unitNumber);
  const newUnitNumber = Math.max(0, ...unitNumbers) + 1;

  const selectUnit = (levelId: number, unitNumber?: number): void =>
    setLesson({ ...lesson, ...getUnitFields(units, levelId, unitNumber) });
  const getUnitLabel = (unitNumber: number): string =>
    `${unitNumber}. ${getUnitFields(units, lesson.levelId, unitNumber).unitTitle || t("console.lessons.newUnit")}`;
  const submitForm = (): void => {
    setShowsErrors(true);
    if (validation.data) creation.mutate(validation.data);
  };

  return (
    <Card>
      <HeadingFields {...form} titleError={errors.title?.[0]} />
      <LevelChips
        value={lesson.levelId}
        onChange={(levelId) => selectUnit(levelId ?? DEFAULT_LEVEL_ID)}
      />
      <SelectField
        label={t("console.lessons.unit")}
        values={[...unitNumbers, newUnitNumber]}
        getLabel={getUnitLabel}
        value={lesson.unitNumber}
        onChange={(unitNumber) => selectUnit(lesson.levelId, unitNumber)}
      />
      {lesson.unitNumber === newUnitNumber && (
        <StringField
          label={t("console.lessons.unitTitle")}
          errorMessage={errors.unitTitle?.[0]}
          {...bindField(form, "unitTitle")}
        />
      )}
      <WordListField label={t("console.lessons.words")} {...bindField(form, "wordIds")} />
      <ErrorText
        message={errors.wordIds?.[0] ?? (creation.error && getErrorMessage(creation.error))}
      />
      <Button
        label={t("console.lessons.create")}
        isBusy={creation.isPending}
        onPress={submitForm}
      />
    </Card>
  );
}

export function NewLessonPage(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery(getEditorQuery(listEditorLessonsEndpoint, { query: {} }));
  return (
    <ConsolePage
      title={t("console.lessons.new")}
      subtitle={t("console.lessons.newHint")}
      width="column"
    >
      <QueryView query={query}>
        {({ lessons }) => <NewLessonForm units={listUnits(lessons)} />}
      </QueryView>
    </ConsolePage>
  );
}
