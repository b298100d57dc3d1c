import {
  createHandwritingStep,
  WRITING_SESSION_SIZE,
  type WordCharacter,
} from "@tonada/core/practice/writingPractice";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  HandwritingPractice,
  type HandwritingResult,
} from "@/src/components/handwriting/HandwritingPractice";
import { PracticeRun, UnstartedRun } from "@/src/components/practice/PracticeRun";
import { EmptyPracticeCard } from "@/src/components/practice/PracticeStartCard";
import { useLearnerCharacters } from "@/src/practice/useLearnerWords";
import { useRunId } from "@/src/practice/useRunId";
import { recordFact, showStorageFailure } from "@/src/sync/recordFact";

interface WritingRunProps {
  characters: WordCharacter[];
  onRepeat: () => void;
}

function WritingRun({ characters, onRepeat }: WritingRunProps): ReactNode {
  const { t } = useTranslation();
  const { hanzi } = useLocalSearchParams();
  const [writtenCount, setWrittenCount] = useState(0);
  // Chosen once, because each result reorders `characters`.
  const [steps] = useState(() => {
    const chosenCharacter = characters.find((character) => character.hanzi === hanzi);
    if (chosenCharacter) return [createHandwritingStep(chosenCharacter, { fromMemory: false })];
    return characters
      .slice(0, WRITING_SESSION_SIZE)
      .map((character) => createHandwritingStep(character, { fromMemory: true }));
  });

  const saveResult = async (result: HandwritingResult | null): Promise<void> => {
    if (result === null) return;
    await recordFact({ type: "handwritingAttempted", ...result });
    setWrittenCount(writtenCount + 1);
  };
  return (
    <PracticeRun
      tasks={steps}
      renderTask={(step, onDone) => (
        <HandwritingPractice
          step={step}
          onDone={(result) => saveResult(result).then(onDone, showStorageFailure)}
        />
      )}
      resultMessage={t("writing.result", { count: writtenCount })}
      onRepeat={onRepeat}
    />
  );
}

/** The weakest characters from memory, or the `hanzi` parameter's through all three stages. */
export function WritingSessionScreen(): ReactNode {
  const [runId, startNewRun] = useRunId();
  const query = useLearnerCharacters();
  if (!query.data?.length) {
    return (
      <UnstartedRun query={query}>
        <EmptyPracticeCard topic="writing" />
      </UnstartedRun>
    );
  }
  return <WritingRun key={runId} characters={query.data} onRepeat={startNewRun} />;
}
