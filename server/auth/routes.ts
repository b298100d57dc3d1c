import {
  createSessionEndpoint,
  refreshSessionEndpoint,
  requestCodeEndpoint,
  signOutEndpoint,
} from "@tonada/core/contract/auth";
import type { FastifyInstance } from "fastify";
import { registerEndpoint } from "../http/registerEndpoint";
import { CODE_REQUEST_LIMIT, consumeAuthLimit, refundAuthLimit } from "./limits";
import { refreshSession, revokeSession } from "./sessions";
import { signInWithCode, signInWithPassword } from "./signIn";
import { sendSignInCode } from "./signInCodes";

export function registerAuthRoutes(app: FastifyInstance): void {
  registerEndpoint(app, requestCodeEndpoint, async ({ context, body, request }) => {
    const requester = { email: body.email, ip: request.ip };
    await consumeAuthLimit(context, CODE_REQUEST_LIMIT, requester);
    try {
      await sendSignInCode(context, body.email);
    } catch (error) {
      // Retries during a mail outage must not leave the user blocked when it ends.
      await refundAuthLimit(context, CODE_REQUEST_LIMIT, requester);
      throw error;
    }
  });

  registerEndpoint(app, createSessionEndpoint, ({ context, body, request }) => {
    const requester = { email: body.email, ip: request.ip };
    return body.code === undefined
      ? signInWithPassword(context, requester, body.password ?? "")
      : signInWithCode(context, requester, body.code);
  });

  registerEndpoint(app, refreshSessionEndpoint, ({ context, body }) =>
    refreshSession(context, body.refreshToken),
  );

  registerEndpoint(app, signOutEndpoint, ({ context, body }) =>
    revokeSession(context, body.refreshToken),
  );
}
