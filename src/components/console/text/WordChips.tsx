import type { Token } from "@tonada/core/contract/text";
import { replaceItem } from "@tonada/core/course/editing/listEdits";
import { KEY_PATTERN } from "@tonada/core/course/text/wordSyntax";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { GAPS, RADII } from "@/constants/layout";
import { ChineseText } from "@/src/components/chinese/ChineseText";
import { Icon } from "@/src/components/kit/Icon";
import { Row } from "@/src/components/kit/Layout";
import { SinkingPressable } from "@/src/components/kit/SinkingPressable";
import { createThemedStyles } from "@/src/theme/useTheme";
import type { ValueProps } from "../kit/FieldProps";
import { useLexicon } from "./LexiconProvider";
import { ReadingEditor } from "./ReadingEditor";

/** The words that a text was split into. A chevron marks those with several entries. */
export function WordChips({ value: tokens, onChange }: ValueProps<Token[]>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { entriesByHanzi } = useLexicon();
  const [openIndex, setOpenIndex] = useState(-1);
  const openToken = tokens[openIndex];
  const hasHanzi = (token: Token): boolean => KEY_PATTERN.test(token.simplified);
  if (!tokens.some(hasHanzi)) return null;

  const replaceOpenToken = (token: Token): void => {
    onChange(replaceItem(tokens, openIndex, token));
    setOpenIndex(-1);
  };

  const renderChip = (token: Token, index: number): ReactNode => {
    const isAmbiguous = (entriesByHanzi.get(token.simplified)?.length ?? 0) > 1;
    return (
      <SinkingPressable
        key={index}
        surface="plain"
        aria-label={t("console.text.changeReading", { hanzi: token.simplified })}
        aria-expanded={index === openIndex}
        onPress={() => setOpenIndex(index === openIndex ? -1 : index)}
        style={[styles.chip, (isAmbiguous || index === openIndex) && styles.marked]}
      >
        <ChineseText tokens={[token]} size="small" canLookUp={false} />
        {isAmbiguous && <Icon name="chevron-down" size={14} />}
      </SinkingPressable>
    );
  };

  return (
    <>
      <Row gap="tight" align="stretch" wraps>
        {tokens.map((token, index) => hasHanzi(token) && renderChip(token, index))}
      </Row>
      {openToken && hasHanzi(openToken) && (
        <ReadingEditor
          key={`${openIndex}/${openToken.simplified}`}
          value={openToken}
          onChange={replaceOpenToken}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAPS.tight,
    paddingHorizontal: GAPS.small,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADII.small,
  },
  marked: { borderColor: colors.primary },
}));
