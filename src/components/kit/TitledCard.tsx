import type { ReactNode } from "react";
import { AppText } from "./AppText";
import { Column } from "./Layout";
import { Card } from "./Surface";

interface TitledCardProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function TitledCard({ title, hint, children }: TitledCardProps): ReactNode {
  return (
    <Card>
      <Column gap="tight">
        <AppText variant="cardTitle" role="heading">
          {title}
        </AppText>
        {hint !== undefined && <AppText variant="small">{hint}</AppText>}
      </Column>
      {children}
    </Card>
  );
}
