import { useQuery } from "@tanstack/react-query";
import type { Answer, ChoiceItem } from "@tonada/core/contract/game";
import {
  chooseNextQuestion,
  MAX_PLACEMENT_QUESTION_COUNT,
  proposeLevelId,
  type PlacementAnswer,
} from "@tonada/core/practice/placement";
import { isAnswerCorrect } from "@tonada/core/rules/answers";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { placementTestQuery } from "@/src/api/practice";
import { QuestionView } from "@/src/components/games/QuestionView";
import { Button } from "@/src/components/kit/Button";
import { Row } from "@/src/components/kit/Layout";
import { ProgressBar } from "@/src/components/kit/ProgressBar";
import { ScreenBody, ScreenFrame } from "@/src/components/kit/Screen";
import { TopBar } from "@/src/components/kit/TopBar";
import { UnstartedRun } from "@/src/components/practice/PracticeRun";
import { RecordingsContext } from "@/src/media/useNativeSpeech";
import { PlacementResult, type PlacementActions } from "./PlacementResult";

interface QuestionBodyProps {
  item: ChoiceItem;
  onAnswer: (isCorrect: boolean) => void;
}

function QuestionBody({ item, onAnswer }: QuestionBodyProps): ReactNode {
  const { t } = useTranslation();
  const [answer, setAnswer] = useState<Answer>([]);
  const footer = (
    <Row wraps>
      <Button
        variant="secondary"
        label={t("placement.skip")}
        onPress={() => onAnswer(false)}
        grows
      />
      <Button
        label={t("common.continue")}
        isDisabled={answer.length === 0}
        onPress={() => onAnswer(isAnswerCorrect(item, answer))}
        grows
      />
    </Row>
  );
  return (
    <ScreenBody width="form" footer={footer}>
      <QuestionView question={item} answer={answer} onChange={setAnswer} />
    </ScreenBody>
  );
}

export function PlacementTest(actions: PlacementActions): ReactNode {
  const { t } = useTranslation();
  const query = useQuery(placementTestQuery);
  const [answers, setAnswers] = useState<PlacementAnswer[]>([]);
  if (!query.data) return <UnstartedRun query={query} onExit={actions.onExit} />;

  const question = chooseNextQuestion(query.data.questions, answers);
  const header = (
    <TopBar exit="close" onExit={actions.onExit}>
      <ProgressBar
        fraction={question ? answers.length / MAX_PLACEMENT_QUESTION_COUNT : 1}
        accessibilityLabel={t("placement.progress")}
      />
    </TopBar>
  );
  return (
    <RecordingsContext value={query.data.recordings}>
      <ScreenFrame width="form" header={header}>
        {question ? (
          <QuestionBody
            key={answers.length}
            item={question.item}
            onAnswer={(isCorrect) => setAnswers([...answers, { question, isCorrect }])}
          />
        ) : (
          <PlacementResult levelId={proposeLevelId(answers)} {...actions} />
        )}
      </ScreenFrame>
    </RecordingsContext>
  );
}
