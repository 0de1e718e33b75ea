import { BackoffRange, getRetryDelayMs } from './backoff';

/** Runs `attempt` one at a time, and again with backoff for as long as it returns false. `attempt` must not reject. */
export class RetryingTask {
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private scheduledAt = Infinity;
  private currentRun: Promise<void> | null = null;
  private nextRun: Promise<void> | null = null;
  private isStopped = false;

  constructor(
    private readonly attempt: () => Promise<boolean>,
    private readonly backoffRange: BackoffRange,
  ) {}

  /** Resolves after an attempt that began after this call. Calls during one attempt share the next. */
  run(): Promise<void> {
    if (this.currentRun) {
      this.nextRun ??= this.currentRun.then(() => {
        this.nextRun = null;
        return this.run();
      });
      return this.nextRun;
    }
    this.clearTimer();
    if (this.isStopped) {
      return Promise.resolve();
    }
    this.currentRun = this.attempt().then(isComplete => {
      this.currentRun = null;
      this.failureCount = isComplete ? 0 : this.failureCount + 1;
      if (!isComplete) {
        this.schedule(getRetryDelayMs(this.failureCount, this.backoffRange));
      }
    });
    return this.currentRun;
  }

  /** Runs after `delayMs`, unless an earlier run is scheduled. */
  schedule(delayMs: number): void {
    const runAt = Date.now() + delayMs;
    if (!this.isStopped && runAt < this.scheduledAt) {
      clearTimeout(this.timer);
      this.scheduledAt = runAt;
      this.timer = setTimeout(() => {
        this.clearTimer();
        this.run();
      }, delayMs);
    }
  }

  resetBackoff(): void {
    this.failureCount = 0;
  }

  /** Resolves when the current attempt has ended. No other follows. */
  async stop(): Promise<void> {
    this.isStopped = true;
    this.clearTimer();
    await this.currentRun;
  }

  private clearTimer(): void {
    clearTimeout(this.timer);
    this.scheduledAt = Infinity;
  }
}
