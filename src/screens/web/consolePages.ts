import type { ParseKeys } from "i18next";
import type { ComponentType } from "react";
import { OverviewPage } from "./OverviewPage";

interface ConsolePageEntry {
  /** The URL segment after `/admin`. */
  name: string;
  labelKey: ParseKeys;
  Page: ComponentType;
  /** Shown at `/admin/<name>/<id>`. */
  DetailPage?: ComponentType<{ id: string }>;
}

/** In the order of the top bar. */
export const CONSOLE_PAGES: readonly ConsolePageEntry[] = [
  { name: "overview", labelKey: "console.overview.title", Page: OverviewPage },
];
