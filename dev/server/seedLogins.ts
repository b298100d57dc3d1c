import { hashPassword } from "@tonada/server/auth/passwords";
import type { ServerContext } from "@tonada/server/context";
import { getFirstRow } from "@tonada/server/database/queries";
import { getEntitlement, grantPremium } from "@tonada/server/entitlements/entitlements";
import { users, type UserRow } from "@tonada/server/users/tables";
import { addYears } from "date-fns/addYears";
import logins from "../logins.json";

interface TestAccount {
  login: { email: string; password: string };
  profile: Pick<UserRow, "displayName" | "country" | "role">;
  isPremium: boolean;
}

const TEST_ACCOUNTS: TestAccount[] = [
  {
    login: logins.free,
    profile: { displayName: "Ana", country: "MX", role: "learner" },
    isPremium: false,
  },
  {
    login: logins.premium,
    profile: { displayName: "Martín", country: "AR", role: "learner" },
    isPremium: true,
  },
  {
    login: logins.editor,
    profile: { displayName: "Lucía", country: "ES", role: "editor" },
    isPremium: true,
  },
];

/** Creates the missing accounts of logins.json and resets their passwords. Progress is kept. */
export async function seedLogins({ database, clock }: ServerContext): Promise<void> {
  const now = clock.now();
  for (const { login, profile, isPremium } of TEST_ACCOUNTS) {
    const passwordHash = await hashPassword(login.password);
    const rows = await database
      .insert(users)
      .values({ email: login.email, passwordHash, ...profile })
      .onConflictDoUpdate({ target: users.email, set: { passwordHash, role: profile.role } })
      .returning();
    const userId = getFirstRow(rows).id;
    if (isPremium && !(await getEntitlement(database, userId, now)).premium) {
      await grantPremium(database, {
        userId,
        startsAt: addYears(now, -1),
        endsAt: addYears(now, 1),
      });
    }
  }
}
