import { createWordToken } from "@tonada/core/chinese/tokens";
import type { DocumentProblem } from "@tonada/core/contract/editor/document";
import type { DraftStep } from "@tonada/core/contract/editor/lessonDraft";
import type { RichText } from "@tonada/core/contract/text";
import { splitCharacters } from "@tonada/core/course/text/lexicon";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { GAPS, RADII } from "@/constants/layout";
import { ProseText } from "@/src/components/chinese/ProseText";
import { AppText } from "@/src/components/kit/AppText";
import { Icon } from "@/src/components/kit/Icon";
import { Column } from "@/src/components/kit/Layout";
import { SinkingPressable } from "@/src/components/kit/SinkingPressable";
import { i18n } from "@/src/i18n/i18n";
import { createThemedStyles } from "@/src/theme/useTheme";
import { useLexicon } from "../text/LexiconProvider";

export function getStepName(step: DraftStep, index: number): string {
  return `${index + 1}. ${i18n.t(`console.steps.kinds.${step.kind === "game" ? step.type : step.kind}`)}`;
}

function StepSummary({ step }: { step: DraftStep }): ReactNode {
  const { t } = useTranslation();
  const { wordsById } = useLexicon();
  const getText = (): RichText => {
    switch (step.kind) {
      case "word": {
        const word = wordsById.get(step.wordId);
        return word ? [[createWordToken(word)]] : [];
      }
      case "pronunciation":
        return [step.tokens];
      case "handwriting":
        return [splitCharacters(step.word).slice(step.characterIndex, step.characterIndex + 1)];
      case "compose":
        return step.instruction;
      case "game":
        return [t("console.items.count", { count: step.items.length })];
      default:
        return step.title;
    }
  };
  return (
    <ProseText
      variant="small"
      text={getText()}
      showsReadings={false}
      canLookUp={false}
      numberOfLines={1}
    />
  );
}

interface StepListProps {
  steps: readonly DraftStep[];
  problems: readonly DocumentProblem[];
  /** Null selects the lesson's own fields. */
  selectedId: string | null;
  onSelect: (stepId: string | null) => void;
}

export function StepList({ steps, problems, selectedId, onSelect }: StepListProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  const renderTab = (id: string | null, name: string, summary?: ReactNode): ReactNode => (
    <SinkingPressable
      key={id}
      surface="plain"
      role="tab"
      aria-selected={id === selectedId}
      onPress={() => onSelect(id)}
      style={[styles.tab, id === selectedId && styles.selected]}
    >
      <Column grows style={styles.texts}>
        <AppText variant="strong">{name}</AppText>
        {summary}
      </Column>
      {problems.some(({ stepId }) => stepId === id) && <Icon name="alert-circle" color="danger" />}
    </SinkingPressable>
  );

  return (
    <ScrollView role="tablist" style={styles.list}>
      {renderTab(null, t("console.lessons.details"))}
      {steps.map((step, index) =>
        renderTab(step.id, getStepName(step, index), <StepSummary step={step} />),
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The list scrolls by itself, so that the selected step's form stays in view beside it.
  list: { maxHeight: 480 },
  tab: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: GAPS.tile,
    paddingVertical: GAPS.tight,
    borderColor: colors.card,
    borderWidth: 1,
    borderRadius: RADII.small,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.tile },
  texts: { gap: 0 },
}));
