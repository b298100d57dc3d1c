export function canAutoplay(): boolean {
  return true;
}
