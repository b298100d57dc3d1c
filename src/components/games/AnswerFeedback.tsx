import type { RichText } from "@tonada/core/contract/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { GAPS, RADII } from "@/constants/layout";
import { ProseText } from "@/src/components/chinese/ProseText";
import { AppText } from "@/src/components/kit/AppText";
import { Column, Row } from "@/src/components/kit/Layout";
import { useAnnouncement } from "@/src/components/kit/useAnnouncement";
import { Mascot } from "@/src/components/mascots/Mascot";
import { createThemedStyles } from "@/src/theme/useTheme";

interface AnswerFeedbackProps {
  isCorrect: boolean;
  xp: number;
  explanation: RichText;
}

export function AnswerFeedback({ isCorrect, xp, explanation }: AnswerFeedbackProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const praise = xp > 0 ? t("games.correctWithXp", { xp }) : t("games.correct");
  const verdict = isCorrect ? praise : t("games.wrong");
  useAnnouncement(verdict);
  return (
    <Row role="alert" style={[styles.feedback, isCorrect ? styles.right : styles.wrong]}>
      <Mascot
        name={isCorrect ? "mango" : "lichi"}
        pose={isCorrect ? "celebrating" : "encouraging"}
        size={52}
      />
      <Column gap="tight" grows>
        <AppText variant="cardTitle" color={isCorrect ? "success" : "danger"}>
          {verdict}
        </AppText>
        {!isCorrect && (
          <ScrollView style={styles.explanation}>
            <ProseText variant="small" color="heading" text={explanation} />
          </ScrollView>
        )}
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  feedback: { padding: GAPS.tile, borderRadius: RADII.panel, borderWidth: 1 },
  right: { backgroundColor: colors.successTint, borderColor: colors.success },
  wrong: { backgroundColor: colors.dangerTint, borderColor: colors.danger },
  explanation: { maxHeight: 130 },
}));
