import { router } from "expo-router";

/** Unmounts an open detail page, so a form with unsaved changes gets to ask first. */
export function openConsolePage(page: string): void {
  router.dismissTo({ pathname: "/admin/[page]", params: { page } });
}

/** The current page stays mounted, and keeps its state for the way back. */
export function openConsoleDetail(page: string, id: string, query?: Record<string, string>): void {
  router.push({ pathname: "/admin/[page]/[id]", params: { ...query, page, id } });
}

export function replaceConsoleDetail(page: string, id: string): void {
  router.replace({ pathname: "/admin/[page]/[id]", params: { page, id } });
}
