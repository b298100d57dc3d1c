import type { DocumentStatuses } from "@tonada/core/contract/editor/document";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "@/src/components/kit/Layout";
import { Tag } from "@/src/components/kit/Tag";

const TAG_PROPS = {
  draft: { icon: "create-outline", color: "heading" },
  changed: { icon: "create-outline", color: "heading" },
  published: { icon: "eye-outline" },
  withdrawn: { icon: "eye-off-outline", color: "danger" },
  pending: {},
  changesRequested: { icon: "alert-circle", color: "danger" },
  approved: { icon: "checkmark-circle", color: "success" },
} as const;

export function StatusTags({ statuses }: { statuses: DocumentStatuses }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="tight" wraps>
      {[statuses.status, statuses.reviewStatus].map((status) => (
        <Tag key={status} label={t(`console.statuses.${status}`)} {...TAG_PROPS[status]} />
      ))}
    </Row>
  );
}
