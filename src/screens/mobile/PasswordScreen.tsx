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
import { TopBar } from "@/src/components/kit/TopBar";
import { PasswordForm } from "@/src/components/profile/PasswordForm";
import { requestSignInCode } from "@/src/session/session";

function PasswordReplacement({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const codeRequest = useMutation({
    mutationFn: () => requestSignInCode(email),
    onSuccess() {
      setIsCodeSent(true);
      showNotice(t("profile.password.codeSent"));
    },
  });
  return (
    <Card>
      <AppText>{t("profile.password.codeIntro", { email })}</AppText>
      {isCodeSent && <PasswordForm needsCode />}
      <ErrorText message={codeRequest.error && getErrorMessage(codeRequest.error)} />
      <Button
        variant={isCodeSent ? "secondary" : "primary"}
        label={t(isCodeSent ? "profile.password.resendCode" : "profile.password.sendCode")}
        isBusy={codeRequest.isPending}
        onPress={codeRequest.mutate}
      />
    </Card>
  );
}

export function PasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const { email, hasPassword } = useAccount().user;
  return (
    <Screen width="form" header={<TopBar title={t("profile.password.title")} />}>
      {hasPassword ? (
        <PasswordReplacement email={email} />
      ) : (
        <Card>
          <AppText>{t("profile.password.intro")}</AppText>
          <PasswordForm needsCode={false} />
        </Card>
      )}
    </Screen>
  );
}
