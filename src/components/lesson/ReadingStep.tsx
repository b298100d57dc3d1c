import { FlashList } from "@shopify/flash-list";
import type { StepOfKind } from "@tonada/core/contract/step";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GAPS } from "@/constants/layout";
import { ProseText } from "@/src/components/chinese/ProseText";
import { IsOffscreenContext } from "@/src/components/chinese/ScriptProvider";
import { SentencePanel } from "@/src/components/chinese/SentencePanel";
import { CardSlice } from "@/src/components/course/CardSlice";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { ScreenColumn, ScreenFooter } from "@/src/components/kit/Screen";
import { Card } from "@/src/components/kit/Surface";
import { useIsOffscreen } from "@/src/components/kit/useIsOffscreen";
import { DisplayChips } from "@/src/components/preferences/DisplayChoices";
import { useLessonBundle } from "./LessonBundleContext";
import type { StepProps } from "./StepBody";

const DRAW_DISTANCE = 150;

interface ReadingLineProps {
  line: StepOfKind<"reading">["lines"][number];
  showsTranslation: boolean;
  canLookUp: boolean;
}

function ReadingLine({ line, showsTranslation, canLookUp }: ReadingLineProps): ReactNode {
  const sentence = useLessonBundle().sentences.find(({ id }) => id === line.sentenceId);
  if (!sentence) return null;
  const heading = line.speaker.length > 0 && (
    <ProseText variant="small" text={[line.speaker, ":"]} canLookUp={canLookUp} />
  );
  return (
    <SentencePanel
      sentence={sentence}
      heading={heading}
      showsTranslation={showsTranslation}
      canLookUp={canLookUp}
    />
  );
}

function ReadingRow({ line, showsTranslation }: Omit<ReadingLineProps, "canLookUp">): ReactNode {
  return (
    <ScreenColumn>
      <CardSlice part="middle">
        <ReadingLine line={line} showsTranslation={showsTranslation} canLookUp />
      </CardSlice>
    </ScreenColumn>
  );
}

function ReferenceLine({ line }: Pick<ReadingLineProps, "line">): ReactNode {
  const viewRef = useRef<View>(null);
  const isOffscreen = useIsOffscreen(viewRef);
  return (
    <View ref={viewRef} collapsable={false}>
      <IsOffscreenContext value={isOffscreen}>
        <ReadingLine line={line} showsTranslation={false} canLookUp={false} />
      </IsOffscreenContext>
    </View>
  );
}

/** The text again, untranslated, under one of its questions. */
export function ReadingReference({ step }: { step: StepOfKind<"reading"> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card gap="tile">
      <AppText variant="label">{t("lesson.reading.text")}</AppText>
      {step.lines.map((line, index) => (
        <ReferenceLine key={index} line={line} />
      ))}
    </Card>
  );
}

export function ReadingStep({ step, onDone }: StepProps<"reading">): ReactNode {
  const { t } = useTranslation();
  const [showsTranslation, setShowsTranslation] = useState(false);
  const [visibleLines, setVisibleLines] = useState(step.lines);
  const header = (
    <ScreenColumn style={styles.header}>
      <CardSlice part="top">
        <AppText variant="label">{t("common.skills.reading")}</AppText>
        <ProseText variant="statistic" role="heading" text={step.title} showsReadings={false} />
        <Button
          variant="secondary"
          icon="language-outline"
          label={t(
            showsTranslation ? "lesson.reading.hideTranslation" : "lesson.reading.showTranslation",
          )}
          onPress={() => setShowsTranslation(!showsTranslation)}
        />
        <DisplayChips names={["showsReading", "fadesReading"]} />
      </CardSlice>
    </ScreenColumn>
  );

  // Virtualised, because a switch of script renders every mounted word again.
  return (
    <>
      <FlashList
        data={step.lines}
        drawDistance={DRAW_DISTANCE}
        maxItemsInRecyclePool={0}
        onViewableItemsChanged={({ viewableItems }) =>
          setVisibleLines(viewableItems.map(({ item }) => item))
        }
        renderItem={({ item: line, index }) => (
          <IsOffscreenContext value={!visibleLines.includes(line)}>
            {/* The key keeps a recycled row from inheriting another line's playback. */}
            <ReadingRow key={index} line={line} showsTranslation={showsTranslation} />
          </IsOffscreenContext>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListFooterComponent={
          <ScreenColumn>
            <CardSlice part="bottom" />
          </ScreenColumn>
        }
      />
      <ScreenFooter>
        <Button label={t("common.continue")} onPress={onDone} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: GAPS.small } });
