import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { GAPS } from "@/constants/layout";
import { BAR_MAX_FONT_SCALE } from "@/constants/typography";
import { ScriptSwitches } from "@/src/components/chinese/ScriptSwitches";
import { goBack } from "@/src/components/navigation/goBack";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Column, Row } from "./Layout";

interface TopBarProps {
  title?: string;
  /** Shown under the title or instead of it, such as a progress bar. */
  children?: ReactNode;
  /** A small button before the switches. */
  action?: ReactNode;
  exit?: "back" | "close";
  onExit?: () => void;
}

export function TopBar({
  title,
  children,
  action,
  exit = "back",
  onExit = goBack,
}: TopBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row style={styles.bar}>
      <IconButton
        icon={exit === "back" ? "arrow-back" : "close"}
        accessibilityLabel={t(`common.${exit}`)}
        onPress={onExit}
      />
      <Column gap="tight" grows>
        {title !== undefined && (
          <AppText
            variant="cardTitle"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            isCentered
          >
            {title}
          </AppText>
        )}
        {children}
      </Column>
      {action}
      <ScriptSwitches />
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { paddingVertical: GAPS.small } });
