import { useState } from "react";
import { v4 as createUuid } from "uuid";

/** The id of the practice run on screen, and a function that starts another. */
export function useRunId(): [runId: string, startNewRun: () => void] {
  const [runId, setRunId] = useState(() => createUuid());
  return [runId, () => setRunId(createUuid())];
}
