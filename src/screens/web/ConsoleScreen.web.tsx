import type { ReactNode } from "react";
import { ChunkView, createChunkQuery } from "@/src/screens/chunks/ChunkView";

const consoleQuery = createChunkQuery("console", () => import("./ConsoleRouter"));

export function ConsoleScreen(): ReactNode {
  return (
    <ChunkView chunkQuery={consoleQuery}>{({ ConsoleRouter }) => <ConsoleRouter />}</ChunkView>
  );
}
