import type { Country } from "@tonada/core/contract/user";

export const GLOBAL_WEEK_BOARD_PREFIX = "week:";
export const COUNTRY_BOARD_PREFIX = "country:";

export function getLessonBoard(lessonId: string): string {
  return `lesson:${lessonId}`;
}

export function getGlobalWeekBoard(weekStartDate: string): string {
  return GLOBAL_WEEK_BOARD_PREFIX + weekStartDate;
}

/** The part of `globalBoard` that is from `country`. */
export function getCountryBoard(globalBoard: string, country: Country): string {
  return `${COUNTRY_BOARD_PREFIX}${country}:${globalBoard}`;
}
