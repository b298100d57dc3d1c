import type { Point } from "@tonada/core/contract/character";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PAGE_INSETS } from "@/constants/layout";
import { CharacterGrid } from "./CharacterGrid";
import { InkLayer } from "./InkLayer";

/** The top bar, prompt, feedback and footer that share the screen with the pad. */
const RESERVED_HEIGHT = 336;
const MIN_SIZE = 220;
const MAX_SIZE = 460;

function usePadSize(): number {
  const { width, height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const availableHeight = Math.max(
    height - top - bottom - RESERVED_HEIGHT * Math.max(fontScale, 1),
    MIN_SIZE,
  );
  return Math.min(width - 2 * PAGE_INSETS.side, availableHeight, MAX_SIZE);
}

interface WritingPadProps {
  /** A disabled pad scrolls with the page. */
  isEnabled: boolean;
  onStrokeStart: () => void;
  onStrokeEnd: (drawn: Point[]) => void;
  /** SVG elements in stroke coordinates. */
  children: ReactNode;
}

export function WritingPad({ isEnabled, children, ...inkProps }: WritingPadProps): ReactNode {
  const { t } = useTranslation();
  const size = usePadSize();
  return (
    <View style={styles.pad}>
      <CharacterGrid size={size} accessibilityLabel={t("handwriting.grid")}>
        {children}
      </CharacterGrid>
      {isEnabled && <InkLayer size={size} {...inkProps} />}
    </View>
  );
}

const styles = StyleSheet.create({ pad: { alignSelf: "center" } });
