import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { Column } from "@/src/components/kit/Layout";
import { StatusCard } from "@/src/components/kit/StatusCard";
import { Card } from "@/src/components/kit/Surface";
import { usePracticeSources, type PracticeSources } from "@/src/practice/mixedPractice";

const EMPTY_ICONS = {
  writing: "brush-outline",
  "practice.mistakes": "checkmark-done-outline",
  "practice.saved": "bookmark-outline",
} as const;

interface PracticeStartCardProps {
  /** The prefix of the card's i18n keys. */
  topic: keyof typeof EMPTY_ICONS;
  count: number;
  onStart: () => void;
  children?: ReactNode;
}

export function EmptyPracticeCard({ topic }: Pick<PracticeStartCardProps, "topic">): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusCard
      icon={EMPTY_ICONS[topic]}
      title={t(`${topic}.emptyTitle`)}
      message={t(`${topic}.emptyMessage`)}
      action={{ label: t("course.open"), onPress: () => router.dismissTo("/course") }}
    />
  );
}

/** How much there is to practise, and the button that starts a run. */
export function PracticeStartCard({
  topic,
  count,
  onStart,
  children,
}: PracticeStartCardProps): ReactNode {
  const { t } = useTranslation();
  if (count === 0) return <EmptyPracticeCard topic={topic} />;
  return (
    <Card>
      <Column gap="tight">
        <AppText variant="label">{t(`${topic}.label`)}</AppText>
        <AppText variant="pageTitle">{t(`${topic}.count`, { count })}</AppText>
        <AppText>{t(`${topic}.intro`)}</AppText>
      </Column>
      <Button label={t(`${topic}.start`)} onPress={onStart} />
      {children}
    </Card>
  );
}

export function MixedPracticeCard({ source }: { source: keyof PracticeSources }): ReactNode {
  const { t } = useTranslation();
  const sources = usePracticeSources();
  return (
    <PracticeStartCard
      topic={`practice.${source}`}
      count={sources[source].length}
      onStart={() => router.push({ pathname: "/practice", params: { source } })}
    >
      {sources.mistakes.length > 0 && sources.saved.length > 0 && (
        <Button
          variant="secondary"
          icon="shuffle-outline"
          label={t("practice.mixed.startAll")}
          onPress={() => router.push("/practice")}
        />
      )}
    </PracticeStartCard>
  );
}
