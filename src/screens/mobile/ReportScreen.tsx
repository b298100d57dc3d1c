import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import {
  createReportEndpoint,
  MAX_COMMENT_LENGTH,
  reportCategorySchema,
  reportDetailsSchema,
  reportSubjectSchema,
} from "@tonada/core/contract/report";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { callEndpoint } from "@/src/api/client";
import { getErrorMessage } from "@/src/api/errors";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { ChoiceRow } from "@/src/components/kit/ChoiceRow";
import { ErrorText } from "@/src/components/kit/ErrorText";
import { FormTextField } from "@/src/components/kit/FormTextField";
import { showNotice } from "@/src/components/kit/Notice";
import { Screen } from "@/src/components/kit/Screen";
import { Card } from "@/src/components/kit/Surface";
import { TopBar } from "@/src/components/kit/TopBar";
import { useFormExit } from "@/src/components/navigation/leavePrompts";

export function ReportScreen(): ReactNode {
  const { t } = useTranslation();
  const subject = reportSubjectSchema.safeParse(useLocalSearchParams()).data;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(reportDetailsSchema),
    defaultValues: { comment: "" },
  });
  const category = useController({ control, name: "category" });
  const submission = useMutation({
    mutationFn: (details: z.infer<typeof reportDetailsSchema>) =>
      callEndpoint(createReportEndpoint, { body: { ...subject, ...details } }),
    onSuccess: () => showNotice(t("report.sent")),
  });
  useFormExit({ isDirty: formState.dirtyFields.comment === true, isSaved: submission.isSuccess });
  const submitForm = handleSubmit((details) => submission.mutate(details));

  const footer = (
    <>
      <ErrorText message={submission.error && getErrorMessage(submission.error)} />
      <Button label={t("report.send")} isBusy={submission.isPending} onPress={submitForm} />
    </>
  );
  return (
    <Screen header={<TopBar title={t("report.title")} exit="close" />} footer={footer} width="form">
      <Card>
        <ChoiceRow
          label={t("report.category")}
          values={reportCategorySchema.options}
          selectedValue={category.field.value}
          getLabel={(option) => t(`report.categories.${option}`)}
          onSelect={category.field.onChange}
          errorMessage={category.fieldState.error?.message}
        />
        <FormTextField
          control={control}
          name="comment"
          label={t("report.comment")}
          placeholder={t("report.commentPlaceholder")}
          maxLength={MAX_COMMENT_LENGTH}
          multiline
        />
        <AppText variant="small">{t("report.hint")}</AppText>
      </Card>
    </Screen>
  );
}
