import type { Stroke } from "@tonada/core/contract/character";
import { moveItem, replaceItem } from "@tonada/core/course/editing/listEdits";
import { formatSvgPath } from "@tonada/core/handwriting/polyline";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Circle, Path } from "react-native-svg";
import { CharacterGrid } from "@/src/components/handwriting/CharacterGrid";
import { StrokeShapes } from "@/src/components/handwriting/StrokeShapes";
import { AppText } from "@/src/components/kit/AppText";
import { IconButton } from "@/src/components/kit/IconButton";
import { Row } from "@/src/components/kit/Layout";
import { Tile } from "@/src/components/kit/Surface";
import { useColors } from "@/src/theme/useTheme";
import type { ValueProps } from "../kit/FieldProps";

interface StrokeTileProps extends ValueProps<Stroke[]> {
  stroke: Stroke;
  index: number;
}

/** One stroke of a character with a dot at its start, and the buttons that move and reverse it. */
export function StrokeTile({
  value: strokes,
  onChange,
  stroke,
  index,
}: StrokeTileProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const name = t("console.characters.stroke", { number: index + 1 });
  const [startX, startY] = stroke.medianPoints[0] ?? [];
  const reversedStroke = { ...stroke, medianPoints: [...stroke.medianPoints].reverse() };
  return (
    <Tile gap="small" align="center">
      <AppText variant="strong">{name}</AppText>
      <CharacterGrid size={140} accessibilityLabel={name}>
        <StrokeShapes strokes={strokes} color="border" />
        <StrokeShapes strokes={[stroke]} color="heading" />
        <Path
          d={formatSvgPath(stroke.medianPoints)}
          fill="none"
          stroke={colors.card}
          strokeWidth={8}
        />
        <Circle
          cx={startX}
          cy={startY}
          r={46}
          fill={colors.success}
          stroke={colors.card}
          strokeWidth={12}
        />
      </CharacterGrid>
      <Row gap="tight">
        <IconButton
          icon="arrow-back"
          accessibilityLabel={t("console.list.moveEarlier", { name })}
          isDisabled={index === 0}
          onPress={() => onChange(moveItem(strokes, index, index - 1))}
        />
        <IconButton
          icon="swap-vertical"
          accessibilityLabel={t("console.characters.reverse", { name })}
          onPress={() => onChange(replaceItem(strokes, index, reversedStroke))}
        />
        <IconButton
          icon="arrow-forward"
          accessibilityLabel={t("console.list.moveLater", { name })}
          isDisabled={index === strokes.length - 1}
          onPress={() => onChange(moveItem(strokes, index, index + 1))}
        />
      </Row>
    </Tile>
  );
}
