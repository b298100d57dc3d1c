import { COUNTRY_CODES, type profileSchema } from "@tonada/core/contract/user";
import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { ChoiceRow } from "@/src/components/kit/ChoiceRow";
import { FormTextField } from "@/src/components/kit/FormTextField";

export type ProfileValues = z.infer<typeof profileSchema>;

export function IdentityFields({ control }: { control: Control<ProfileValues> }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: "country" });
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t("onboarding.identity.name")}
        autoComplete="given-name"
        autoCapitalize="words"
      />
      <ChoiceRow
        label={t("onboarding.identity.country")}
        values={COUNTRY_CODES}
        selectedValue={field.value}
        getLabel={(country) => t(`common.countries.${country}`)}
        onSelect={field.onChange}
        errorMessage={fieldState.error?.message}
      />
    </>
  );
}
