import { useQuery } from "@tanstack/react-query";
import { listWordLessonsEndpoint } from "@tonada/core/contract/editor/word";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getEditorQuery } from "@/src/api/editor";
import { AppText } from "@/src/components/kit/AppText";
import { openConsoleDetail } from "../kit/consoleNavigation";
import { Grid, GridButton } from "../kit/Grid";
import { IncrementalList } from "../kit/IncrementalList";
import { Section } from "../kit/Section";

export function WordLessons({ wordId }: { wordId: string }): ReactNode {
  const { t } = useTranslation();
  const { data } = useQuery(getEditorQuery(listWordLessonsEndpoint, { params: { id: wordId } }));
  if (!data?.lessons.length) return null;
  return (
    <Section title={t("console.words.lessons")} hint={t("console.words.lessonsHint")}>
      <IncrementalList items={data.lessons} pageSize={12}>
        {(lessons) => (
          <Grid minColumnWidth={200}>
            {lessons.map(({ id, levelId, title }) => (
              <GridButton key={id} onPress={() => openConsoleDetail("lessons", id)}>
                <AppText variant="label">{t("common.level", { levelId })}</AppText>
                <AppText variant="strong">{title}</AppText>
              </GridButton>
            ))}
          </Grid>
        )}
      </IncrementalList>
    </Section>
  );
}
