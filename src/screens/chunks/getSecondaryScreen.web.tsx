import { useQuery } from "@tanstack/react-query";
import { createElement, type ComponentType, type ReactNode } from "react";
import { ChunkView, createChunkQuery } from "./ChunkView";
import type { SecondaryScreenName } from "./secondaryScreens";

const screensQuery = createChunkQuery("secondaryScreens", () => import("./secondaryScreens"));

export function getSecondaryScreen(name: SecondaryScreenName): ComponentType {
  return function SecondaryScreen(): ReactNode {
    return (
      <ChunkView chunkQuery={screensQuery}>
        {({ SECONDARY_SCREENS }) => createElement(SECONDARY_SCREENS[name])}
      </ChunkView>
    );
  };
}

/** Downloads the screens in the background, so that they open at once, and offline too. */
export function useSecondaryScreensDownload(): void {
  useQuery(screensQuery);
}
