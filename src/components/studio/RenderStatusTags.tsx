import type { RenderStatus, RenderSummary } from "@tonada/core/contract/editor/studio";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ColorName } from "@/constants/colors";
import { Tag } from "@/src/components/kit/Tag";

const STATUS_COLORS: Partial<Record<RenderStatus, ColorName>> = {
  failed: "danger",
  published: "success",
};

export function RenderStatusTags({
  render: { status, hasCues },
}: {
  render: RenderSummary;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Tag label={t(`studio.statuses.${status}`)} color={STATUS_COLORS[status]} />
      {status === "draft" && !hasCues && (
        <Tag icon="alert-circle" color="danger" label={t("studio.noCues")} />
      )}
    </>
  );
}
