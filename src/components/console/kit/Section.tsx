import type { ReactNode } from "react";
import { AppText } from "@/src/components/kit/AppText";
import { Row } from "@/src/components/kit/Layout";
import { Card } from "@/src/components/kit/Surface";

interface SectionProps {
  title: string;
  hint?: string;
  /** Shown at the right of the title. */
  actions?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, hint, actions, children }: SectionProps): ReactNode {
  return (
    <Card role="group" aria-label={title}>
      <Row justify="space-between" wraps>
        <AppText variant="cardTitle" role="heading" aria-level={2}>
          {title}
        </AppText>
        {actions}
      </Row>
      {hint !== undefined && <AppText variant="small">{hint}</AppText>}
      {children}
    </Card>
  );
}
