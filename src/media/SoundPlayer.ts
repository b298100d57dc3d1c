/** Plays one sound once. It starts loading when it is created. */
export interface SoundPlayer {
  start(startSec: number, rate: number): Promise<void>;
  getTimeSec(): number;
  /** Whether the system paused the sound, as it does when headphones are disconnected. */
  isInterrupted(): boolean;
  hasEnded(): boolean;
  /** Stops the sound and frees the player. It is safe while `start` is still pending. */
  release(): void;
}
