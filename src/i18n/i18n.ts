import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import type { consoleTranslation } from "./consoleTranslation";
import "./pluralRules";
import { translation } from "./translation";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof translation & typeof consoleTranslation };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "es",
  resources: { es: { translation } },
  // React renders strings as text, so escaping would show entities.
  interpolation: { escapeValue: false },
});
