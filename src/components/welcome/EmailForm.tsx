import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { emailSchema, enteredPasswordSchema } from "@tonada/core/contract/auth";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { FormTextField } from "@/src/components/kit/FormTextField";
import { requestSignInCode, signIn } from "@/src/session/session";
import { SignInError } from "./SignInError";

const codeFormSchema = z.object({ email: emailSchema, password: z.string() });
const passwordFormSchema = z.object({ email: emailSchema, password: enteredPasswordSchema });

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps): ReactNode {
  const { t } = useTranslation();
  const [usesPassword, setUsesPassword] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(usesPassword ? passwordFormSchema : codeFormSchema),
    defaultValues: { email: initialEmail, password: "" },
  });
  const submission = useMutation({
    mutationFn: async ({ email, password }: z.infer<typeof passwordFormSchema>) => {
      if (usesPassword) return signIn({ email, password });
      await requestSignInCode(email);
      return onCodeSent(email);
    },
  });
  const submitForm = handleSubmit((values) => submission.mutate(values));

  const toggleMethod = (): void => {
    submission.reset();
    setUsesPassword(!usesPassword);
  };

  return (
    <>
      <AppText variant="innerTitle">{t("welcome.title")}</AppText>
      <AppText>{t("welcome.subtitle")}</AppText>
      <FormTextField
        control={control}
        name="email"
        label={t("welcome.email")}
        placeholder={t("welcome.emailPlaceholder")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => submitForm()}
      />
      {usesPassword && (
        <FormTextField
          control={control}
          name="password"
          label={t("welcome.password")}
          autoComplete="current-password"
          autoCapitalize="none"
          secureTextEntry
          onSubmitEditing={() => submitForm()}
        />
      )}
      <SignInError error={submission.error} />
      <Button
        label={t(usesPassword ? "welcome.signIn" : "welcome.sendCode")}
        isBusy={submission.isPending}
        onPress={submitForm}
      />
      <Button
        variant="secondary"
        label={t(usesPassword ? "welcome.useCode" : "welcome.usePassword")}
        onPress={toggleMethod}
      />
    </>
  );
}
