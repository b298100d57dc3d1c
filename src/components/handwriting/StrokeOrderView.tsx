import { useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getCharacterQuery } from "@/src/api/characters";
import { getErrorStatus } from "@/src/api/errors";
import { AppText } from "@/src/components/kit/AppText";
import { Icon } from "@/src/components/kit/Icon";
import { Column, Row } from "@/src/components/kit/Layout";
import { SinkingPressable } from "@/src/components/kit/SinkingPressable";
import { AnimatedStrokes } from "./AnimatedStrokes";
import { CharacterGrid } from "./CharacterGrid";
import { StrokeShapes } from "./StrokeShapes";

/** A character's animated stroke order. A tap replays it, or retries a failed load. */
export function StrokeOrderView({ hanzi, size }: { hanzi: string; size: number }): ReactNode {
  const { t } = useTranslation();
  const { data: character, error, refetch } = useQuery(getCharacterQuery(hanzi));
  const [replayCount, setReplayCount] = useState(0);

  const getCaption = (): string => {
    if (character) return t("handwriting.strokeCount", { count: character.strokes.length });
    if (!error) return t("common.loading");
    return t(getErrorStatus(error) === 404 ? "handwriting.noStrokes" : "common.loadFailedTitle");
  };

  return (
    <SinkingPressable
      surface="plain"
      aria-label={t("handwriting.replayOrderOf", { hanzi })}
      accessibilityHint={getCaption()}
      onPress={() => (character ? setReplayCount(replayCount + 1) : void refetch())}
      style={{ width: size }}
    >
      <Column gap="small" align="center">
        <CharacterGrid size={size} accessibilityLabel={hanzi}>
          {character && (
            <>
              <StrokeShapes strokes={character.strokes} color="border" />
              <AnimatedStrokes
                key={`${hanzi}/${replayCount}`}
                strokes={character.strokes}
                color="heading"
              />
            </>
          )}
        </CharacterGrid>
        <Row gap="tight">
          <Icon name="refresh-outline" size={16} color="paragraph" />
          <AppText variant="small">{getCaption()}</AppText>
        </Row>
      </Column>
    </SinkingPressable>
  );
}
