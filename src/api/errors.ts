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

/** A Spanish sentence for the user. */
export function getErrorMessage(error: unknown): string {
  if (isNetworkError(error)) return i18n.t("common.networkError");
  return getErrorBody(error)?.message ?? i18n.t("common.unknownError");
}
