import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { diplomaNameSchema } from "@tonada/core/contract/diploma";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "@/src/api/errors";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { ErrorText } from "@/src/components/kit/ErrorText";
import { FormTextField } from "@/src/components/kit/FormTextField";
import { Card } from "@/src/components/kit/Surface";
import { useDiscardPrompt } from "@/src/components/navigation/leavePrompts";

interface DiplomaNameFormProps {
  initialName: string;
  submitLabel: string;
  onSubmit: (fullName: string) => Promise<void>;
  onCancel?: () => void;
}

export function DiplomaNameForm({
  initialName,
  submitLabel,
  onSubmit,
  onCancel,
}: DiplomaNameFormProps): ReactNode {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(diplomaNameSchema),
    defaultValues: { fullName: initialName },
  });
  const submission = useMutation({ mutationFn: onSubmit });
  useDiscardPrompt(formState.isDirty);
  const submitForm = handleSubmit(({ fullName }) => submission.mutate(fullName));
  return (
    <Card>
      <AppText variant="statistic" role="heading">
        {t("diploma.nameTitle")}
      </AppText>
      <AppText variant="small">{t("diploma.nameHint")}</AppText>
      <FormTextField
        control={control}
        name="fullName"
        label={t("diploma.fullName")}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={() => submitForm()}
      />
      <ErrorText message={submission.error && getErrorMessage(submission.error)} />
      <Button label={submitLabel} isBusy={submission.isPending} onPress={submitForm} />
      {onCancel && <Button variant="secondary" label={t("common.cancel")} onPress={onCancel} />}
    </Card>
  );
}
