import type { ReactNode } from "react";
import { AppText } from "./AppText";
import { useAnnouncement } from "./useAnnouncement";

export function ErrorText({ message }: { message: string | null | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText variant="small" color="danger" role="alert">
      {message}
    </AppText>
  );
}
