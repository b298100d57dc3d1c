import { useQuery } from "@tanstack/react-query";
import type { Answer } from "@tonada/core/contract/game";
import type { PracticeTask } from "@tonada/core/practice/mixedPractice";
import { isAnswerCorrect } from "@tonada/core/rules/answers";
import { XP_AMOUNTS } from "@tonada/core/rules/xp";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { GradedItem } from "@/src/components/games/GradedItem";
import { LessonBundleContext } from "@/src/components/lesson/LessonBundleContext";
import { ReadingReference } from "@/src/components/lesson/ReadingStep";
import { PracticeRun, UnstartedRun } from "@/src/components/practice/PracticeRun";
import { EmptyPracticeCard } from "@/src/components/practice/PracticeStartCard";
import { RecordingsContext } from "@/src/media/useNativeSpeech";
import { getMixedPracticeQuery, usePracticeSources } from "@/src/practice/mixedPractice";
import { useRunId } from "@/src/practice/useRunId";
import { recordFact } from "@/src/sync/recordFact";

function MixedRun({ runId, onRepeat }: { runId: string; onRepeat: () => void }): ReactNode {
  const { t } = useTranslation();
  const { source } = useLocalSearchParams();
  const allSources = usePracticeSources();
  const mistakes = source === "saved" ? [] : allSources.mistakes;
  const saved = source === "mistakes" ? [] : allSources.saved;
  const query = useQuery(getMixedPracticeQuery({ mistakes, saved }, runId));
  const [correctCount, setCorrectCount] = useState(0);

  const submitAnswer = async ({ item, bundle }: PracticeTask, answer: Answer): Promise<void> => {
    const { id: lessonId, version: lessonVersion } = bundle.lesson;
    await recordFact(
      { type: "itemPractised", runId, lessonId, lessonVersion, itemId: item.id, answer },
      bundle,
    );
    if (isAnswerCorrect(item, answer)) setCorrectCount(correctCount + 1);
  };

  if (!query.data?.length) {
    return (
      <UnstartedRun query={query}>
        <EmptyPracticeCard topic={source === "saved" ? "practice.saved" : "practice.mistakes"} />
      </UnstartedRun>
    );
  }
  return (
    <PracticeRun
      tasks={query.data}
      renderTask={(task, onDone) => (
        <LessonBundleContext value={task.bundle}>
          <RecordingsContext value={task.bundle.recordings}>
            <GradedItem
              item={task.item}
              xp={XP_AMOUNTS.game}
              onAnswer={(answer) => submitAnswer(task, answer)}
              onDone={onDone}
            >
              {task.reading && <ReadingReference step={task.reading} />}
            </GradedItem>
          </RecordingsContext>
        </LessonBundleContext>
      )}
      resultMessage={t("practice.mixed.result", {
        correctCount,
        itemCount: query.data.length,
        xp: correctCount * XP_AMOUNTS.game,
      })}
      onRepeat={mistakes.length + saved.length > 0 ? onRepeat : undefined}
    />
  );
}

/** The `source` parameter limits the run to `mistakes` or `saved`. */
export function MixedPracticeScreen(): ReactNode {
  const [runId, startNewRun] = useRunId();
  return <MixedRun key={runId} runId={runId} onRepeat={startNewRun} />;
}
