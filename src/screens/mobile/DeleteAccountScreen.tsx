import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "@/src/api/account";
import { getErrorMessage } from "@/src/api/errors";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { ErrorText } from "@/src/components/kit/ErrorText";
import { showNotice } from "@/src/components/kit/Notice";
import { Screen } from "@/src/components/kit/Screen";
import { Card } from "@/src/components/kit/Surface";
import { SwitchRow } from "@/src/components/kit/SwitchRow";
import { TopBar } from "@/src/components/kit/TopBar";
import { goBack } from "@/src/components/navigation/goBack";
import { deleteAccount } from "@/src/session/deleteAccount";

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, email } = useAccount().user;
  const [isConfirmed, setIsConfirmed] = useState(false);
  const deletion = useMutation({
    mutationFn: () => deleteAccount(id),
    onSuccess: () => showNotice(t("profile.deletion.done")),
  });

  const footer = (
    <>
      <ErrorText message={deletion.error && getErrorMessage(deletion.error)} />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t("profile.deletion.submit")}
        isDisabled={!isConfirmed}
        isBusy={deletion.isPending}
        onPress={deletion.mutate}
      />
      <Button label={t("common.cancel")} onPress={goBack} />
    </>
  );
  return (
    <Screen width="form" header={<TopBar title={t("profile.deletion.title")} />} footer={footer}>
      <Card>
        <AppText variant="statistic" role="heading">
          {t("profile.deletion.question")}
        </AppText>
        <AppText>{t("profile.deletion.consequences")}</AppText>
        <AppText variant="strong">{t("profile.deletion.subscription")}</AppText>
        <SwitchRow
          label={t("profile.deletion.confirmation")}
          hint={t("profile.deletion.confirmationHint", { email })}
          isOn={isConfirmed}
          onChange={setIsConfirmed}
        />
      </Card>
    </Screen>
  );
}
