import { createContext, use, useEffect, useState, type RefObject } from "react";
import { useWindowDimensions, type View } from "react-native";

/** Visibility is measured again each time the page scrolls this many points. */
export const SCROLL_STEP_SIZE = 100;

/** The scroll offset of the enclosing `ScreenBody`, in units of `SCROLL_STEP_SIZE`. */
export const ScrollStepContext = createContext(0);

/** Whether a view inside a `ScreenBody` with `tracksScroll` is wholly above or below the window. */
export function useIsOffscreen(viewRef: RefObject<View | null>): boolean {
  const scrollStep = use(ScrollStepContext);
  const { height: windowHeight } = useWindowDimensions();
  const [isOffscreen, setIsOffscreen] = useState(false);
  useEffect(() => {
    viewRef.current?.measureInWindow((_left, top, _width, height) =>
      setIsOffscreen(top > windowHeight || top + height < 0),
    );
  }, [viewRef, scrollStep, windowHeight]);
  return isOffscreen;
}
