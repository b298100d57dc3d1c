import { emailSchema } from "@tonada/core/contract/auth";
import { getDatabaseUrlOrLocal } from "../database/connection";
import { closeDatabase, openDatabase } from "../database/database";
import { migrateDatabase } from "../database/migrateDatabase";
import { runMain, StartupError } from "../startup";
import { users } from "../users/tables";

// Gives an account the editor role, and creates the account if it does not exist.
await runMain(async () => {
  const email = emailSchema.safeParse(process.argv[2]).data;
  if (!email) throw new StartupError("Usage: npm run editor:add -- <e-mail address>");

  const databaseUrl = getDatabaseUrlOrLocal();
  await migrateDatabase(databaseUrl);
  const database = openDatabase(databaseUrl);
  await database
    .insert(users)
    .values({ email, role: "editor" })
    .onConflictDoUpdate({ target: users.email, set: { role: "editor" } });
  await closeDatabase(database);
  console.log(`${email} is an editor. Sign in on the web and open /admin.`);
});
