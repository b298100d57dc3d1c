import {
  createSessionEndpoint,
  requestCodeEndpoint,
  signOutEndpoint,
} from "@tonada/core/contract/auth";
import type { EndpointInput } from "@tonada/core/contract/endpoint";
import { callEndpoint } from "@/src/api/client";
import { clearQueryCache } from "@/src/api/queryClient";
import { clearTokens, saveTokens, useTokenState } from "@/src/api/tokens";

export type Credentials = EndpointInput<typeof createSessionEndpoint>["body"];

export function requestSignInCode(email: string): Promise<void> {
  return callEndpoint(requestCodeEndpoint, { body: { email } });
}

export async function signIn(credentials: Credentials): Promise<void> {
  const tokens = await callEndpoint(createSessionEndpoint, { body: credentials });
  // The cache may still hold the previous account's data.
  await clearQueryCache();
  await saveTokens(tokens);
}

export async function signOut(): Promise<void> {
  const { tokens } = useTokenState.getState();
  await clearTokens();
  if (!tokens) return;
  // Signing out must work offline, where the server's session is left to expire.
  callEndpoint(signOutEndpoint, { body: { refreshToken: tokens.refreshToken } }).catch(
    (error: unknown) => console.warn("Session revocation failed", error),
  );
}
