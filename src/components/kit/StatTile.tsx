import type { ReactNode } from "react";
import type { ColorName } from "@/constants/colors";
import { AppText } from "./AppText";
import { Tile } from "./Surface";
import { useGrowStyle } from "./useGrowStyle";

interface StatTileProps {
  value: string | number;
  label: string;
  color?: ColorName;
}

/** Put two or three in a `Row` with `align="stretch"` and `wraps`. */
export function StatTile({ value, label, color }: StatTileProps): ReactNode {
  const growStyle = useGrowStyle();
  return (
    <Tile style={growStyle} accessible role="group" aria-label={`${label}: ${value}`}>
      <AppText variant="statistic" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText variant="small">{label}</AppText>
    </Tile>
  );
}
