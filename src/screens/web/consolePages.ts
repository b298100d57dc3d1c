import type { ParseKeys } from "i18next";
import type { ComponentType } from "react";
import { AccountsPage } from "./AccountsPage";
import { CharacterPage } from "./CharacterPage";
import { CharactersPage } from "./CharactersPage";
import { LessonPage } from "./LessonPage";
import { LessonsPage } from "./LessonsPage";
import { OverviewPage } from "./OverviewPage";
import { ReportsPage } from "./ReportsPage";
import { StudioDetailPage, StudioPage } from "./StudioPage";
import { WordPage } from "./WordPage";
import { WordsPage } from "./WordsPage";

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
  { name: "lessons", labelKey: "console.lessons.title", Page: LessonsPage, DetailPage: LessonPage },
  { name: "words", labelKey: "console.words.title", Page: WordsPage, DetailPage: WordPage },
  { name: "studio", labelKey: "studio.title", Page: StudioPage, DetailPage: StudioDetailPage },
  {
    name: "characters",
    labelKey: "console.characters.title",
    Page: CharactersPage,
    DetailPage: CharacterPage,
  },
  { name: "reports", labelKey: "console.reports.title", Page: ReportsPage },
  { name: "accounts", labelKey: "console.accounts.title", Page: AccountsPage },
];
