import { moveItem, removeItem, replaceItem } from "@tonada/core/course/editing/listEdits";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { IconButton } from "@/src/components/kit/IconButton";
import { Column, Row } from "@/src/components/kit/Layout";
import { Tile } from "@/src/components/kit/Surface";
import type { FieldProps, ValueProps } from "./FieldProps";

interface ItemControlsProps<Item> extends ValueProps<Item[]> {
  index: number;
  /** What the buttons' labels call the item. */
  name: string;
  canRemove?: boolean;
}

/** The buttons that move or remove the item at `index` of a list. */
export function ItemControls<Item>({
  value,
  onChange,
  index,
  name,
  canRemove = true,
}: ItemControlsProps<Item>): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="tight">
      <IconButton
        icon="arrow-up"
        accessibilityLabel={t("console.list.moveEarlier", { name })}
        isDisabled={index === 0}
        onPress={() => onChange(moveItem(value, index, index - 1))}
      />
      <IconButton
        icon="arrow-down"
        accessibilityLabel={t("console.list.moveLater", { name })}
        isDisabled={index === value.length - 1}
        onPress={() => onChange(moveItem(value, index, index + 1))}
      />
      <IconButton
        icon="trash-outline"
        accessibilityLabel={t("console.list.remove", { name })}
        isDisabled={!canRemove}
        onPress={() => onChange(removeItem(value, index))}
      />
    </Row>
  );
}

interface ListFieldProps<Item> extends FieldProps<Item[]> {
  /** The singular noun that titles each item: "Frase". */
  itemName: string;
  createItem: () => Item;
  renderItem: (props: ValueProps<Item>, index: number) => ReactNode;
  maxCount?: number;
  canRemove?: (item: Item) => boolean;
}

export function ListField<Item>({
  label,
  value,
  onChange,
  itemName,
  createItem,
  renderItem,
  maxCount = 20,
  canRemove,
}: ListFieldProps<Item>): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="small">
      <AppText variant="label">{label}</AppText>
      {value.map((item, index) => {
        const name = `${itemName} ${index + 1}`;
        const changeItem = (newItem: Item): void => onChange(replaceItem(value, index, newItem));
        return (
          <Tile key={index} gap="tile" role="group" aria-label={name}>
            <Row justify="space-between" wraps>
              <AppText variant="strong">{name}</AppText>
              <ItemControls
                value={value}
                onChange={onChange}
                index={index}
                name={name}
                canRemove={canRemove?.(item)}
              />
            </Row>
            {renderItem({ value: item, onChange: changeItem }, index)}
          </Tile>
        );
      })}
      <Row>
        <Button
          variant="secondary"
          icon="add"
          label={t("console.list.add", { name: itemName.toLowerCase() })}
          isDisabled={value.length >= maxCount}
          onPress={() => onChange([...value, createItem()])}
        />
      </Row>
    </Column>
  );
}
