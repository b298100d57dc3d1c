import { useQuery } from "@tanstack/react-query";
import type { Diploma } from "@tonada/core/contract/diploma";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { diplomasQuery } from "@/src/api/diplomas";
import { AppText } from "@/src/components/kit/AppText";
import { LinkList, type LinkItem } from "@/src/components/kit/LinkList";
import { QueryView } from "@/src/components/kit/QueryView";
import { Card } from "@/src/components/kit/Surface";
import { formatLongDate } from "@/src/i18n/formatDate";

export function DiplomasCard(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery(diplomasQuery);
  const createLink = ({ levelId, serial, issuedAt }: Diploma): LinkItem => ({
    icon: "ribbon-outline",
    label: t("diploma.title", { levelId }),
    hint: t("diploma.dateAndSerial", { date: formatLongDate(issuedAt), serial }),
    onPress: () => router.push(`/diploma/${levelId}`),
  });
  return (
    <Card>
      <AppText variant="cardTitle" role="heading">
        {t("diploma.listTitle")}
      </AppText>
      <QueryView query={query}>
        {(diplomas) =>
          diplomas.length > 0 ? (
            <LinkList links={diplomas.map(createLink)} />
          ) : (
            <AppText variant="small">{t("diploma.empty")}</AppText>
          )
        }
      </QueryView>
    </Card>
  );
}
