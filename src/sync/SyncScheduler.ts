/** Facts recorded within this time are batched into one request. */
const BATCHING_DELAY_MS = 400;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Decides when `sync` runs: shortly after a request, and with exponential backoff on failure. */
export class SyncScheduler {
  private timeout: ReturnType<typeof setTimeout> | null = null;
  private failureCount = 0;
  private isStopped = false;

  constructor(private readonly sync: () => Promise<void>) {}

  /** Does not shorten a pending backoff. */
  requestSync(): void {
    if (this.timeout === null) this.scheduleSync(BATCHING_DELAY_MS);
  }

  /** Never rejects: a failure schedules the retry. */
  async syncNow(): Promise<void> {
    this.cancelTimeout();
    try {
      await this.sync();
      this.failureCount = 0;
    } catch {
      const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
      this.failureCount += 1;
      // Jitter keeps all phones from returning at once after an outage.
      this.scheduleSync(delayMs * (0.5 + Math.random() / 2));
    }
  }

  stop(): void {
    this.isStopped = true;
    this.cancelTimeout();
  }

  private scheduleSync(delayMs: number): void {
    this.cancelTimeout();
    if (!this.isStopped) this.timeout = setTimeout(() => void this.syncNow(), delayMs);
  }

  private cancelTimeout(): void {
    if (this.timeout !== null) clearTimeout(this.timeout);
    this.timeout = null;
  }
}
