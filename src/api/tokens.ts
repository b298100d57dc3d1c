import { tokenPairSchema, type TokenPair } from "@tonada/core/contract/auth";
import { create } from "zustand";
import { readSecret, removeSecret, writeSecret } from "@/src/storage/secretStore";

export const TOKENS_KEY = "tonada.tokens";

interface TokenState {
  isRestored: boolean;
  tokens: TokenPair | null;
}

export const useTokenState = create<TokenState>(() => ({ isRestored: false, tokens: null }));

export async function restoreTokens(): Promise<TokenPair | null> {
  const storedJson = await readSecret(TOKENS_KEY);
  const tokens = storedJson ? tokenPairSchema.parse(JSON.parse(storedJson)) : null;
  useTokenState.setState({ isRestored: true, tokens });
  return tokens;
}

export async function saveTokens(tokens: TokenPair): Promise<void> {
  await writeSecret(TOKENS_KEY, JSON.stringify(tokens));
  useTokenState.setState({ tokens });
}

export async function clearTokens(): Promise<void> {
  await removeSecret(TOKENS_KEY);
  useTokenState.setState({ tokens: null });
}
