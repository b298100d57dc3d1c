import { TOKENS_KEY } from "./tokens";

/** React Query already follows the browser's focus and connection. Other tabs are what is left. */
export function subscribeToDeviceEvents(): void {
  window.addEventListener("storage", ({ key, oldValue, newValue }) => {
    // After a sign-in or sign-out in another tab, this one must not go on as the previous account.
    if (key === TOKENS_KEY && (!oldValue || !newValue)) window.location.reload();
  });
}
