// Prints how often simulated learners of each level are placed there.
// Usage: npm run eval:placement
import { LEVEL_IDS } from "@tonada/core/contract/level";
import { simulatePlacement } from "./simulatePlacement";

const TEST_COUNT = 2000;
const OWN_LEVEL_PERCENTS = [0, 30];

for (const ownLevelPercent of OWN_LEVEL_PERCENTS) {
  console.log(`Learners who know ${ownLevelPercent}% of their own level`);
  for (const levelId of LEVEL_IDS) {
    const { accuracy, meanQuestionCount } = simulatePlacement(
      { levelId, ownLevelPercent },
      TEST_COUNT,
    );
    console.log(
      `  HSK ${levelId}: ${(100 * accuracy).toFixed(1)}% in ${meanQuestionCount.toFixed(1)} questions`,
    );
  }
}
