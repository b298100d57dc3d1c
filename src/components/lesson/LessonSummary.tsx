import { createWordToken } from "@tonada/core/chinese/tokens";
import { listTaughtWords } from "@tonada/core/course/taughtWords";
import type { LessonRun } from "@tonada/core/rules/lessonRun";
import { LESSON_PASS_SCORE, scoreLesson } from "@tonada/core/rules/lessonScore";
import { XP_AMOUNTS } from "@tonada/core/rules/xp";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SentencePanel } from "@/src/components/chinese/SentencePanel";
import { useLessonPosition } from "@/src/components/course/useLessonPosition";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { Row } from "@/src/components/kit/Layout";
import { ScreenBody } from "@/src/components/kit/Screen";
import { StatTile } from "@/src/components/kit/StatTile";
import { Card } from "@/src/components/kit/Surface";
import { LessonPositionCard } from "@/src/components/leaderboard/LessonPositionCard";
import { Mascot } from "@/src/components/mascots/Mascot";
import { goBack } from "@/src/components/navigation/goBack";
import { NewRewardsCard } from "@/src/components/rewards/NewRewardsCard";
import { PendingSyncNotice } from "@/src/components/sync/PendingSyncNotice";
import { useLessonBundle } from "./LessonBundleContext";

interface LessonSummaryProps {
  run: LessonRun;
  /** A lesson's own XP is awarded only the first time that it is passed. */
  wasDoneBefore: boolean;
  onRepeat: () => void;
}

export function LessonSummary({ run, wasDoneBefore, onRepeat }: LessonSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { lesson, games, words } = useLessonBundle();
  const { nextLesson } = useLessonPosition(lesson);
  const { score, passed } = scoreLesson({ steps: lesson.steps, games }, run.results);
  const xp =
    run.correctAnswerCount * XP_AMOUNTS.game + (passed && !wasDoneBefore ? XP_AMOUNTS.lesson : 0);
  const taughtWords = listTaughtWords({ lesson, words });
  const pose = passed ? "celebrating" : "encouraging";

  const footer = (
    <>
      {!passed && <Button label={t("lesson.summary.repeat")} onPress={onRepeat} />}
      {passed && nextLesson && (
        <Button
          label={t("lesson.summary.next")}
          onPress={() => router.replace(`/lesson/${nextLesson.id}`)}
        />
      )}
      <Button variant="secondary" label={t("lesson.summary.exit")} onPress={goBack} />
    </>
  );

  return (
    <ScreenBody footer={footer}>
      <Card>
        <Row justify="center">
          <Mascot name="mango" pose={pose} size={80} />
          <Mascot name="lichi" pose={pose} size={80} />
        </Row>
        <AppText variant="statistic" role="heading" isCentered>
          {t(passed ? "lesson.summary.passedTitle" : "lesson.summary.failedTitle")}
        </AppText>
        {!passed && (
          <AppText isCentered>
            {t("lesson.summary.failedMessage", { passScore: LESSON_PASS_SCORE })}
          </AppText>
        )}
        <Row align="stretch" wraps>
          <StatTile label={t("lesson.summary.score")} value={score} />
          <StatTile label={t("lesson.summary.xp")} value={`+${xp}`} />
        </Row>
      </Card>
      <NewRewardsCard />
      <LessonPositionCard lesson={lesson} />
      <PendingSyncNotice />
      {passed && taughtWords.length > 0 && (
        <Card>
          <AppText variant="label">{t("lesson.summary.learned")}</AppText>
          {taughtWords.map((word) => (
            <SentencePanel
              key={word.id}
              sentence={{
                tokens: [createWordToken(word)],
                spanish: word.spanishMeanings.join("; "),
              }}
            />
          ))}
        </Card>
      )}
    </ScreenBody>
  );
}
