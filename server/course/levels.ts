import type { Level } from "@tonada/core/contract/level";
import { isFreeLevel } from "@tonada/core/rules/access";
import { and, eq, getTableColumns } from "drizzle-orm";
import type { Queryable } from "../database/database";
import { lessons, levels, words } from "./tables";

export async function listLevels(database: Queryable): Promise<Level[]> {
  const rows = await database
    .select({
      ...getTableColumns(levels),
      lessonCount: database.$count(
        lessons,
        and(eq(lessons.levelId, levels.id), eq(lessons.published, true)),
      ),
      wordCount: database.$count(words, eq(words.levelId, levels.id)),
    })
    .from(levels)
    .orderBy(levels.id);
  return rows.map((row) => ({ ...row, freeAccess: isFreeLevel(row.id) }));
}
