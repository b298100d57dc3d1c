import { useMutation } from "@tanstack/react-query";
import {
  grantPremiumEndpoint,
  listAccountsEndpoint,
  revokePremiumEndpoint,
  setRoleEndpoint,
  type ManagedAccount,
} from "@tonada/core/contract/editor/account";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "@/src/api/account";
import { callEndpoint } from "@/src/api/client";
import { refreshEditorQueries } from "@/src/api/editor";
import { getErrorMessage } from "@/src/api/errors";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { ErrorText } from "@/src/components/kit/ErrorText";
import { Row } from "@/src/components/kit/Layout";
import { SwitchRow } from "@/src/components/kit/SwitchRow";
import { Tag } from "@/src/components/kit/Tag";
import { formatLongDate } from "@/src/i18n/formatDate";
import { DateField } from "./kit/browserFields";
import { Section } from "./kit/Section";

export function AccountSection({ account }: { account: ManagedAccount }): ReactNode {
  const { t } = useTranslation();
  const { id, email, displayName, role, entitlement, grantLastDate } = account;
  const isOwnAccount = useAccount().user.id === id;
  const [lastDate, setLastDate] = useState(grantLastDate ?? "");
  const params = { id };
  const update = useMutation({
    mutationFn: (sendRequest: () => Promise<void>) => sendRequest(),
    onSuccess: () => refreshEditorQueries(listAccountsEndpoint),
  });

  const grantPremium = (): void =>
    update.mutate(() => callEndpoint(grantPremiumEndpoint, { params, body: { lastDate } }));
  const revokePremium = (): void =>
    update.mutate(() => callEndpoint(revokePremiumEndpoint, { params }));
  const changeRole = (isEditor: boolean): void => {
    const body = { role: isEditor ? "editor" : "learner" } as const;
    if (!window.confirm(t(`console.accounts.confirmRole.${body.role}`, { email }))) return;
    update.mutate(() => callEndpoint(setRoleEndpoint, { params, body }));
  };

  return (
    <Section
      title={displayName ?? email}
      hint={email}
      actions={
        <Tag
          label={t(entitlement.premium ? "console.accounts.premium" : "console.accounts.free")}
        />
      }
    >
      {grantLastDate && (
        <AppText color="success">
          {t("console.accounts.grantedUntil", { date: formatLongDate(`${grantLastDate}T00:00`) })}
        </AppText>
      )}
      <Row align="flex-end" wraps>
        <DateField label={t("console.accounts.lastDate")} value={lastDate} onChange={setLastDate} />
        <Button
          label={t("console.accounts.grant")}
          isBusy={update.isPending}
          onPress={grantPremium}
        />
        {grantLastDate && (
          <Button variant="danger" label={t("console.accounts.revoke")} onPress={revokePremium} />
        )}
      </Row>
      <ErrorText message={update.error && getErrorMessage(update.error)} />
      {!isOwnAccount && (
        <SwitchRow
          label={t("console.accounts.editor")}
          hint={t("console.accounts.editorHint")}
          isOn={role === "editor"}
          onChange={changeRole}
        />
      )}
    </Section>
  );
}
