import type { NavigationProp } from "@react-navigation/native";
import { router, useNavigation } from "expo-router";

const PAGE_ROUTE_NAME = "[page]/index";

type ConsoleNavigation = NavigationProp<Record<string, { page: string } | undefined>>;

/**
 * Returns a function that makes `page` the only screen of the stack. If it is already mounted, it
 * keeps its state. A form with unsaved changes asks before it is removed.
 */
export function useOpenConsolePage(): (page: string) => void {
  const navigation = useNavigation<ConsoleNavigation>();
  return (page) => {
    const mountedRoute = navigation
      .getState()
      .routes.find(({ name, params }) => name === PAGE_ROUTE_NAME && params?.page === page);
    // Not router.dismissTo: when its history.go takes over 100 ms, the router treats the event as
    // the browser's back button and opens the previous page.
    navigation.reset({
      routes: [{ key: mountedRoute?.key, name: PAGE_ROUTE_NAME, params: { page } }],
    });
  };
}

/** The current page stays mounted, and keeps its state for the way back. */
export function openConsoleDetail(page: string, id: string, query?: Record<string, string>): void {
  router.push({ pathname: "/admin/[page]/[id]", params: { ...query, page, id } });
}

export function replaceConsoleDetail(page: string, id: string): void {
  router.replace({ pathname: "/admin/[page]/[id]", params: { page, id } });
}
