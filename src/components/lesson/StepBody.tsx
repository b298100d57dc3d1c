import type { Step, StepOfKind } from "@tonada/core/contract/step";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/components/kit/Button";
import { ScreenBody } from "@/src/components/kit/Screen";

export interface StepProps<Kind extends Step["kind"]> {
  step: StepOfKind<Kind>;
  onDone: () => void;
}

/** The body of a step that is only read, with its Continue button. */
export function StepBody({
  children,
  onDone,
}: {
  children: ReactNode;
  onDone: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenBody footer={<Button label={t("common.continue")} onPress={onDone} />}>
      {children}
    </ScreenBody>
  );
}
