import { createHanziToken } from "@tonada/core/chinese/tokens";
import type { LearnerCharacter } from "@tonada/core/practice/writingPractice";
import { LESSON_PASS_SCORE } from "@tonada/core/rules/lessonScore";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChineseText } from "@/src/components/chinese/ChineseText";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { Grid } from "@/src/components/kit/Grid";
import { LinkList } from "@/src/components/kit/LinkList";
import { QueryView } from "@/src/components/kit/QueryView";
import { Screen } from "@/src/components/kit/Screen";
import { Card } from "@/src/components/kit/Surface";
import { TopBar } from "@/src/components/kit/TopBar";
import { PracticeStartCard } from "@/src/components/practice/PracticeStartCard";
import { SCORE_TILE_WIDTH, ScoreTile } from "@/src/components/practice/ScoreTile";
import { useLearnerCharacters } from "@/src/practice/useLearnerWords";

const PAGE_SIZE = 60;

function CharacterTiles({ characters }: { characters: LearnerCharacter[] }): ReactNode {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (characters.length === 0) return null;
  return (
    <Card>
      <AppText variant="small">{t("writing.listHint")}</AppText>
      <Grid minCellWidth={SCORE_TILE_WIDTH}>
        {characters.slice(0, visibleCount).map(({ hanzi, score }) => (
          <ScoreTile
            key={hanzi}
            score={score}
            passScore={LESSON_PASS_SCORE}
            accessibilityLabel={
              score === null
                ? t("writing.character", { hanzi })
                : t("writing.scoredCharacter", { hanzi, score })
            }
            onPress={() => router.push({ pathname: "/writing/session", params: { hanzi } })}
          >
            <ChineseText tokens={[createHanziToken(hanzi)]} canLookUp={false} />
          </ScoreTile>
        ))}
      </Grid>
      {visibleCount < characters.length && (
        <Button
          variant="secondary"
          label={t("writing.showMore")}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}

export function WritingScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useLearnerCharacters();
  return (
    <Screen header={<TopBar title={t("writing.title")} />}>
      <QueryView query={query}>
        {({ length }) => (
          <PracticeStartCard
            topic="writing"
            count={length}
            onStart={() => router.push("/writing/session")}
          />
        )}
      </QueryView>
      <LinkList
        links={[
          {
            icon: "print-outline",
            label: t("writing.sheets.open"),
            hint: t("writing.sheets.hint"),
            onPress: () => router.push("/writing/sheets"),
          },
        ]}
      />
      <CharacterTiles characters={query.data ?? []} />
    </Screen>
  );
}
