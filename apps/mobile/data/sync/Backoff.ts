import type { CancelTimer, DataPlatform } from '../platform';

const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Schedules retries with exponential backoff. Jitter spreads phones out after an outage. */
export class Backoff {
  private delayMs = INITIAL_DELAY_MS;
  private cancelTimer: CancelTimer | undefined;

  constructor(private readonly platform: DataPlatform) {}

  scheduleRetry(retry: () => void): void {
    this.cancelTimer?.();
    this.cancelTimer = this.platform.setTimer(retry, (this.delayMs * (1 + Math.random())) / 2);
    this.delayMs = Math.min(2 * this.delayMs, MAX_DELAY_MS);
  }

  reset(): void {
    this.cancelTimer?.();
    this.delayMs = INITIAL_DELAY_MS;
  }
}
