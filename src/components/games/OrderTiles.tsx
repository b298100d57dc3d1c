import { isPunctuation } from "@tonada/core/chinese/tokens";
import type { OrderItem } from "@tonada/core/contract/game";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GAPS, RADII } from "@/constants/layout";
import { ChineseText } from "@/src/components/chinese/ChineseText";
import { AppText } from "@/src/components/kit/AppText";
import { Column, Row } from "@/src/components/kit/Layout";
import { createThemedStyles } from "@/src/theme/useTheme";
import type { AnswerInputProps } from "./ChoiceOptions";
import { ItemContentView } from "./ItemContentView";
import { OptionTile } from "./OptionTile";

type OrderTilesProps = AnswerInputProps & Pick<OrderItem, "prefix" | "suffix" | "tiles">;

export function OrderTiles({
  prefix,
  suffix,
  tiles,
  answer,
  onChange,
  solution,
}: OrderTilesProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRevealed = solution !== undefined;
  const isRight = solution?.join() === answer.join();
  const showsSuffix = !suffix.every(isPunctuation);

  const toggleTile = (index: number): void =>
    onChange(
      answer.includes(index) ? answer.filter((placed) => placed !== index) : [...answer, index],
    );

  const renderTile = (index: number, isInteractive: boolean): ReactNode => {
    const tile = tiles[index];
    if (!tile) return null;
    return (
      <OptionTile
        key={index}
        testID={isInteractive ? `tile-${index}` : undefined}
        accessibilityLabel={
          tile.kind === "strokes" ? t("games.option", { number: index + 1 }) : undefined
        }
        onPress={isInteractive ? () => toggleTile(index) : undefined}
      >
        <ItemContentView content={tile} slot="tile" isRevealed={isRevealed} />
      </OptionTile>
    );
  };

  // A placed tile leaves an invisible copy, so that the others stay under the finger.
  const availableTiles = tiles.map((_tile, index) =>
    answer.includes(index) ? (
      <View key={index} aria-hidden style={styles.slot}>
        <View style={styles.invisible}>{renderTile(index, false)}</View>
      </View>
    ) : (
      renderTile(index, true)
    ),
  );

  return (
    <Column>
      <Row
        gap="tight"
        wraps
        role="group"
        aria-label={t("games.placedTiles")}
        style={[styles.line, isRevealed && (isRight ? styles.right : styles.wrong)]}
      >
        {prefix.length > 0 && (
          <ChineseText tokens={prefix} display="preferred" size="small" canLookUp={isRevealed} />
        )}
        {answer.length === 0 && <AppText variant="small">{t("games.orderHint")}</AppText>}
        {answer.map((index) => renderTile(index, !isRevealed))}
        {showsSuffix && (
          <ChineseText tokens={suffix} display="preferred" size="small" canLookUp={isRevealed} />
        )}
      </Row>
      {!isRevealed && (
        <Row gap="small" justify="center" wraps role="group" aria-label={t("games.availableTiles")}>
          {availableTiles}
        </Row>
      )}
      {isRevealed && !isRight && (
        <Column gap="small">
          <AppText variant="label">{t("games.rightOrder")}</AppText>
          <Row gap="tight" wraps>
            {solution.map((index) => renderTile(index, false))}
          </Row>
        </Column>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: {
    minHeight: 86,
    alignContent: "center",
    padding: GAPS.tile,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.label,
    borderRadius: RADII.panel,
  },
  right: { borderStyle: "solid", borderColor: colors.success, backgroundColor: colors.successTint },
  wrong: { borderStyle: "solid", borderColor: colors.danger, backgroundColor: colors.dangerTint },
  slot: { maxWidth: "100%", borderRadius: RADII.tile, backgroundColor: colors.border },
  invisible: { opacity: 0 },
}));
