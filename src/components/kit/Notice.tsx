import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { AccessibilityInfo, Platform, StyleSheet } from "react-native";
import { CONTENT_WIDTHS, GAPS, PAGE_INSETS, SHADOWS } from "@/constants/layout";
import { useIsWideLayout } from "@/src/theme/useTheme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Tile } from "./Surface";

/** Below the top bar of a wide page, whose links a notice would otherwise cover. */
const WIDE_TOP_OFFSET = 84;

type NoticeKind = "success" | "danger";

export function showNotice(message: string, kind: NoticeKind = "success"): void {
  Toast.show({ type: kind, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

function Notice({ message, kind }: { message: string | undefined; kind: NoticeKind }): ReactNode {
  const isDesktop = useIsWideLayout() && Platform.OS === "web";
  return (
    <Tile role="alert" style={[styles.notice, isDesktop && styles.desktopNotice]}>
      <Row>
        <Icon name={kind === "success" ? "checkmark-circle" : "alert-circle"} color={kind} />
        <AppText variant="strong">{message}</AppText>
      </Row>
    </Tile>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <Notice message={text1} kind="success" />,
  danger: ({ text1, isVisible }) => isVisible && <Notice message={text1} kind="danger" />,
};

export function NoticeHost(): ReactNode {
  const offset = useIsWideLayout() ? WIDE_TOP_OFFSET : GAPS.tile;
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + offset} />;
}

const styles = StyleSheet.create({
  notice: {
    maxWidth: CONTENT_WIDTHS.form,
    marginHorizontal: PAGE_INSETS.side,
    boxShadow: SHADOWS.primaryButton,
  },
  // It slides in across the top bar, where it would intercept a click on a link.
  desktopNotice: { pointerEvents: "none" },
});
