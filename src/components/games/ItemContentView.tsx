import type { ItemContent } from "@tonada/core/contract/game";
import { useDeferredValue, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChineseText, type ChineseTextSize } from "@/src/components/chinese/ChineseText";
import { ProseText } from "@/src/components/chinese/ProseText";
import { ToneShape } from "@/src/components/chinese/ToneShape";
import { CharacterStrokes } from "@/src/components/handwriting/CharacterStrokes";
import { AppText } from "@/src/components/kit/AppText";
import { Column } from "@/src/components/kit/Layout";
import { AudioPrompt, RecordingsPrompt } from "./AudioPrompt";
import { isCompactContent } from "./contentSize";

const STROKE_SIZES = { prompt: 120, option: 72, tile: 48 };

interface ItemContentViewProps {
  content: ItemContent;
  slot: keyof typeof STROKE_SIZES;
  /** Until the item is answered, nothing can be looked up and what is asked stays hidden. */
  isRevealed: boolean;
  /** For audio: another part of the prompt shows its text. */
  isBesideText?: boolean;
}

function getTextSize({ content, slot }: ItemContentViewProps): ChineseTextSize {
  if (slot === "prompt") return isCompactContent(content) ? "huge" : "medium";
  return isCompactContent(content) ? "medium" : "small";
}

export function ItemContentView(props: ItemContentViewProps): ReactNode {
  const { content, slot, isRevealed, isBesideText } = props;
  const { t } = useTranslation();
  // Links look like plain text, so they can be mounted after the verdict shows.
  const canLookUp = useDeferredValue(isRevealed);
  const textProps = { size: getTextSize(props), canLookUp, isCentered: true };
  // Options keep their form after the answer, so that nothing moves under the finger.
  const showsAll = isRevealed && slot === "prompt";

  switch (content.kind) {
    case "text":
      return (
        <ChineseText
          tokens={content.tokens}
          display={showsAll ? "both" : "preferred"}
          blankIndex={showsAll ? undefined : content.blankIndex}
          {...textProps}
        />
      );
    case "hanzi":
    case "reading":
      return (
        <ChineseText
          tokens={content.tokens}
          display={showsAll ? "both" : content.kind}
          {...textProps}
        />
      );
    case "toneless":
      return (
        <ChineseText
          tokens={content.tokens}
          hidesTones={!showsAll}
          activeSyllableIndex={content.syllableIndex}
          {...textProps}
        />
      );
    case "audio":
      return (
        <AudioPrompt tokens={content.tokens} isRevealed={isRevealed} isBesideText={isBesideText} />
      );
    case "recordings":
      return <RecordingsPrompt recordings={content.recordings} />;
    case "prose":
      if (content.text.every((run) => typeof run !== "string")) {
        return (
          <ChineseText tokens={content.text.flat()} display="hanzi" {...textProps} size="small" />
        );
      }
      return (
        <ProseText
          text={content.text}
          variant={slot === "prompt" ? "paragraph" : "strong"}
          color="heading"
          showsReadings={showsAll}
          canLookUp={canLookUp}
          isCentered
        />
      );
    case "tone":
      return (
        <Column gap="tight" align="center">
          <ToneShape tone={content.tone} width={28} />
          <AppText variant="strong" isCentered>
            {t(`common.tones.tone${content.tone}`)}
          </AppText>
        </Column>
      );
    case "strokes":
      return (
        <CharacterStrokes
          hanzi={content.hanzi}
          strokeIndexes={content.strokeIndexes}
          hasOutline={content.hasOutline}
          size={STROKE_SIZES[slot]}
        />
      );
  }
}
