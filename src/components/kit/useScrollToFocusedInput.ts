import { useEffect, type RefObject } from "react";
import { Keyboard, Platform, TextInput, type ScrollView } from "react-native";

function centerFocusedInput(scrollView: ScrollView): void {
  const input = TextInput.State.currentlyFocusedInput();
  const viewport = scrollView.getNativeScrollRef();
  if (!input || !viewport) return;
  // `measureLayout` does not call back for an input outside `viewport`.
  input.measureLayout(viewport, (_left, inputTop, _width, inputHeight) =>
    viewport.measure((_x, _y, _viewportWidth, viewportHeight) =>
      scrollView.scrollTo({ y: inputTop + (inputHeight - viewportHeight) / 2 }),
    ),
  );
}

/** The keyboard shrinks the scroll view. Android and browsers keep the focused input in view; iOS does not. */
export function useScrollToFocusedInput(scrollRef: RefObject<ScrollView | null>): void {
  useEffect(() => {
    if (Platform.OS !== "ios") return undefined;
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      if (scrollRef.current) centerFocusedInput(scrollRef.current);
    });
    return () => subscription.remove();
  }, [scrollRef]);
}
