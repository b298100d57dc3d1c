import type { ReactNode } from "react";
import { AppText } from "./AppText";

export function ErrorText({ message }: { message: string | null | undefined }): ReactNode {
  if (!message) return null;
  return (
    <AppText variant="small" color="danger" role="alert">
      {message}
    </AppText>
  );
}
