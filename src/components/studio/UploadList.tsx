import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { ErrorText } from "@/src/components/kit/ErrorText";
import { IconButton } from "@/src/components/kit/IconButton";
import { Column, Row } from "@/src/components/kit/Layout";
import { ProgressBar } from "@/src/components/kit/ProgressBar";
import { Tile } from "@/src/components/kit/Surface";
import { Tag } from "@/src/components/kit/Tag";
import { removeUpload, startUpload, useUploads, type Upload } from "@/src/studio/uploads";

interface FileProblemProps {
  name: string;
  message: string;
  onDismiss: () => void;
  /** Buttons that resolve the problem. */
  children: ReactNode;
}

export function FileProblem({ name, message, onDismiss, children }: FileProblemProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Tile gap="small" role="group" aria-label={name}>
      <Row>
        <Column gap="tight" grows>
          <AppText variant="strong">{name}</AppText>
          <ErrorText message={message} />
        </Column>
        <IconButton
          icon="close"
          accessibilityLabel={t("studio.files.dismiss", { name })}
          onPress={onDismiss}
        />
      </Row>
      {children}
    </Tile>
  );
}

function UploadRow({ upload }: { upload: Upload }): ReactNode {
  const { t } = useTranslation();
  const { name, fraction, failure } = upload;
  if (failure) {
    return (
      <FileProblem name={name} message={failure.message} onDismiss={() => removeUpload(upload)}>
        {failure.canRetry && (
          <Button
            variant="secondary"
            label={t("common.retry")}
            onPress={() => startUpload(upload)}
          />
        )}
      </FileProblem>
    );
  }
  return (
    <Column gap="tight">
      <AppText variant="small">{name}</AppText>
      <ProgressBar
        fraction={fraction}
        accessibilityLabel={t("studio.uploads.progress", { name })}
      />
    </Column>
  );
}

export function UploadList(): ReactNode {
  const { t } = useTranslation();
  const { uploads, doneCount } = useUploads();
  return (
    <>
      {doneCount > 0 && (
        <Row role="status">
          <Tag
            icon="checkmark"
            color="success"
            label={t("studio.uploads.done", { count: doneCount })}
          />
        </Row>
      )}
      {uploads.map((upload) => (
        <UploadRow key={upload.id} upload={upload} />
      ))}
    </>
  );
}
