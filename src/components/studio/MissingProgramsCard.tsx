import { useQuery } from "@tanstack/react-query";
import { getStudioStatusEndpoint } from "@tonada/core/contract/editor/studio";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getEditorQuery } from "@/src/api/editor";
import { StatusCard } from "@/src/components/kit/StatusCard";

export function MissingProgramsCard(): ReactNode {
  const { t } = useTranslation();
  const { data } = useQuery(getEditorQuery(getStudioStatusEndpoint, {}));
  if (!data || data.missingPrograms.length === 0) return null;
  return (
    <StatusCard
      icon="construct-outline"
      title={t("studio.missingTitle")}
      message={t("studio.missingMessage", { programs: data.missingPrograms.join(", ") })}
    />
  );
}
