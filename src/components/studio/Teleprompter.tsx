import { formatRichText } from "@tonada/core/chinese/tokens";
import type { Subject } from "@tonada/core/contract/editor/studio";
import type { RichText } from "@tonada/core/contract/text";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { ChineseText } from "@/src/components/chinese/ChineseText";
import { ProseText } from "@/src/components/chinese/ProseText";
import { AppText } from "@/src/components/kit/AppText";
import { Column } from "@/src/components/kit/Layout";
import { Card, Panel } from "@/src/components/kit/Surface";
import type { BoothPart } from "./studioNavigation";

const SCRIPT_HEIGHT = 384;
/** A calm reading pace in Spanish. */
const CHARACTERS_PER_SEC = 13;

/** Scrolls a long text so that the line being read stays in the middle. */
function Script({ text, elapsedSec }: { text: RichText; elapsedSec: number }): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const [contentHeight, setContentHeight] = useState(0);
  const readFraction =
    (elapsedSec * CHARACTERS_PER_SEC) / formatRichText(text, "simplified").length;
  const offset = Math.max(0, readFraction * contentHeight - SCRIPT_HEIGHT / 2);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: offset, animated: false });
  }, [offset]);
  return (
    <Panel>
      <ScrollView
        ref={scrollRef}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        style={styles.viewport}
      >
        <ProseText text={text} color="heading" canLookUp={false} style={styles.script} />
      </ScrollView>
    </Panel>
  );
}

interface TeleprompterProps {
  subject: Subject;
  part: BoothPart;
  elapsedSec: number;
}

export function Teleprompter({ subject, part, elapsedSec }: TeleprompterProps): ReactNode {
  const { t } = useTranslation();
  const hasScript = part === "spanish" && subject.explanation.length > 0;
  return (
    <Card>
      <AppText variant="label" isCentered>
        {t(`studio.booth.instructions.${part}`)}
      </AppText>
      <Column gap="tight" justify="center" style={!hasScript && styles.loneText}>
        <ChineseText tokens={subject.tokens} size="huge" canLookUp={false} isCentered />
        <AppText variant="cardTitle" isCentered>
          {subject.spanish}
        </AppText>
      </Column>
      {hasScript && <Script text={subject.explanation} elapsedSec={elapsedSec} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  viewport: { maxHeight: SCRIPT_HEIGHT },
  script: { fontSize: 32, lineHeight: 48 },
  loneText: { minHeight: 260 },
});
