import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { legalLinksQuery } from "@/src/api/subscription";
import { LinkList, type LinkItem } from "@/src/components/kit/LinkList";

const LINK_NAMES = ["termsUrl", "privacyUrl"] as const;

export function LegalLinks(): ReactNode {
  const { t } = useTranslation();
  const urls = useQuery(legalLinksQuery).data;
  const links = LINK_NAMES.flatMap((name): LinkItem[] => {
    const url = urls?.[name];
    if (!url) return [];
    const onPress = (): void => void Linking.openURL(url);
    return [{ icon: "document-text-outline", label: t(`premium.legal.${name}`), onPress }];
  });
  return links.length > 0 && <LinkList links={links} />;
}
