import { createLiteralWord } from "@tonada/core/course/text/wordSyntax";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChineseText } from "@/src/components/chinese/ChineseText";
import { openConsoleDetail } from "../kit/consoleNavigation";
import { Grid, GridButton } from "../kit/Grid";

/** Opens the strokes of `hanzi`, which shows in its own script whatever the switch says. */
export function CharacterLink({
  hanzi,
  children,
}: {
  hanzi: string;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <GridButton
      aria-label={t("console.characters.strokesOf", { hanzi })}
      onPress={() => openConsoleDetail("characters", hanzi)}
    >
      <ChineseText
        tokens={[createLiteralWord(hanzi).token]}
        canLookUp={false}
        isCentered={!children}
      />
      {children}
    </GridButton>
  );
}

export function CharacterLinks({ characters }: { characters: readonly string[] }): ReactNode {
  return (
    <Grid minColumnWidth={64}>
      {[...new Set(characters)].map((hanzi) => (
        <CharacterLink key={hanzi} hanzi={hanzi} />
      ))}
    </Grid>
  );
}
