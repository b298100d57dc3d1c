import { forecastReviews, getWordStrength, WORD_STRENGTHS } from "@tonada/core/practice/statistics";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getDeviceTimeZone } from "@/src/clock/deviceTimeZone";
import { useToday } from "@/src/clock/useNow";
import { Column, Row } from "@/src/components/kit/Layout";
import { QueryView } from "@/src/components/kit/QueryView";
import { Screen } from "@/src/components/kit/Screen";
import { StatTile } from "@/src/components/kit/StatTile";
import { TitledCard } from "@/src/components/kit/TitledCard";
import { TopBar } from "@/src/components/kit/TopBar";
import { BarChart } from "@/src/components/statistics/BarChart";
import { StudyCalendarCard } from "@/src/components/statistics/StudyCalendarCard";
import { SyllabusCard } from "@/src/components/statistics/SyllabusCard";
import { formatDayAndMonth } from "@/src/i18n/formatDate";
import { useLearnerWords } from "@/src/practice/useLearnerWords";
import { useLearnerState } from "@/src/sync/useLearnerState";

const FORECAST_WEEK_COUNT = 6;

export function StatisticsScreen(): ReactNode {
  const { t } = useTranslation();
  const { cards, studyDays, totals } = useLearnerState();
  const wordsQuery = useLearnerWords();
  const forecast = forecastReviews(cards, useToday(), getDeviceTimeZone(), FORECAST_WEEK_COUNT);
  const countWords = (strength: string): number =>
    cards.filter((card) => getWordStrength(card) === strength).length;
  return (
    <Screen header={<TopBar title={t("statistics.title")} />} isFocusable>
      <Column gap="tile">
        <Row align="stretch" wraps>
          <StatTile label={t("statistics.wordCount")} value={cards.length} />
          <StatTile label={t("statistics.masteredCount")} value={countWords("mastered")} />
        </Row>
        <Row align="stretch" wraps>
          <StatTile
            label={t("statistics.studyDayCount")}
            value={studyDays.filter(({ xp }) => xp > 0).length}
          />
          <StatTile label={t("statistics.reviewCount")} value={totals.reviewCount} />
        </Row>
      </Column>
      <TitledCard title={t("statistics.strength.title")} hint={t("statistics.strength.hint")}>
        <BarChart
          bars={WORD_STRENGTHS.map((strength) => ({
            label: t(`statistics.strength.${strength}`),
            value: countWords(strength),
          }))}
        />
      </TitledCard>
      <QueryView query={wordsQuery}>{(words) => <SyllabusCard knownWords={words} />}</QueryView>
      <StudyCalendarCard studyDays={studyDays} />
      <TitledCard title={t("statistics.forecast.title")} hint={t("statistics.forecast.hint")}>
        <BarChart
          bars={forecast.map(({ startDate, cardCount }) => ({
            label: formatDayAndMonth(startDate),
            value: cardCount,
          }))}
        />
      </TitledCard>
    </Screen>
  );
}
