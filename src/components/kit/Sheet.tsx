import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  SlideInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CONTENT_WIDTHS, GAPS, MIN_TARGET_SIZE, PAGE_INSETS, RADII } from "@/constants/layout";
import { goBack } from "@/src/components/navigation/goBack";
import { createThemedStyles } from "@/src/theme/useTheme";
import { TopBar } from "./TopBar";

const DISMISS_DRAG_DISTANCE = 100;

interface SheetProps {
  title: string;
  /** A small button in the top bar. */
  action?: ReactNode;
  /** Usually a `ScreenBody`. */
  children: ReactNode;
}

/** The content of a route that is presented as a `transparentModal`. */
export function Sheet({ title, action, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(GAPS.tile)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DRAG_DISTANCE) goBack();
      else dragOffset.set(withTiming(0));
    });

  return (
    <View style={[styles.scrim, { paddingTop: top + MIN_TARGET_SIZE }]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={goBack}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View entering={SlideInDown.duration(220)} style={styles.frame}>
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={goBack}
          style={[styles.sheet, dragStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View style={styles.header}>
              <View style={styles.handle} />
              <TopBar title={title} action={action} exit="close" />
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    backgroundColor: colors.scrim,
  },
  frame: { flex: 1, width: "100%", maxWidth: CONTENT_WIDTHS.form, maxHeight: 760 },
  sheet: {
    flex: 1,
    backgroundColor: colors.page,
    borderColor: colors.border,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  header: { paddingHorizontal: PAGE_INSETS.side, paddingTop: GAPS.small },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 5,
    borderRadius: 3,
    backgroundColor: colors.border,
  },
}));
