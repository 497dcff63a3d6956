import type { Timestamp } from '@/domain/records';
import type { Clock } from '@/services/types';

import type { DataPlatform } from '../platform';
import { Backoff } from './Backoff';

export interface SyncActivity {
  isSyncing: boolean;
  /** When a pass last ended without an error, since launch. */
  lastSyncedAt: Timestamp | null;
  /** The first error of the last pass. Its retry is scheduled. */
  error: Error | null;
}

export const IDLE_SYNC_ACTIVITY: SyncActivity = {
  isSyncing: false,
  lastSyncedAt: null,
  error: null,
};

/** Resolves to false to ask for a retry although no error occurred. */
export type SyncStep = () => Promise<boolean> | Promise<void>;

interface SyncLoopOptions {
  steps: readonly SyncStep[];
  clock: Clock;
  platform: DataPlatform;
  signal: AbortSignal;
  onActivity(update: Partial<SyncActivity>): void;
}

/** Runs one pass over the steps at a time, and retries with backoff until a pass is complete. */
export class SyncLoop {
  private readonly backoff: Backoff;
  private runningLoop: Promise<void> | undefined;
  private isPassRequested = false;

  constructor(private readonly options: SyncLoopOptions) {
    this.backoff = new Backoff(options.platform);
    options.signal.addEventListener('abort', () => this.backoff.reset());
  }

  /** Resolves after a pass that started after this call. Errors go to `onActivity`. */
  requestSync(): Promise<void> {
    this.isPassRequested = true;
    this.runningLoop ??= this.runLoop();
    return this.runningLoop;
  }

  resetBackoff(): void {
    this.backoff.reset();
  }

  private async runLoop(): Promise<void> {
    // Yielding first lets `requestSync` store this promise before the loop can end.
    await Promise.resolve();
    while (this.isPassRequested && !this.options.signal.aborted) {
      this.isPassRequested = false;
      await this.runPass();
    }
    this.runningLoop = undefined;
  }

  private async runPass(): Promise<void> {
    const { steps, clock, signal } = this.options;
    this.options.onActivity({ isSyncing: true });
    let isComplete = true;
    let error: Error | null = null;
    for (const runStep of steps) {
      try {
        if ((await runStep()) === false) isComplete = false;
      } catch (cause) {
        error ??= cause instanceof Error ? cause : new Error(String(cause));
      }
      if (signal.aborted) return;
    }

    if (isComplete && !error) this.backoff.reset();
    else this.backoff.scheduleRetry(() => void this.requestSync());
    this.options.onActivity({
      isSyncing: false,
      error,
      ...(!error && { lastSyncedAt: clock.getNow().toISOString() }),
    });
  }
}
