import { Fragment, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { ProgressBar } from "@/src/components/kit/ProgressBar";
import { QueryView, type QueryState } from "@/src/components/kit/QueryView";
import { Screen, ScreenBody, ScreenFrame } from "@/src/components/kit/Screen";
import { Card } from "@/src/components/kit/Surface";
import { TopBar } from "@/src/components/kit/TopBar";
import { Mascot } from "@/src/components/mascots/Mascot";
import { goBack } from "@/src/components/navigation/goBack";

interface PracticeRunProps<Task> {
  tasks: readonly Task[];
  /** Returns a `ScreenBody`, such as a lesson's step or item. */
  renderTask: (task: Task, onDone: () => void) => ReactNode;
  resultMessage: string;
  /** Absent when there is nothing left for another run. */
  onRepeat?: () => void;
}

/** Shows `tasks` one by one under a progress bar, and then the result. */
export function PracticeRun<Task>({
  tasks,
  renderTask,
  resultMessage,
  onRepeat,
}: PracticeRunProps<Task>): ReactNode {
  const { t } = useTranslation();
  const [taskIndex, setTaskIndex] = useState(0);
  const task = tasks[taskIndex];

  const header = (
    <TopBar exit="close">
      <ProgressBar
        fraction={task ? taskIndex / tasks.length : 1}
        accessibilityLabel={t("practice.progress")}
      />
    </TopBar>
  );
  const resultFooter = (
    <>
      {onRepeat && <Button variant="secondary" label={t("practice.repeat")} onPress={onRepeat} />}
      <Button label={t("practice.exit")} onPress={goBack} />
    </>
  );
  return (
    <ScreenFrame header={header}>
      {task ? (
        <Fragment key={taskIndex}>{renderTask(task, () => setTaskIndex(taskIndex + 1))}</Fragment>
      ) : (
        <ScreenBody footer={resultFooter} isCentered>
          <Card align="center">
            <Mascot name="lichi" pose="celebrating" size={96} />
            <AppText variant="statistic" role="heading" isCentered>
              {t("practice.doneTitle")}
            </AppText>
            <AppText isCentered>{resultMessage}</AppText>
          </Card>
        </ScreenBody>
      )}
    </ScreenFrame>
  );
}

interface UnstartedRunProps {
  query: QueryState<unknown>;
  onExit?: () => void;
  /** The empty state, for a query that loaded no task. */
  children?: ReactNode;
}

/** The screen of a run whose tasks are loading, failed to load or are none. */
export function UnstartedRun({ query, onExit, children }: UnstartedRunProps): ReactNode {
  return (
    <Screen header={<TopBar exit="close" onExit={onExit} />} isCentered>
      <QueryView query={query}>{() => children}</QueryView>
    </Screen>
  );
}
