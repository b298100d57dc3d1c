import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { profileSchema } from "@tonada/core/contract/user";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { updateAccount, useAccount } from "@/src/api/account";
import { getErrorMessage } from "@/src/api/errors";
import { invalidateLeaderboards } from "@/src/api/leaderboards";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { ErrorText } from "@/src/components/kit/ErrorText";
import { showNotice } from "@/src/components/kit/Notice";
import { Screen } from "@/src/components/kit/Screen";
import { Card } from "@/src/components/kit/Surface";
import { TopBar } from "@/src/components/kit/TopBar";
import { useFormExit } from "@/src/components/navigation/leavePrompts";
import { IdentityFields, type ProfileValues } from "@/src/components/onboarding/IdentityFields";

export function IdentityScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { control, formState, handleSubmit } = useForm<ProfileValues>({
    resolver: zodResolver(profileSchema),
    defaultValues: {
      displayName: user.displayName ?? "",
      country: user.country ?? undefined,
      startLevel: user.startLevel,
    },
  });
  const submission = useMutation({
    mutationFn: updateAccount,
    onSuccess() {
      showNotice(t("profile.identity.saved"));
      void invalidateLeaderboards();
    },
  });
  useFormExit({ isDirty: formState.isDirty, isSaved: submission.isSuccess });

  const footer = (
    <>
      <ErrorText message={submission.error && getErrorMessage(submission.error)} />
      <Button
        label={t("common.save")}
        isBusy={submission.isPending}
        onPress={handleSubmit((profile) => submission.mutate(profile))}
      />
    </>
  );
  return (
    <Screen width="form" header={<TopBar title={t("profile.identity.title")} />} footer={footer}>
      <Card>
        <AppText variant="small">{t("onboarding.identity.subtitle")}</AppText>
        <IdentityFields control={control} />
      </Card>
    </Screen>
  );
}
