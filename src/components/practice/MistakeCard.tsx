import { useQuery } from "@tanstack/react-query";
import type { GameItem } from "@tonada/core/contract/game";
import type { RecordOfKind } from "@tonada/core/contract/practiceRecord";
import { listPracticeTasks } from "@tonada/core/practice/mixedPractice";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "@/src/api/errors";
import { getLessonQuery } from "@/src/api/lessons";
import { ChineseText } from "@/src/components/chinese/ChineseText";
import { ProseText } from "@/src/components/chinese/ProseText";
import { ItemContentView } from "@/src/components/games/ItemContentView";
import { AppText } from "@/src/components/kit/AppText";
import { IconButton } from "@/src/components/kit/IconButton";
import { Column, Row } from "@/src/components/kit/Layout";
import { Tile } from "@/src/components/kit/Surface";
import { recordFact, showStorageFailure } from "@/src/sync/recordFact";

function ItemSummary({ item }: { item: GameItem }): ReactNode {
  const [content] = item.prompt;
  return (
    <>
      <AppText variant="caption">{item.instruction}</AppText>
      {content && "tokens" in content && <ChineseText tokens={content.tokens} />}
      {content?.kind === "prose" && <ProseText variant="strong" text={content.text} />}
      {content?.kind === "strokes" && (
        <ItemContentView content={content} slot="option" isRevealed />
      )}
      <ProseText variant="small" text={item.explanation} />
    </>
  );
}

export function MistakeCard({ mistake }: { mistake: RecordOfKind<"mistake"> }): ReactNode {
  const { t } = useTranslation();
  const { key: itemId, lessonId, levelId } = mistake;
  const { data: bundle, error } = useQuery(getLessonQuery(lessonId));
  const task = bundle && listPracticeTasks(bundle).find(({ item }) => item.id === itemId);

  const getStatusMessage = (): string => {
    if (bundle) return t("practice.mistakes.removed");
    return error ? getErrorMessage(error) : t("common.loading");
  };
  const dismissMistake = (): void => {
    recordFact({ type: "mistakeDismissed", itemId, lessonId, levelId }).catch(showStorageFailure);
  };
  return (
    <Tile>
      <Row align="flex-start">
        <Column gap="tight" grows>
          {task ? (
            <ItemSummary item={task.item} />
          ) : (
            <AppText variant="small">{getStatusMessage()}</AppText>
          )}
        </Column>
        <IconButton
          icon="trash-outline"
          accessibilityLabel={t("practice.mistakes.dismiss")}
          onPress={dismissMistake}
        />
      </Row>
    </Tile>
  );
}
