import type { LessonBundle } from "@tonada/core/contract/lesson";
import type { LessonRun } from "@tonada/core/rules/lessonRun";
import { useEffect, useState, type ReactNode } from "react";
import { useAccount } from "@/src/api/account";
import { SaveLessonButton } from "@/src/components/practice/SaveLessonButton";
import { loadLessonRun, saveLessonRun } from "@/src/lessons/savedRuns";
import { useSyncStore } from "@/src/sync/syncSession";
import { LessonPlayer } from "./LessonPlayer";
import { LessonSummary } from "./LessonSummary";

interface RecordedLessonProps {
  bundle: LessonBundle;
  onRepeat: () => void;
}

function isLessonDone(lessonId: string): boolean {
  const { progress } = useSyncStore.getState().learnerState;
  return progress.some((entry) => entry.lessonId === lessonId && entry.status === "done");
}

/** One run of a lesson that resumes where it was left and records the learner's work. */
export function RecordedLesson({ bundle, onRepeat }: RecordedLessonProps): ReactNode {
  const { id: lessonId, version } = bundle.lesson;
  const userId = useAccount().user.id;
  const [wasDoneBefore] = useState(() => isLessonDone(lessonId));
  const [initialRun, setInitialRun] = useState<LessonRun>();

  useEffect(() => {
    void loadLessonRun(userId, lessonId, version).then(setInitialRun);
  }, [userId, lessonId, version]);

  if (!initialRun) return null;
  return (
    <LessonPlayer
      bundle={bundle}
      initialRun={initialRun}
      summaryAction={<SaveLessonButton lesson={bundle.lesson} />}
      onProgress={(run, fact) => saveLessonRun(userId, bundle, run, fact)}
      renderSummary={(run) => (
        <LessonSummary run={run} wasDoneBefore={wasDoneBefore} onRepeat={onRepeat} />
      )}
    />
  );
}
