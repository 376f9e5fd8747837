// Periodic tasks. A sweep processes everything that is due, so a missed run loses nothing.

import type { Context } from './context';

/** Every process runs every sweep, so `run` must claim its rows, as with SKIP LOCKED. */
export interface Sweep {
  name: string;
  everySeconds: number;
  run(context: Context): Promise<void>;
}

interface SweepState {
  latestRun: Promise<void>;
  /** `latestRun` has not started, so it will see everything committed so far. */
  isQueued: boolean;
}

export class Scheduler {
  private readonly sweeps = new Map<Sweep, SweepState>();
  private timers: NodeJS.Timeout[] = [];
  private context?: Context;

  repeat(...sweeps: Sweep[]): void {
    for (const sweep of sweeps)
      this.sweeps.set(sweep, { latestRun: Promise.resolve(), isQueued: false });
  }

  start(context: Context): void {
    this.context = context;
    this.timers = [...this.sweeps.keys()].map((sweep) =>
      setInterval(() => void this.wake(sweep), sweep.everySeconds * 1000),
    );
  }

  /** Runs `sweep` now. Calls made during a run are coalesced into one further run. */
  wake(sweep: Sweep): Promise<void> {
    const state = this.sweeps.get(sweep);
    if (!state) throw new Error(`The sweep "${sweep.name}" was never scheduled`);
    if (!state.isQueued) {
      state.isQueued = true;
      state.latestRun = state.latestRun.then(() => {
        state.isQueued = false;
        return this.run(sweep);
      });
    }
    return state.latestRun;
  }

  async wakeAll(): Promise<void> {
    for (const sweep of this.sweeps.keys()) await this.wake(sweep);
  }

  /** Waits for running sweeps to finish. */
  async stop(): Promise<void> {
    this.context = undefined;
    this.timers.forEach(clearInterval);
    await Promise.all([...this.sweeps.values()].map((state) => state.latestRun));
  }

  private async run(sweep: Sweep): Promise<void> {
    const { context } = this;
    if (!context) return;
    await sweep
      .run(context)
      .catch((err: unknown) => context.log.error({ err, sweep: sweep.name }, 'sweep failed'));
  }
}
