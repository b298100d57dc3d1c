import { LAST_FREE_LEVEL_ID } from "@tonada/core/rules/access";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { isPremiumRequiredError, refreshEntitlement } from "@/src/api/subscription";
import { Screen } from "@/src/components/kit/Screen";
import { StatusCard } from "@/src/components/kit/StatusCard";
import { TopBar } from "@/src/components/kit/TopBar";
import { useLevelAccess } from "@/src/subscription/useLevelAccess";
import { openPaywall } from "./openPaywall";

function PremiumLock({ levelId }: { levelId?: number }): ReactNode {
  const { t } = useTranslation();

  // After a 403, the cached entitlement may still be a granted one.
  useEffect(() => {
    void refreshEntitlement();
  }, []);

  return (
    <Screen header={<TopBar exit="close" />} isCentered>
      <StatusCard
        icon="lock-closed-outline"
        title={t("premium.locked.title")}
        message={t("premium.locked.message")}
        action={{ label: t("premium.seePlans"), onPress: () => openPaywall(levelId) }}
      />
    </Screen>
  );
}

interface PremiumGateProps {
  /** Undefined until the content has loaded. */
  levelId: number | undefined;
  /** The error of the query that loads the content. */
  error: unknown;
  children: ReactNode;
}

/** Locks a screen when the server refuses its content, or when a stored copy needs Premium. */
export function PremiumGate({ levelId, error, children }: PremiumGateProps): ReactNode {
  const hasAccess = useLevelAccess(levelId ?? LAST_FREE_LEVEL_ID);
  return hasAccess && !isPremiumRequiredError(error) ? children : <PremiumLock levelId={levelId} />;
}
