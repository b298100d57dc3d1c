import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LinkList, type LinkItem } from "@/src/components/kit/LinkList";

export function ExamLink({ levelId }: { levelId: number }): ReactNode {
  const { t } = useTranslation();
  const link: LinkItem = {
    icon: "ribbon-outline",
    label: t("exam.title", { levelId }),
    hint: t("exam.linkHint"),
    onPress: () => router.push(`/exam/${levelId}`),
  };
  return <LinkList links={[link]} />;
}
