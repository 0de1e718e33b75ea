import type { Unsubscribe } from '../../platform/Network';

export const IDLE_DELAY_MS = 120;
export const BATCH_INTERVAL_MS = 16;
export const BATCH_SIZE = 4;

/** Runs its tasks, `BATCH_SIZE` per frame, once none has been added for `IDLE_DELAY_MS`. */
export class IdleQueue {
  private readonly tasks = new Set<() => void>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  /** Returns a function that cancels `task`. */
  addTask(task: () => void): Unsubscribe {
    this.tasks.add(task);
    this.scheduleBatch(IDLE_DELAY_MS);
    return () => {
      this.tasks.delete(task);
      if (this.tasks.size === 0) {
        clearTimeout(this.timer);
      }
    };
  }

  private scheduleBatch(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.runBatch(), delayMs);
  }

  private runBatch(): void {
    for (const task of [...this.tasks].slice(0, BATCH_SIZE)) {
      this.tasks.delete(task);
      task();
    }
    if (this.tasks.size > 0) {
      this.scheduleBatch(BATCH_INTERVAL_MS);
    }
  }
}
