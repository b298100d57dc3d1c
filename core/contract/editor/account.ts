import { z } from "zod";
import { emailSchema } from "../auth";
import { defineEndpoint, idParamsSchema } from "../endpoint";
import { entitlementSchema, userSchema } from "../user";

const managedAccountSchema = userSchema
  .pick({ id: true, email: true, displayName: true, role: true })
  .extend({
    entitlement: entitlementSchema,
    /** The last day of the staff grant in force, in the learner's time zone. */
    grantLastDate: z.iso.date().nullable(),
  });
export type ManagedAccount = z.infer<typeof managedAccountSchema>;

export const listAccountsEndpoint = defineEndpoint({
  method: "GET",
  path: "/editor/accounts",
  summary: "Find the account with an e-mail address. Without one, list the editors",
  access: "editor",
  query: z.object({ email: emailSchema.optional() }),
  response: z.object({ accounts: z.array(managedAccountSchema) }),
});

export const grantPremiumEndpoint = defineEndpoint({
  method: "PUT",
  path: "/editor/accounts/:id/grant",
  summary: "Grant Premium through a date. Replaces an earlier staff grant",
  access: "editor",
  params: idParamsSchema,
  body: z.object({ lastDate: z.iso.date("Elige una fecha.") }),
});

export const revokePremiumEndpoint = defineEndpoint({
  method: "DELETE",
  path: "/editor/accounts/:id/grant",
  summary: "End a staff grant now. Purchases are not affected",
  access: "editor",
  params: idParamsSchema,
});

export const setRoleEndpoint = defineEndpoint({
  method: "PUT",
  path: "/editor/accounts/:id/role",
  summary: "Give another account the editor role, or take it away",
  access: "editor",
  params: idParamsSchema,
  body: userSchema.pick({ role: true }),
});
