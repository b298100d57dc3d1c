import type { ReactNode } from "react";
import type { ColorName } from "@/constants/colors";
import { AppText } from "@/src/components/kit/AppText";
import { Column, Row } from "@/src/components/kit/Layout";
import { useAnnouncement } from "@/src/components/kit/useAnnouncement";
import { useHasLargeText } from "@/src/theme/useTheme";
import { Mascot } from "./Mascot";
import type { MascotName, MascotPose } from "./pose";

export interface MascotMessageProps {
  name: MascotName;
  pose: MascotPose;
  title: string;
  message: string;
  color?: ColorName;
  /** Shown as the huge number. */
  score?: number;
  /** Whether a screen reader reads changes aloud. */
  isAnnounced?: boolean;
}

export function MascotMessage({
  name,
  pose,
  title,
  message,
  color,
  score,
  isAnnounced = true,
}: MascotMessageProps): ReactNode {
  useAnnouncement(isAnnounced ? [title, message, score].join("\n").trim() : null);
  // Large text does not fit between the mascot and the score.
  const isTextBelow = useHasLargeText() && score !== undefined;
  const text = (
    <Column gap="tight" grows={!isTextBelow}>
      <AppText variant="strong" color={color}>
        {title}
      </AppText>
      <AppText variant="small">{message}</AppText>
    </Column>
  );
  return (
    <Column gap="tight" role={isAnnounced ? "status" : undefined}>
      <Row>
        <Mascot name={name} pose={pose} size={68} />
        {!isTextBelow && text}
        {score !== undefined && (
          <AppText variant="number" color={color} testID="score">
            {score}
          </AppText>
        )}
      </Row>
      {isTextBelow && text}
    </Column>
  );
}
