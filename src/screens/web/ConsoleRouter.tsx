import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ScreenFrame } from "@/src/components/kit/Screen";
import { consoleTranslation } from "@/src/i18n/consoleTranslation";
import { i18n } from "@/src/i18n/i18n";
import { NotFoundScreen } from "@/src/screens/mobile/NotFoundScreen";
import { ConsoleTopBar } from "./ConsoleTopBar";
import { CONSOLE_PAGES } from "./consolePages";

i18n.addResourceBundle("es", "translation", consoleTranslation);

/** Shows the entry of `CONSOLE_PAGES` that the URL names, under the top bar. */
export function ConsoleRouter(): ReactNode {
  const { page: pageName = "overview", id } = useLocalSearchParams<{
    page?: string;
    id?: string;
  }>();
  const page = CONSOLE_PAGES.find(({ name }) => name === pageName);

  const renderPage = (): ReactNode => {
    if (page && id === undefined) return <page.Page />;
    if (page?.DetailPage && id !== undefined) return <page.DetailPage key={id} id={id} />;
    return <NotFoundScreen />;
  };

  return (
    <ScreenFrame>
      <ConsoleTopBar currentPageName={pageName} />
      {renderPage()}
    </ScreenFrame>
  );
}
