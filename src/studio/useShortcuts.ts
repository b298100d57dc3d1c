import { useLayoutEffect } from "react";

/** The keys of `handlers` are lowercase `KeyboardEvent.key` values. */
export function useShortcuts(handlers: Record<string, () => void>): void {
  // A passive effect runs after the paint, so a quick key press would get the previous handlers.
  useLayoutEffect(() => {
    const handleKey = (event: KeyboardEvent): void => {
      const handler = handlers[event.key.toLowerCase()];
      if (!handler || event.ctrlKey || event.metaKey || event.altKey) return;
      // Otherwise Space would also press the focused button, or scroll the page.
      event.preventDefault();
      event.stopPropagation();
      if (!event.repeat) handler();
    };
    document.addEventListener("keydown", handleKey, { capture: true });
    return () => document.removeEventListener("keydown", handleKey, { capture: true });
  }, [handlers]);
}
