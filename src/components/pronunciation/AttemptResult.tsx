import { listSyllableAudio } from "@tonada/core/chinese/syllableAudio";
import {
  PRONUNCIATION_PASS_SCORE,
  type PronunciationAttempt,
} from "@tonada/core/contract/pronunciation";
import { getSpeechVerdict } from "@tonada/core/rules/speechVerdict";
import { use, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChineseText } from "@/src/components/chinese/ChineseText";
import { SpokenToneNote } from "@/src/components/chinese/SpokenToneNote";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { Row } from "@/src/components/kit/Layout";
import { Card, Panel } from "@/src/components/kit/Surface";
import { MascotMessage } from "@/src/components/mascots/MascotMessage";
import { RecordingsContext, useNativeSpeech } from "@/src/media/useNativeSpeech";
import { useSegmentPlayback } from "@/src/media/useSegmentPlayback";
import type { PronunciationTarget } from "@/src/recording/scoreRecording";
import { PitchChart } from "./PitchChart";
import { SyllableScoreRow } from "./SyllableScoreRow";

interface AttemptResultProps {
  target: PronunciationTarget;
  attempt: PronunciationAttempt;
  /** The learner's recording on this device. */
  uri: string;
}

function VerdictCard({ attempt }: Pick<AttemptResultProps, "attempt">): ReactNode {
  const { t } = useTranslation();
  const verdict = getSpeechVerdict(attempt);
  return (
    <Card>
      <MascotMessage
        name="mango"
        pose={verdict === "passed" ? "celebrating" : "encouraging"}
        color={verdict === "passed" ? "success" : "heading"}
        title={t(`pronunciation.verdicts.${verdict}`)}
        message={t("pronunciation.passMark", { passScore: PRONUNCIATION_PASS_SCORE })}
        score={attempt.overall}
      />
      <Panel>
        <AppText variant="label">{t("pronunciation.coach")}</AppText>
        <AppText testID="coach-text">{attempt.coachText}</AppText>
      </Panel>
    </Card>
  );
}

function ComparisonCard({ target, attempt, uri }: AttemptResultProps): ReactNode {
  const { t } = useTranslation();
  const nativeSpeech = useNativeSpeech(target.tokens, target.sentenceId);
  const userSpeech = useSegmentPlayback();
  return (
    <Card>
      <AppText variant="label">{t("pronunciation.pitch")}</AppText>
      <Row justify="space-between" wraps>
        <ChineseText tokens={target.tokens} display="hanzi" />
        <SpokenToneNote tokens={target.tokens} />
      </Row>
      <PitchChart attempt={attempt} />
      <Row wraps>
        <Button
          variant="secondary"
          icon={userSpeech.isPlaying ? "person" : "person-outline"}
          label={t("pronunciation.user")}
          accessibilityLabel={t("pronunciation.playUser")}
          onPress={() => userSpeech.play({ uri })}
          grows
        />
        {nativeSpeech.plan && (
          <Button
            variant="secondary"
            icon={nativeSpeech.isPlaying ? "volume-high" : "volume-high-outline"}
            label={t("pronunciation.nativeCurve.recording")}
            accessibilityLabel={t("pronunciation.playNative")}
            onPress={nativeSpeech.play}
            grows
          />
        )}
      </Row>
    </Card>
  );
}

export function AttemptResult({ target, attempt, uri }: AttemptResultProps): ReactNode {
  const { t } = useTranslation();
  const nativeAudio = listSyllableAudio(target.tokens, use(RecordingsContext), target.sentenceId);
  return (
    <>
      <VerdictCard attempt={attempt} />
      <ComparisonCard target={target} attempt={attempt} uri={uri} />
      <Card>
        <AppText variant="label">{t("pronunciation.bySyllable")}</AppText>
        {attempt.syllableScores.map((score, index) => (
          <SyllableScoreRow
            key={index}
            score={score}
            recordingUri={uri}
            nativeAudio={nativeAudio[index]}
          />
        ))}
      </Card>
    </>
  );
}
