import { useQuery } from "@tanstack/react-query";
import { listEditorLessonsEndpoint, type EditorLesson } from "@tonada/core/contract/editor/lesson";
import { foldText } from "@tonada/core/course/editing/foldText";
import { listUnits } from "@tonada/core/course/editing/units";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getEditorQuery } from "@/src/api/editor";
import {
  DocumentFilters,
  matchesFilters,
  NO_FILTERS,
  type Filters,
} from "@/src/components/console/document/DocumentFilters";
import { openConsoleDetail } from "@/src/components/console/kit/consoleNavigation";
import { ConsolePage } from "@/src/components/console/kit/ConsolePage";
import { IncrementalList } from "@/src/components/console/kit/IncrementalList";
import { UnitSection } from "@/src/components/console/lessons/UnitSection";
import { Button } from "@/src/components/kit/Button";
import { QueryView } from "@/src/components/kit/QueryView";

function matchesSearch(
  { title, unitTitle, previewWords }: EditorLesson,
  searchText: string,
): boolean {
  const words = previewWords.map((word) => word.simplified + word.traditional);
  return foldText([title, unitTitle, ...words].join()).includes(foldText(searchText));
}

interface UnitListProps {
  lessons: readonly EditorLesson[];
  filters: Filters;
  isArranging: boolean;
}

/** While arranging, a unit with any match shows all its lessons, so that each move can be seen. */
function UnitList({ lessons, filters, isArranging }: UnitListProps): ReactNode {
  const allUnits = listUnits(lessons);
  const isMatch = (lesson: EditorLesson): boolean =>
    matchesFilters(lesson, filters) && matchesSearch(lesson, filters.searchText);
  const units = isArranging
    ? allUnits.filter((unit) => unit.lessons.some(isMatch))
    : listUnits(lessons.filter(isMatch));
  return (
    <IncrementalList items={units} pageSize={6}>
      {(visibleUnits) =>
        visibleUnits.map((unit) => (
          <UnitSection
            key={`${unit.levelId}/${unit.unitNumber}`}
            unit={unit}
            arrangeableUnits={isArranging ? allUnits : undefined}
          />
        ))
      }
    </IncrementalList>
  );
}

export function LessonsPage(): ReactNode {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isArranging, setIsArranging] = useState(false);
  const query = useQuery(getEditorQuery(listEditorLessonsEndpoint, { query: {} }));

  const actions = (
    <>
      <Button
        variant="secondary"
        icon={isArranging ? "checkmark" : "swap-horizontal"}
        label={t(isArranging ? "console.lessons.finishArranging" : "console.lessons.arrange")}
        onPress={() => setIsArranging(!isArranging)}
      />
      <Button
        icon="add"
        label={t("console.lessons.new")}
        onPress={() => openConsoleDetail("lessons", "new")}
      />
    </>
  );
  return (
    <ConsolePage
      title={t("console.lessons.title")}
      subtitle={t(isArranging ? "console.lessons.arrangeHint" : "console.lessons.subtitle")}
      actions={actions}
    >
      <DocumentFilters
        value={filters}
        onChange={setFilters}
        placeholder={t("console.lessons.searchPlaceholder")}
      />
      <QueryView query={query}>
        {({ lessons }) => (
          <UnitList lessons={lessons} filters={filters} isArranging={isArranging} />
        )}
      </QueryView>
    </ConsolePage>
  );
}
