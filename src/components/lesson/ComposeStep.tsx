import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { ChineseText } from "@/src/components/chinese/ChineseText";
import { ProseText } from "@/src/components/chinese/ProseText";
import { OptionTile } from "@/src/components/games/OptionTile";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { Row } from "@/src/components/kit/Layout";
import { ScreenBody } from "@/src/components/kit/Screen";
import { Card } from "@/src/components/kit/Surface";
import { TextField } from "@/src/components/kit/TextField";
import { useDiscardPrompt } from "@/src/components/navigation/leavePrompts";
import { usePreferences } from "@/src/settings/preferences";
import { SentenceCard } from "./SentenceCard";
import type { StepProps } from "./StepBody";

export function ComposeStep({ step, onDone }: StepProps<"compose">): ReactNode {
  const { t } = useTranslation();
  const script = usePreferences((preferences) => preferences.script);
  const [answer, setAnswer] = useState("");
  const [showsModel, setShowsModel] = useState(false);
  useDiscardPrompt(answer !== "" && !showsModel);
  // The course often lists the words in the order of the model answer.
  const givenWords = [...step.givenWords].sort((a, b) =>
    a.pinyinNumbered.localeCompare(b.pinyinNumbered),
  );

  const showModel = (): void => {
    Keyboard.dismiss();
    setShowsModel(true);
  };

  return (
    <ScreenBody
      footer={
        <Button
          label={t(showsModel ? "common.continue" : "lesson.compose.showModel")}
          onPress={showsModel ? onDone : showModel}
        />
      }
    >
      <Card gap="tile">
        <AppText variant="label">{t("lesson.compose.label")}</AppText>
        <ProseText
          variant="cardTitle"
          role="heading"
          text={step.instruction}
          showsReadings={false}
        />
        <TextField
          label={t("lesson.compose.answer")}
          placeholder={t("lesson.compose.placeholder")}
          value={answer}
          onChangeText={setAnswer}
          autoCorrect={false}
          multiline
        />
        {!showsModel && (
          <>
            <AppText variant="label">{t("lesson.compose.givenWords")}</AppText>
            <Row gap="small" wraps>
              {givenWords.map((word, index) => (
                <OptionTile key={index} onPress={() => setAnswer(answer + word[script])}>
                  <ChineseText tokens={[word]} size="small" canLookUp={false} />
                </OptionTile>
              ))}
            </Row>
            <AppText variant="small">{t("lesson.compose.hint")}</AppText>
          </>
        )}
      </Card>
      {showsModel && (
        <SentenceCard label={t("lesson.compose.model")} sentenceIds={step.sentenceIds} />
      )}
    </ScreenBody>
  );
}
