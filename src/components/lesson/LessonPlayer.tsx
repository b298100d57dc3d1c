import type { Answer, GameItem } from "@tonada/core/contract/game";
import type { LessonBundle } from "@tonada/core/contract/lesson";
import type { ReportSubject } from "@tonada/core/contract/report";
import {
  answerItem,
  completeTask,
  listRunTasks,
  type LessonRun,
  type RunTask,
} from "@tonada/core/rules/lessonRun";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { showNotice } from "@/src/components/kit/Notice";
import { ProgressBar } from "@/src/components/kit/ProgressBar";
import { ScreenFrame } from "@/src/components/kit/Screen";
import { TopBar } from "@/src/components/kit/TopBar";
import { ReportButton } from "@/src/components/reports/ReportButton";
import { RecordingsContext } from "@/src/media/useNativeSpeech";
import type { FactDraft } from "@tonada/core/contract/fact";
import { ItemTask } from "./ItemTask";
import { LessonBundleContext } from "./LessonBundleContext";
import { TeachingStepView, type StepOutcome } from "./TeachingStepView";

interface LessonPlayerProps {
  bundle: LessonBundle;
  initialRun: LessonRun;
  /** Called after every task, before its result shows. The player itself stores nothing. */
  onProgress?: (run: LessonRun, fact?: FactDraft) => Promise<void>;
  onExit?: () => void;
  /** The header's button while the summary shows. */
  summaryAction?: ReactNode;
  renderSummary: (run: LessonRun) => ReactNode;
}

function listTasks({ lesson, games }: LessonBundle, run: LessonRun): RunTask[] {
  return listRunTasks({ steps: lesson.steps, games }, run);
}

function getReportSubject(lessonId: string, task: RunTask): ReportSubject {
  const content = task.kind === "item" ? task.item : task;
  const wordId = "wordId" in content ? content.wordId : null;
  return { lessonId, taskId: content.id, ...(wordId && { wordId }) };
}

export function LessonPlayer({
  bundle,
  initialRun,
  onProgress,
  onExit,
  summaryAction,
  renderSummary,
}: LessonPlayerProps): ReactNode {
  const { t } = useTranslation();
  const { lesson, recordings } = bundle;
  const [latestRun, setLatestRun] = useState(initialRun);
  // One task behind `latestRun` while an answered item still shows its verdict.
  const [visibleRun, setVisibleRun] = useState(initialRun);
  const task = useMemo(
    () => listTasks(bundle, visibleRun)[visibleRun.taskIndex],
    [bundle, visibleRun],
  );

  const submitAnswer = async (item: GameItem, answer: Answer): Promise<void> => {
    const nextRun = answerItem(visibleRun, item, answer);
    await onProgress?.(nextRun, {
      type: "gameAnswered",
      runId: visibleRun.id,
      lessonId: lesson.id,
      lessonVersion: lesson.version,
      itemId: item.id,
      answer,
    });
    setLatestRun(nextRun);
  };

  const finishStep = async ({ results, fact }: StepOutcome = {}): Promise<void> => {
    const nextRun = completeTask(visibleRun, results);
    await onProgress?.(nextRun, fact);
    setLatestRun(nextRun);
    setVisibleRun(nextRun);
  };

  const renderTask = (): ReactNode => {
    if (!task) return renderSummary(visibleRun);
    if (task.kind !== "item") {
      return (
        <TeachingStepView
          key={visibleRun.taskIndex}
          step={task}
          onDone={(outcome) =>
            finishStep(outcome).catch(() => showNotice(t("lesson.saveFailed"), "danger"))
          }
        />
      );
    }
    return (
      <ItemTask
        key={visibleRun.taskIndex}
        task={task}
        onAnswer={submitAnswer}
        onDone={() => setVisibleRun(latestRun)}
      />
    );
  };

  const header = (
    <TopBar
      exit="close"
      onExit={onExit}
      action={task ? <ReportButton subject={getReportSubject(lesson.id, task)} /> : summaryAction}
    >
      <ProgressBar
        fraction={latestRun.taskIndex / listTasks(bundle, latestRun).length}
        accessibilityLabel={t("lesson.progress")}
      />
    </TopBar>
  );
  return (
    <LessonBundleContext value={bundle}>
      <RecordingsContext value={recordings}>
        <ScreenFrame header={header}>{renderTask()}</ScreenFrame>
      </RecordingsContext>
    </LessonBundleContext>
  );
}
