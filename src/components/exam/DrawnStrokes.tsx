import { formatSvgPath, type Polyline } from "@tonada/core/handwriting/polyline";
import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import { INK_PROPS } from "@/src/components/handwriting/InkLayer";
import { useColors } from "@/src/theme/useTheme";

/** The learner's ink without a verdict, for use inside a `CharacterGrid`. */
export function DrawnStrokes({ strokes }: { strokes: readonly Polyline[] }): ReactNode {
  const { heading } = useColors();
  return strokes.map((stroke, index) => (
    <Path
      key={index}
      {...INK_PROPS}
      stroke={heading}
      d={formatSvgPath(stroke)}
      testID="drawn-stroke"
    />
  ));
}
