import { useQuery } from "@tanstack/react-query";
import { formatNumberedPinyin, type Syllable } from "@tonada/core/chinese/syllable";
import { createPinyinToken } from "@tonada/core/chinese/tokens";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getSyllableQuery } from "@/src/api/syllables";
import { ScreenFrame } from "@/src/components/kit/Screen";
import { TopBar } from "@/src/components/kit/TopBar";
import { goBack } from "@/src/components/navigation/goBack";
import { useSyllableParams } from "@/src/components/phonetics/useSyllableParams";
import { PronunciationPractice } from "@/src/components/pronunciation/PronunciationPractice";
import { RecordingsContext } from "@/src/media/useNativeSpeech";
import { NotFoundScreen } from "./NotFoundScreen";

function TonePractice({ syllable }: { syllable: Syllable }): ReactNode {
  const { t } = useTranslation();
  const { data: entry } = useQuery(getSyllableQuery(syllable.base));
  const target = {
    tokens: [createPinyinToken(formatNumberedPinyin([syllable]))],
    spanish: t(`phonetics.tones.tone${syllable.tone}`),
    wordId: null,
    sentenceId: null,
  };
  return (
    <ScreenFrame header={<TopBar title={t(`common.tones.tone${syllable.tone}`)} />}>
      <RecordingsContext value={entry?.recordings ?? {}}>
        <PronunciationPractice target={target} onDone={goBack} />
      </RecordingsContext>
    </ScreenFrame>
  );
}

export function TonePracticeScreen(): ReactNode {
  const syllable = useSyllableParams();
  return syllable ? <TonePractice syllable={syllable} /> : <NotFoundScreen />;
}
