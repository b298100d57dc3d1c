import { formatTokens, listSyllables } from "@tonada/core/chinese/tokens";
import type { RichText, Token } from "@tonada/core/contract/text";
import { Fragment, type ReactNode } from "react";
import { AppText, type AppTextProps } from "@/src/components/kit/AppText";
import { HanziRun } from "./HanziRun";
import { ReadingRun } from "./ReadingRun";
import { ScriptProvider } from "./ScriptProvider";

/** A longer run's reading would bury the Spanish around it. */
const MAX_ANNOTATED_SYLLABLE_COUNT = 6;

interface ProseTextProps extends AppTextProps {
  text: RichText;
  /** Adds the reading after a short run of hanzi, the first time that it appears. */
  showsReadings?: boolean;
  canLookUp?: boolean;
}

/** Spanish text with Chinese inside it. */
export function ProseText({
  text,
  showsReadings = true,
  canLookUp = true,
  ...textProps
}: ProseTextProps): ReactNode {
  const runTexts = text.map((run) =>
    typeof run === "string" ? "" : formatTokens(run, "simplified"),
  );

  const renderRun = (tokens: Token[], runIndex: number): ReactNode => {
    const hasHanzi = tokens.some((token) => token.simplified !== "");
    const isFirstOccurrence = runTexts.indexOf(runTexts[runIndex] ?? "") === runIndex;
    const isAnnotated =
      showsReadings &&
      isFirstOccurrence &&
      listSyllables(tokens).length <= MAX_ANNOTATED_SYLLABLE_COUNT;
    const readingTokens =
      isAnnotated || !hasHanzi ? tokens.filter((token) => token.pinyinNumbered !== "") : [];
    return (
      <Fragment key={runIndex}>
        {hasHanzi &&
          tokens.map((token, index) => (
            <HanziRun key={index} token={token} canLookUp={canLookUp} />
          ))}
        {readingTokens.map((token, index) => (
          <Fragment key={index}>
            {index > 0 ? " " : hasHanzi && "\u00a0"}
            <ReadingRun token={token} canLookUp={canLookUp} />
          </Fragment>
        ))}
      </Fragment>
    );
  };

  return (
    <ScriptProvider>
      <AppText {...textProps}>
        {text.map((run, index) => (typeof run === "string" ? run : renderRun(run, index)))}
      </AppText>
    </ScriptProvider>
  );
}
