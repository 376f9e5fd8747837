import type { Clock } from '@tuleruta/backend/infrastructure/services';

/** Runs at normal speed from wherever it was last set. */
export class MovableClock implements Clock {
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  set(now: Date): void {
    this.offsetMs = now.getTime() - Date.now();
  }
}
