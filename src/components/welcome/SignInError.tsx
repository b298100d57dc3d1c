import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage, isNetworkError } from "@/src/api/errors";
import { ErrorText } from "@/src/components/kit/ErrorText";

export function SignInError({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <ErrorText message={isNetworkError(error) ? t("welcome.offline") : getErrorMessage(error)} />
  );
}
