// Timed work. A sweep does whatever the clock says is due, so a missed turn loses nothing.

import type { Context } from './context';

/** Every process runs every sweep, so one must claim its rows, as with SKIP LOCKED. */
export interface Sweep {
  name: string;
  everySeconds: number;
  run(context: Context): Promise<void>;
}

interface Turns {
  latest: Promise<void>;
  /** The latest turn has yet to start, so it will see whatever has been stored so far. */
  waiting: boolean;
}

export class Scheduler {
  private readonly sweeps = new Map<Sweep, Turns>();
  private timers: NodeJS.Timeout[] = [];
  private context?: Context;

  repeat(...sweeps: Sweep[]): void {
    for (const sweep of sweeps)
      this.sweeps.set(sweep, { latest: Promise.resolve(), waiting: false });
  }

  start(context: Context): void {
    this.context = context;
    this.timers = [...this.sweeps.keys()].map((sweep) =>
      setInterval(() => void this.wake(sweep), sweep.everySeconds * 1000),
    );
  }

  /** Runs a sweep ahead of its turn. Calls made while it is running share one more run. */
  wake(sweep: Sweep): Promise<void> {
    const turns = this.sweeps.get(sweep);
    if (!turns) throw new Error(`The sweep "${sweep.name}" was never scheduled`);
    if (!turns.waiting) {
      turns.waiting = true;
      turns.latest = turns.latest.then(() => {
        turns.waiting = false;
        return this.run(sweep);
      });
    }
    return turns.latest;
  }

  async wakeAll(): Promise<void> {
    for (const sweep of this.sweeps.keys()) await this.wake(sweep);
  }

  /** Waits for the sweeps in hand. */
  async stop(): Promise<void> {
    this.context = undefined;
    this.timers.forEach(clearInterval);
    await Promise.all([...this.sweeps.values()].map((turns) => turns.latest));
  }

  private async run(sweep: Sweep): Promise<void> {
    const { context } = this;
    if (!context) return;
    await sweep
      .run(context)
      .catch((err: unknown) => context.log.error({ err, sweep: sweep.name }, 'sweep failed'));
  }
}
