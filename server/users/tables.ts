import type { Country, Preferences, User } from "@tonada/core/contract/user";
import { boolean, date, integer, jsonb, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";

/** The ISO instant at which each preference was last set. */
export type PreferenceTimes = Partial<Record<keyof Preferences, string>>;

/** `User.rank` is not stored: it is a function of `xp`. */
export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  authId: uuid().notNull().defaultRandom(),
  /** Trimmed and lowercase. */
  email: text().notNull().unique(),
  passwordHash: text(),
  role: text().$type<User["role"]>().notNull().default("learner"),
  displayName: text(),
  country: text().$type<Country>(),
  startLevel: integer().notNull().default(1),
  script: text().$type<Preferences["script"]>().notNull().default("simplified"),
  phonetic: text().$type<Preferences["phonetic"]>().notNull().default("pinyin"),
  theme: text().$type<Preferences["theme"]>().notNull().default("system"),
  reminderTime: text(),
  remindersOn: boolean().notNull().default(false),
  showsReading: boolean().notNull().default(true),
  showsTranslation: boolean().notNull().default(true),
  fadesReading: boolean().notNull().default(false),
  autoplaysAudio: boolean().notNull().default(true),
  /** Lets the latest change win when an older one arrives later from an offline device. */
  preferenceTimes: jsonb().$type<PreferenceTimes>().notNull().default({}),
  xp: integer().notNull().default(0),
  /** The length of the streak that ends at `lastStudyDate`, however long ago that is. */
  streakDays: integer().notNull().default(0),
  lastStudyDate: date(),
  /** The IANA zone of the latest study, in which a lapsed streak is detected. */
  timeZone: text().notNull().default("UTC"),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});
export type UserRow = typeof users.$inferSelect;
