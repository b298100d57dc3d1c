import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import type { EndpointInput } from "@tonada/core/contract/endpoint";
import { setPasswordEndpoint } from "@tonada/core/contract/profile";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { accountQuery } from "@/src/api/account";
import { callEndpoint } from "@/src/api/client";
import { getErrorMessage } from "@/src/api/errors";
import { queryClient } from "@/src/api/queryClient";
import { Button } from "@/src/components/kit/Button";
import { ErrorText } from "@/src/components/kit/ErrorText";
import { FormTextField } from "@/src/components/kit/FormTextField";
import { showNotice } from "@/src/components/kit/Notice";
import { useFormExit } from "@/src/components/navigation/leavePrompts";

type PasswordValues = EndpointInput<typeof setPasswordEndpoint>["body"];

export function PasswordForm({ needsCode }: { needsCode: boolean }): ReactNode {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useForm<PasswordValues>({
    resolver: zodResolver(setPasswordEndpoint.body),
    defaultValues: { password: "", code: needsCode ? "" : undefined },
  });
  const submission = useMutation({
    mutationFn: (body: PasswordValues) => callEndpoint(setPasswordEndpoint, { body }),
    onSuccess() {
      showNotice(t("profile.password.saved"));
      void queryClient.invalidateQueries({ queryKey: accountQuery.queryKey });
    },
  });
  useFormExit({ isDirty: formState.isDirty, isSaved: submission.isSuccess });
  const submitForm = handleSubmit((values) => submission.mutate(values));

  return (
    <>
      {needsCode && (
        <FormTextField
          control={control}
          name="code"
          label={t("profile.password.code")}
          inputMode="numeric"
          autoComplete="one-time-code"
        />
      )}
      <FormTextField
        control={control}
        name="password"
        label={t("profile.password.newPassword")}
        autoComplete="new-password"
        autoCapitalize="none"
        secureTextEntry
        onSubmitEditing={() => submitForm()}
      />
      <ErrorText message={submission.error && getErrorMessage(submission.error)} />
      <Button label={t("common.save")} isBusy={submission.isPending} onPress={submitForm} />
    </>
  );
}
