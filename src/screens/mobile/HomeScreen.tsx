import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "@/src/api/account";
import { PageHeader } from "@/src/components/kit/PageHeader";
import { Screen } from "@/src/components/kit/Screen";

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  return (
    <Screen width="wide">
      <PageHeader title={t("home.greeting", { name: user.displayName ?? "" })} />
    </Screen>
  );
}
