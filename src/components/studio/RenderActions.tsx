import { useMutation } from "@tanstack/react-query";
import type { Render, RenderChange, Timing } from "@tonada/core/contract/editor/studio";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "@/src/api/errors";
import { changeRender, refreshStudioQueries } from "@/src/api/studio";
import { AppText } from "@/src/components/kit/AppText";
import { Button, type ButtonProps } from "@/src/components/kit/Button";
import { Row } from "@/src/components/kit/Layout";
import { showNotice } from "@/src/components/kit/Notice";
import { Card } from "@/src/components/kit/Surface";
import { formatLastChange } from "./formatLastChange";
import { RenderStatusTags } from "./RenderStatusTags";

interface RenderActionsProps {
  render: Render;
  /** Undefined when the editor has moved nothing. */
  editedTiming?: Timing;
  /** A last button. */
  children: ReactNode;
}

export function RenderActions({ render, editedTiming, children }: RenderActionsProps): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (change: RenderChange) => changeRender(render, change),
    onError: (error) => showNotice(getErrorMessage(error), "danger"),
    onSettled: refreshStudioQueries,
  });

  const confirmChange = ({ action }: RenderChange): boolean =>
    action === "withdraw" || action === "discard"
      ? window.confirm(t(`studio.review.confirmations.${action}`))
      : true;
  const renderButton = (change: RenderChange, variant: ButtonProps["variant"]): ReactNode => (
    <Button
      variant={variant}
      label={t(`studio.review.actions.${change.action}`)}
      isDisabled={isPending}
      isBusy={isPending && variables.action === change.action}
      onPress={() => confirmChange(change) && mutate(change)}
    />
  );

  const isPublished = render.status === "published";
  const canPublish = isPublished ? editedTiming !== undefined : render.file !== null;
  return (
    <Card>
      <Row gap="small" wraps>
        <RenderStatusTags render={render} />
        <AppText variant="small">{formatLastChange(render)}</AppText>
      </Row>
      <Row wraps>
        {canPublish && renderButton({ action: "publish", timing: editedTiming }, "primary")}
        {editedTiming &&
          !isPublished &&
          renderButton({ action: "save", timing: editedTiming }, "secondary")}
        {render.status === "failed" && renderButton({ action: "retry" }, "primary")}
        {renderButton({ action: isPublished ? "withdraw" : "discard" }, "danger")}
        {children}
      </Row>
    </Card>
  );
}
