import { useMutation } from "@tanstack/react-query";
import type { Diploma } from "@tonada/core/contract/diploma";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { fetchDiplomaPdf, renameDiploma } from "@/src/api/diplomas";
import { getErrorMessage } from "@/src/api/errors";
import { Button } from "@/src/components/kit/Button";
import { ErrorText } from "@/src/components/kit/ErrorText";
import { Column } from "@/src/components/kit/Layout";
import { EXPORT_METHOD, exportFile, printPdf } from "@/src/files/outgoingFiles";
import { DiplomaNameForm } from "./DiplomaNameForm";
import { DiplomaSummary } from "./DiplomaSummary";

const PDF_ACTIONS = { export: exportFile, print: printPdf };

export function IssuedDiploma({ diploma }: { diploma: Diploma }): ReactNode {
  const { t } = useTranslation();
  const [isRenaming, setIsRenaming] = useState(false);
  const delivery = useMutation({
    mutationFn: async (action: keyof typeof PDF_ACTIONS) =>
      PDF_ACTIONS[action]({
        name: t("diploma.fileName", { levelId: diploma.levelId, serial: diploma.serial }),
        mimeType: "application/pdf",
        content: await fetchDiplomaPdf(diploma),
      }),
  });
  const pendingAction = delivery.isPending ? delivery.variables : null;

  if (isRenaming) {
    const closeForm = (): void => setIsRenaming(false);
    return (
      <DiplomaNameForm
        initialName={diploma.fullName}
        submitLabel={t("common.save")}
        onSubmit={(fullName) => renameDiploma(diploma.id, fullName).then(closeForm)}
        onCancel={closeForm}
      />
    );
  }
  return (
    <>
      <DiplomaSummary diploma={diploma} />
      <Column gap="tile">
        <ErrorText message={delivery.error && getErrorMessage(delivery.error)} />
        <Button
          icon={`${EXPORT_METHOD}-outline`}
          label={t(`diploma.export.${EXPORT_METHOD}`)}
          isBusy={pendingAction === "export"}
          onPress={() => delivery.mutate("export")}
        />
        <Button
          variant="secondary"
          icon="print-outline"
          label={t("diploma.print")}
          isBusy={pendingAction === "print"}
          onPress={() => delivery.mutate("print")}
        />
        <Button
          variant="secondary"
          icon="create-outline"
          label={t("diploma.rename")}
          onPress={() => setIsRenaming(true)}
        />
      </Column>
    </>
  );
}
