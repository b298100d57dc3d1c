// Browsers have no keychain. localStorage is private to the origin and shared between its tabs.

export async function readSecret(key: string): Promise<string | null> {
  return localStorage.getItem(key);
}

export async function writeSecret(key: string, value: string): Promise<void> {
  localStorage.setItem(key, value);
}

export async function removeSecret(key: string): Promise<void> {
  localStorage.removeItem(key);
}
