import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getCharacterQuery } from "@/src/api/characters";
import { AppText } from "@/src/components/kit/AppText";
import { Column } from "@/src/components/kit/Layout";
import { CharacterGrid } from "./CharacterGrid";
import { StrokeShapes } from "./StrokeShapes";

interface CharacterStrokesProps {
  hanzi: string;
  strokeIndexes: readonly number[];
  /** Draws the other strokes faded. */
  hasOutline: boolean;
  size: number;
}

/** Some strokes of a character. Its label omits their indexes, which may be a game's answer. */
export function CharacterStrokes({
  hanzi,
  strokeIndexes,
  hasOutline,
  size,
}: CharacterStrokesProps): ReactNode {
  const { t } = useTranslation();
  const { data: character, isLoadingError } = useQuery(getCharacterQuery(hanzi));
  const strokes = character?.strokes ?? [];

  if (isLoadingError) {
    return (
      <Column justify="center" style={{ width: size, minHeight: size }}>
        <AppText variant="caption" isCentered>
          {t("common.loadFailedTitle")}
        </AppText>
      </Column>
    );
  }
  return (
    <CharacterGrid size={size} accessibilityLabel={t("handwriting.strokesPicture")}>
      {hasOutline && <StrokeShapes strokes={strokes} color="border" />}
      <StrokeShapes
        strokes={strokes.filter((_stroke, index) => strokeIndexes.includes(index))}
        color="heading"
      />
    </CharacterGrid>
  );
}
