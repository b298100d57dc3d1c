import { useQuery } from "@tanstack/react-query";
import type { ItemContent } from "@tonada/core/contract/game";
import { listIndexes } from "@tonada/core/course/collections";
import { listHanzi } from "@tonada/core/course/editing/typedText";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getCharacterQuery } from "@/src/api/characters";
import { OptionTile } from "@/src/components/games/OptionTile";
import { CharacterStrokes } from "@/src/components/handwriting/CharacterStrokes";
import { Row } from "@/src/components/kit/Layout";
import { SwitchRow } from "@/src/components/kit/SwitchRow";
import { bindField, type ValueProps } from "../kit/FieldProps";
import { ParsedField } from "../text/ParsedField";

export function StrokeContentFields(
  props: ValueProps<Extract<ItemContent, { kind: "strokes" }>>,
): ReactNode {
  const { t } = useTranslation();
  const { hanzi, strokeIndexes, hasOutline } = props.value;
  const { data: character } = useQuery(getCharacterQuery(hanzi));
  const allIndexes = listIndexes(character?.strokes.length ?? 0);

  const toggleStroke = (strokeIndex: number): void => {
    const otherIndexes = strokeIndexes.filter((index) => index !== strokeIndex);
    const isSelected = strokeIndexes.includes(strokeIndex);
    bindField(props, "strokeIndexes").onChange(
      isSelected ? otherIndexes : [...otherIndexes, strokeIndex],
    );
  };

  return (
    <>
      <ParsedField
        label={t("console.characters.character")}
        formatValue={String}
        parseText={(text) => listHanzi(text)[0] ?? hanzi}
        {...bindField(props, "hanzi")}
      />
      <Row gap="small" wraps>
        {allIndexes.map((index) => (
          <OptionTile
            key={index}
            mark={strokeIndexes.includes(index) ? "selected" : "none"}
            accessibilityLabel={t("console.characters.stroke", { number: index + 1 })}
            onPress={() => toggleStroke(index)}
          >
            <CharacterStrokes hanzi={hanzi} strokeIndexes={[index]} hasOutline size={44} />
          </OptionTile>
        ))}
      </Row>
      <SwitchRow
        label={t("console.items.outline")}
        hint={t("console.items.outlineHint")}
        isOn={hasOutline}
        onChange={bindField(props, "hasOutline").onChange}
      />
    </>
  );
}
