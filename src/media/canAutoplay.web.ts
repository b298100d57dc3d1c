/** Browsers refuse to play sound until the user has interacted with the page. */
export function canAutoplay(): boolean {
  // Safari before 16.4 has no `userActivation`.
  return navigator.userActivation?.hasBeenActive ?? false;
}
