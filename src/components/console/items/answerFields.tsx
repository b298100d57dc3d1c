import type { ChoiceItem, ItemContent, OrderItem } from "@tonada/core/contract/game";
import { EMPTY_CONTENTS } from "@tonada/core/course/editing/emptySteps";
import { listModelTiles, replaceModelTiles } from "@tonada/core/course/editing/orderTiles";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OrderTiles } from "@/src/components/games/OrderTiles";
import { ChoiceRow } from "@/src/components/kit/ChoiceRow";
import { bindField, type ValueProps } from "../kit/FieldProps";
import { ListField } from "../kit/ListField";
import { ChineseField } from "../text/textFields";
import { ContentFields } from "./ContentFields";

const MIN_CONTENT_COUNT = 2;
const MAX_OPTION_COUNT = 6;
const MAX_TILE_COUNT = 12;

/** A new option or tile is of the same kind as the first one. */
function createSibling([first]: readonly ItemContent[]): ItemContent {
  return EMPTY_CONTENTS[!first || first.kind === "recordings" ? "text" : first.kind];
}

export function ChoiceFields({ value: item, onChange }: ValueProps<ChoiceItem>): ReactNode {
  const { t } = useTranslation();
  const optionName = t("console.items.option");
  // Each option carries whether it is the answer, so that moving it moves the answer too.
  const entries = item.options.map((content, index) => ({
    content,
    isAnswer: index === item.answerIndex,
  }));

  const changeEntries = (newEntries: typeof entries): void => {
    const answerIndex = Math.max(
      newEntries.findIndex(({ isAnswer }) => isAnswer),
      0,
    );
    onChange({ ...item, options: newEntries.map(({ content }) => content), answerIndex });
  };

  return (
    <>
      <ListField
        label={t("console.items.options")}
        itemName={optionName}
        value={entries}
        onChange={changeEntries}
        maxCount={MAX_OPTION_COUNT}
        canRemove={({ isAnswer }) => !isAnswer && entries.length > MIN_CONTENT_COUNT}
        createItem={() => ({ content: createSibling(item.options), isAnswer: false })}
        renderItem={(entryProps) => <ContentFields {...bindField(entryProps, "content")} />}
      />
      <ChoiceRow
        label={t("console.items.answer")}
        values={[...item.options.keys()]}
        selectedValue={item.answerIndex}
        getLabel={(index) => `${optionName} ${index + 1}`}
        onSelect={(answerIndex) => onChange({ ...item, answerIndex })}
      />
    </>
  );
}

export function OrderFields(props: ValueProps<OrderItem>): ReactNode {
  const { t } = useTranslation();
  const { value: item, onChange } = props;
  const [modelOrder = [], ...otherOrders] = item.acceptedOrders;
  return (
    <>
      <ChineseField label={t("console.items.prefix")} {...bindField(props, "prefix")} />
      <ListField
        label={t("console.items.tiles")}
        itemName={t("console.items.tile")}
        value={listModelTiles(item)}
        onChange={(tiles) => onChange(replaceModelTiles(item, tiles))}
        maxCount={MAX_TILE_COUNT}
        canRemove={() => item.tiles.length > MIN_CONTENT_COUNT}
        createItem={() => createSibling(item.tiles)}
        renderItem={(tileProps) => <ContentFields {...tileProps} />}
      />
      <ChineseField label={t("console.items.suffix")} {...bindField(props, "suffix")} />
      <ListField
        label={t("console.items.otherOrders")}
        itemName={t("console.items.order")}
        value={otherOrders}
        onChange={(orders) => onChange({ ...item, acceptedOrders: [modelOrder, ...orders] })}
        createItem={() => []}
        renderItem={(order) => (
          <OrderTiles
            prefix={item.prefix}
            suffix={item.suffix}
            tiles={item.tiles}
            answer={order.value}
            onChange={order.onChange}
          />
        )}
      />
    </>
  );
}
