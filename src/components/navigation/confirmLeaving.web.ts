import type { LeavePrompt } from "./confirmLeaving";

export function confirmLeaving({ title, message }: LeavePrompt, onConfirm: () => void): void {
  if (window.confirm(`${title}\n${message}`)) onConfirm();
}
