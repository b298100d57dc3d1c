import { StyleSheet, type ViewStyle } from "react-native";
import { useHasLargeText } from "@/src/theme/useTheme";

/**
 * An equal share of a row's width. With large text the share starts from the content's width, so
 * that a row that `wraps` moves the item to a new line instead of breaking its words.
 */
export function useGrowStyle(): ViewStyle {
  return useHasLargeText() ? styles.fromContent : styles.equal;
}

const styles = StyleSheet.create({
  equal: { flex: 1 },
  fromContent: { flexGrow: 1, maxWidth: "100%" },
});
