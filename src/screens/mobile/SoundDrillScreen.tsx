import { useQuery } from "@tanstack/react-query";
import type { Answer, ChoiceItem } from "@tonada/core/contract/game";
import { soundSchema, type Sound, type SoundDrill } from "@tonada/core/contract/sound";
import type { Token } from "@tonada/core/contract/text";
import { isAnswerCorrect } from "@tonada/core/rules/answers";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getSoundDrillQuery } from "@/src/api/practice";
import { GradedItem } from "@/src/components/games/GradedItem";
import { StepBody } from "@/src/components/lesson/StepBody";
import { PracticeRun, UnstartedRun } from "@/src/components/practice/PracticeRun";
import { PronunciationPractice } from "@/src/components/pronunciation/PronunciationPractice";
import { DrillPairs } from "@/src/components/sounds/DrillPairs";
import { RecordingsContext } from "@/src/media/useNativeSpeech";
import { useRunId } from "@/src/practice/useRunId";
import { NotFoundScreen } from "./NotFoundScreen";

type DrillTask = { kind: "pairs" } | ChoiceItem | { kind: "speech"; token: Token };

function listDrillTasks({ pairs, items }: SoundDrill): DrillTask[] {
  return [
    { kind: "pairs" },
    ...items,
    ...pairs.flat().map((token): DrillTask => ({ kind: "speech", token })),
  ];
}

interface DrillRunProps {
  sound: Sound;
  runId: string;
  onRepeat: () => void;
}

function DrillRun({ sound, runId, onRepeat }: DrillRunProps): ReactNode {
  const { t } = useTranslation();
  const query = useQuery(getSoundDrillQuery(sound, runId));
  const [correctCount, setCorrectCount] = useState(0);
  const drill = query.data;
  if (!drill) return <UnstartedRun query={query} />;

  const countAnswer = async (item: ChoiceItem, answer: Answer): Promise<void> => {
    if (isAnswerCorrect(item, answer)) setCorrectCount(correctCount + 1);
  };
  const renderTask = (task: DrillTask, onDone: () => void): ReactNode => {
    switch (task.kind) {
      case "pairs":
        return (
          <StepBody onDone={onDone}>
            <DrillPairs sound={sound} drill={drill} />
          </StepBody>
        );
      case "choice":
        return (
          <GradedItem
            item={task}
            xp={0}
            onAnswer={(answer) => countAnswer(task, answer)}
            onDone={onDone}
          />
        );
      case "speech": {
        const { token } = task;
        const target = { tokens: [token], spanish: "", wordId: token.wordId, sentenceId: null };
        return <PronunciationPractice target={target} onDone={onDone} />;
      }
    }
  };
  return (
    <RecordingsContext value={drill.recordings}>
      <PracticeRun
        tasks={listDrillTasks(drill)}
        renderTask={renderTask}
        resultMessage={t("sounds.drill.result", { correctCount, itemCount: drill.items.length })}
        onRepeat={onRepeat}
      />
    </RecordingsContext>
  );
}

export function SoundDrillScreen(): ReactNode {
  const sound = soundSchema.safeParse(useLocalSearchParams()).data;
  const [runId, startNewRun] = useRunId();
  if (!sound) return <NotFoundScreen />;
  return <DrillRun key={runId} sound={sound} runId={runId} onRepeat={startNewRun} />;
}
