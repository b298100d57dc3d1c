import type { ChoiceItem, GameItem, ItemContent } from "@tonada/core/contract/game";
import { EMPTY_CONTENTS } from "@tonada/core/course/editing/emptySteps";
import { listModelTiles } from "@tonada/core/course/editing/orderTiles";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ChineseText } from "@/src/components/chinese/ChineseText";
import { ItemContentView } from "@/src/components/games/ItemContentView";
import { OptionTile } from "@/src/components/games/OptionTile";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { Icon } from "@/src/components/kit/Icon";
import { Row } from "@/src/components/kit/Layout";
import { Panel } from "@/src/components/kit/Surface";
import { bindField, type ValueProps } from "../kit/FieldProps";
import { ListField } from "../kit/ListField";
import { StringField } from "../text/ParsedField";
import { ProseField } from "../text/textFields";
import { ChoiceFields, OrderFields } from "./answerFields";
import { PromptFields } from "./ContentFields";

const MAX_PROMPT_COUNT = 4;

/** Audio shows as its text, because the learner's view would play it on mount. */
function ContentSummary({ content }: { content: ItemContent }): ReactNode {
  if (content.kind !== "audio")
    return <ItemContentView content={content} slot="tile" isRevealed={false} />;
  return (
    <Row gap="small">
      <Icon name="volume-high-outline" />
      <ChineseText tokens={content.tokens} size="small" display="reading" canLookUp={false} />
    </Row>
  );
}

function ItemSummary({ item }: { item: GameItem }): ReactNode {
  const contents = item.kind === "choice" ? item.options : listModelTiles(item);
  return (
    <Panel align="flex-start">
      <AppText variant="small">{item.instruction}</AppText>
      {item.prompt.map((content, index) => (
        <ContentSummary key={index} content={content} />
      ))}
      <Row gap="small" align="stretch" wraps style={styles.contents}>
        {contents.map((content, index) => (
          <OptionTile
            key={index}
            mark={item.kind === "choice" && index === item.answerIndex ? "right" : "none"}
          >
            <ContentSummary content={content} />
          </OptionTile>
        ))}
      </Row>
    </Panel>
  );
}

/** `children` are the fields of the item's answer. An item without an explanation starts open. */
function ItemFields<Item extends GameItem>(
  props: ValueProps<Item> & { children: ReactNode },
): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(props.value.explanation.length === 0);
  return (
    <>
      <ItemSummary item={props.value} />
      <Button
        variant="secondary"
        icon={isOpen ? "chevron-up" : "create-outline"}
        label={t(isOpen ? "console.items.collapse" : "console.items.edit")}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <>
          <StringField
            label={t("console.steps.instruction")}
            maxLength={200}
            {...bindField(props, "instruction")}
          />
          <ListField<ItemContent>
            label={t("console.items.prompt")}
            itemName={t("console.items.promptPart")}
            maxCount={MAX_PROMPT_COUNT}
            createItem={() => EMPTY_CONTENTS.prose}
            renderItem={(partProps) => <PromptFields {...partProps} />}
            {...bindField(props, "prompt")}
          />
          {props.children}
          <ProseField
            label={t("console.items.explanation")}
            multiline
            {...bindField(props, "explanation")}
          />
        </>
      )}
    </>
  );
}

export function ChoiceItemForm(props: ValueProps<ChoiceItem>): ReactNode {
  return (
    <ItemFields key={props.value.id} {...props}>
      <ChoiceFields {...props} />
    </ItemFields>
  );
}

export function ItemForm({ value, onChange }: ValueProps<GameItem>): ReactNode {
  if (value.kind === "choice") return <ChoiceItemForm value={value} onChange={onChange} />;
  return (
    <ItemFields key={value.id} value={value} onChange={onChange}>
      <OrderFields value={value} onChange={onChange} />
    </ItemFields>
  );
}

const styles = StyleSheet.create({ contents: { maxWidth: "100%" } });
