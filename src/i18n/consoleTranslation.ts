import { consoleTexts } from "./es/console";
import { studio } from "./es/studio";

/** Added to `translation` when the console loads, so that learners do not download it. */
export const consoleTranslation = {
  console: consoleTexts,
  studio,
};
