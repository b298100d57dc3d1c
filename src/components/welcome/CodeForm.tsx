import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { signInCodeSchema } from "@tonada/core/contract/auth";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { z } from "zod";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { FormTextField } from "@/src/components/kit/FormTextField";
import { Row } from "@/src/components/kit/Layout";
import { showNotice } from "@/src/components/kit/Notice";
import { useAndroidBackHandler } from "@/src/components/navigation/useAndroidBackHandler";
import { requestSignInCode, signIn } from "@/src/session/session";
import { SignInError } from "./SignInError";

const formSchema = z.object({ code: signInCodeSchema });

interface CodeFormProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeForm({ email, onChangeEmail }: CodeFormProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: "" },
  });
  const submission = useMutation({ mutationFn: (code: string) => signIn({ email, code }) });
  const resend = useMutation({
    mutationFn: () => requestSignInCode(email),
    onMutate: () => submission.reset(),
    onSuccess: () => showNotice(t("welcome.codeResent")),
  });
  useAndroidBackHandler(onChangeEmail);
  const submitForm = handleSubmit(({ code }) => submission.mutate(code));

  return (
    <>
      <AppText variant="innerTitle">{t("welcome.codeTitle")}</AppText>
      <AppText>{t("welcome.codeSubtitle", { email })}</AppText>
      <FormTextField
        control={control}
        name="code"
        label={t("welcome.code")}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => submitForm()}
        style={styles.code}
      />
      <SignInError error={submission.error ?? resend.error} />
      <Button label={t("welcome.signIn")} isBusy={submission.isPending} onPress={submitForm} />
      <Row wraps>
        <Button
          variant="secondary"
          label={t("welcome.changeEmail")}
          onPress={onChangeEmail}
          grows
        />
        <Button
          variant="secondary"
          label={t("welcome.resendCode")}
          isBusy={resend.isPending}
          onPress={resend.mutate}
          grows
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ code: { fontSize: 24, letterSpacing: 8, textAlign: "center" } });
