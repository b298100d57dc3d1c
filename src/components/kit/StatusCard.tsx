import type { ReactNode } from "react";
import { AppText } from "./AppText";
import { Button, type ButtonProps } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Column } from "./Layout";
import { Card } from "./Surface";

interface StatusCardProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** The empty, locked or failed state of a screen, with what to do next. */
export function StatusCard({ icon, title, message, action }: StatusCardProps): ReactNode {
  return (
    <Card>
      <Column gap="small" align="center">
        <Icon name={icon} size={32} />
        <AppText variant="cardTitle" role="heading" isCentered>
          {title}
        </AppText>
        <AppText isCentered>{message}</AppText>
      </Column>
      {action && <Button {...action} />}
    </Card>
  );
}
