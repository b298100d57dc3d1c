import type { ReactNode } from "react";
import { SentencePanel } from "@/src/components/chinese/SentencePanel";
import { AppText } from "@/src/components/kit/AppText";
import { Card } from "@/src/components/kit/Surface";
import { DisplayChips } from "@/src/components/preferences/DisplayChoices";
import { useLessonBundle } from "./LessonBundleContext";

export function SentenceCard({
  label,
  sentenceIds,
}: {
  label: string;
  sentenceIds: string[];
}): ReactNode {
  const bundle = useLessonBundle();
  const sentences = sentenceIds.flatMap(
    (id) => bundle.sentences.find((sentence) => sentence.id === id) ?? [],
  );
  if (sentences.length === 0) return null;
  return (
    <Card>
      <AppText variant="label">{label}</AppText>
      {sentences.map((sentence) => (
        <SentencePanel key={sentence.id} sentence={sentence} />
      ))}
      <DisplayChips />
    </Card>
  );
}
