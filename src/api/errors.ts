import { errorBodySchema, type ErrorBody } from "@tonada/core/contract/endpoint";
import { isAxiosError } from "axios";
import { i18n } from "@/src/i18n/i18n";

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

export function getErrorBody(error: unknown): ErrorBody | undefined {
  return isAxiosError(error) ? errorBodySchema.safeParse(error.response?.data).data : undefined;
}

export function isNetworkError(error: unknown): boolean {
  return isAxiosError(error) && !error.response;
}

/** Whether the same request may succeed later. */
export function isTemporaryError(error: unknown): boolean {
  const status = getErrorStatus(error) ?? 0;
  return isNetworkError(error) || status === 408 || status === 429 || status >= 500;
}

/** A Spanish sentence for the user. */
export function getErrorMessage(error: unknown): string {
  if (isNetworkError(error)) return i18n.t("common.networkError");
  return getErrorBody(error)?.message ?? i18n.t("common.unknownError");
}
