/** Browsers refuse to play sound until the user has interacted with the page. */
export function canAutoplay(): boolean {
  return navigator.userActivation.hasBeenActive;
}
