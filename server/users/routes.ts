import {
  deleteAccountEndpoint,
  getAccountEndpoint,
  updateAccountEndpoint,
} from "@tonada/core/contract/user";
import type { FastifyInstance } from "fastify";
import { registerEndpoint } from "../http/registerEndpoint";
import { deleteAccount, getAccount, updateUser } from "./account";

export function registerUserRoutes(app: FastifyInstance): void {
  registerEndpoint(app, getAccountEndpoint, ({ context, user }) => getAccount(context, user));

  registerEndpoint(app, updateAccountEndpoint, async ({ context, user, body }) => {
    await updateUser(context, user.id, body);
    return getAccount(context, { ...user, ...body });
  });

  registerEndpoint(app, deleteAccountEndpoint, async ({ context, user }) => {
    const account = await getAccount(context, user);
    await deleteAccount(context, user);
    return account;
  });
}
