import { useMutation } from "@tanstack/react-query";
import type { LessonSummary } from "@tonada/core/contract/lesson";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "@/src/api/errors";
import { ErrorText } from "@/src/components/kit/ErrorText";
import { IconButton } from "@/src/components/kit/IconButton";
import { Column, Row } from "@/src/components/kit/Layout";
import { Tile } from "@/src/components/kit/Surface";
import { openPaywall } from "@/src/components/premium/openPaywall";
import { printLessonSheet } from "@/src/practice/printLessonSheet";
import { useLevelAccess } from "@/src/subscription/useLevelAccess";
import { LessonHeading } from "./LessonHeading";

export function LessonSheetRow({ lesson }: { lesson: LessonSummary }): ReactNode {
  const { t } = useTranslation();
  const hasAccess = useLevelAccess(lesson.levelId);
  const printing = useMutation({ mutationFn: () => printLessonSheet(lesson.id) });
  return (
    <Tile>
      <Row>
        <Column grows>
          <LessonHeading lesson={lesson} />
        </Column>
        <IconButton
          icon={hasAccess ? "print-outline" : "lock-closed-outline"}
          accessibilityLabel={t("writing.sheets.print", { order: lesson.order })}
          isDisabled={printing.isPending}
          onPress={() => (hasAccess ? printing.mutate() : openPaywall(lesson.levelId))}
        />
      </Row>
      <ErrorText message={printing.data === false ? t("writing.sheets.noCharacters") : null} />
      <ErrorText message={printing.error && getErrorMessage(printing.error)} />
    </Tile>
  );
}
