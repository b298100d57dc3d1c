import { useRef, useState, type ReactNode } from "react";
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  View,
  type ScrollViewProps,
  type ViewProps,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CONTENT_WIDTHS, GAPS, PAGE_INSETS, type ContentWidth } from "@/constants/layout";
import { createThemedStyles } from "@/src/theme/useTheme";
import { useIsKeyboardVisible } from "./useIsKeyboardVisible";
import { SCROLL_STEP_SIZE, ScrollStepContext } from "./useIsOffscreen";
import { useScrollToFocusedInput } from "./useScrollToFocusedInput";

interface ScreenBodyProps {
  children: ReactNode;
  /** Stays at the bottom, above the keyboard and the home bar. */
  footer?: ReactNode;
  width?: ContentWidth;
  isCentered?: boolean;
  /** Scrolls to the end when a growing footer would cover it. */
  keepsEndVisible?: boolean;
  /** For a body without controls, which a keyboard could not scroll otherwise. */
  isFocusable?: boolean;
  /** For children that call `useIsOffscreen`. */
  tracksScroll?: boolean;
}

interface ScreenFrameProps {
  children: ReactNode;
  /** Stays at the top; usually a `TopBar`. */
  header?: ReactNode;
  width?: ContentWidth;
}

interface ScreenColumnProps extends Pick<ViewProps, "children" | "style"> {
  width?: ContentWidth;
}

/** The page's centred column with its side insets. A virtualised list puts each row in one. */
export function ScreenColumn({ children, width = "column", style }: ScreenColumnProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.column, { maxWidth: CONTENT_WIDTHS[width] }, style]}>{children}</View>
  );
}

export function ScreenFooter(columnProps: Omit<ScreenColumnProps, "style">): ReactNode {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, GAPS.card);
  return <ScreenColumn {...columnProps} style={[styles.footer, { paddingBottom }]} />;
}

/** The page's background, safe area and fixed header, for a screen that scrolls by its own means. */
export function ScreenFrame({ children, header, width = "column" }: ScreenFrameProps): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // After Android's keyboard closes, the padding would keep the height of the system bars.
      enabled={Platform.OS !== "android" || isKeyboardVisible}
      style={[styles.frame, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      {header && <ScreenColumn width={width}>{header}</ScreenColumn>}
      {children}
    </KeyboardAvoidingView>
  );
}

/** A scrolling column with an optional footer. A lesson step is one, inside the lesson's frame. */
export function ScreenBody({
  children,
  footer,
  width = "column",
  isCentered,
  keepsEndVisible,
  isFocusable,
  tracksScroll,
}: ScreenBodyProps): ReactNode {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToFocusedInput(scrollRef);
  const [scrollStep, setScrollStep] = useState(0);
  const updateScrollStep: ScrollViewProps["onScroll"] = ({ nativeEvent }) =>
    setScrollStep(Math.round(nativeEvent.contentOffset.y / SCROLL_STEP_SIZE));
  const { bottom } = useSafeAreaInsets();
  const column = [styles.column, { maxWidth: CONTENT_WIDTHS[width] }];
  const paddingBottom = footer ? GAPS.tile : PAGE_INSETS.bottom + bottom;
  return (
    <>
      <ScrollView
        ref={scrollRef}
        tabIndex={isFocusable ? 0 : undefined}
        onLayout={() => keepsEndVisible && scrollRef.current?.scrollToEnd()}
        onScroll={tracksScroll ? updateScrollStep : undefined}
        scrollEventThrottle={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          column,
          styles.content,
          isCentered && styles.centered,
          { paddingBottom },
        ]}
      >
        <ScrollStepContext value={scrollStep}>{children}</ScrollStepContext>
      </ScrollView>
      {footer && <ScreenFooter width={width}>{footer}</ScreenFooter>}
    </>
  );
}

export function Screen({ header, ...bodyProps }: ScreenFrameProps & ScreenBodyProps): ReactNode {
  return (
    <ScreenFrame header={header} width={bodyProps.width}>
      <ScreenBody {...bodyProps} />
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.page },
  column: { width: "100%", alignSelf: "center", paddingHorizontal: PAGE_INSETS.side },
  content: { flexGrow: 1, gap: GAPS.page, paddingTop: GAPS.small },
  centered: { justifyContent: "center" },
  footer: { gap: GAPS.tile, paddingTop: GAPS.small },
}));
