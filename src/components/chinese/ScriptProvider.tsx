import type { Preferences } from "@tonada/core/contract/user";
import {
  createContext,
  use,
  useDeferredValue,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { usePreferences } from "@/src/settings/preferences";

/** True around text that is mounted but out of view. It switches script after the visible text. */
export const IsOffscreenContext = createContext(false);

export const ScriptContext = createContext<Preferences["script"]>("simplified");

/** Gives the words of one text their script, with one subscription for all of them. */
export function ScriptProvider({ children }: PropsWithChildren): ReactNode {
  const script = usePreferences((preferences) => preferences.script);
  const deferredScript = useDeferredValue(script);
  const isOffscreen = use(IsOffscreenContext);
  return <ScriptContext value={isOffscreen ? deferredScript : script}>{children}</ScriptContext>;
}
