import type { Stroke } from "@tonada/core/contract/character";
import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";
import type { ColorName } from "@/constants/colors";
import { useColors } from "@/src/theme/useTheme";

interface StrokeShapesProps {
  strokes: readonly Stroke[];
  color: ColorName;
  testID?: string;
}

/** Filled strokes, for use inside a `CharacterGrid`. */
export function StrokeShapes({ strokes, color, testID }: StrokeShapesProps): ReactNode {
  const fill = useColors()[color];
  return (
    <G>
      {strokes.map(({ path }, index) => (
        <Path key={index} d={path} fill={fill} testID={testID} />
      ))}
    </G>
  );
}
