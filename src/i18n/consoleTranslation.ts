import { consoleTexts } from "./es/console";

/** Added to `translation` when the console loads, so that learners do not download it. */
export const consoleTranslation = {
  console: consoleTexts,
};
