import type { LessonBundle } from "@tonada/core/contract/lesson";
import { createContext, use } from "react";

export const LessonBundleContext = createContext<LessonBundle | null>(null);

export function useLessonBundle(): LessonBundle {
  const bundle = use(LessonBundleContext);
  if (!bundle) throw new Error("useLessonBundle requires a LessonBundleContext provider");
  return bundle;
}
