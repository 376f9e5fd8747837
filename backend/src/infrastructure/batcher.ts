// Group commit: calls that arrive while one batch is running are processed together in the next.

import { setTimeout as sleep } from 'node:timers/promises';

const MAX_BATCH_SIZE = 500;

interface QueuedCall<Input, Output> {
  input: Input;
  resolve(output: Output): void;
  reject(error: unknown): void;
}

/** Returns one result for each input, in order. An `Error` result rejects that call alone. */
type BatchProcessor<Input, Output> = (inputs: Input[]) => Promise<(Output | Error)[]>;

/** Runs one batch at a time, in call order. An idle batcher adds no delay. */
export class Batcher<Input, Output> {
  private readonly queue: QueuedCall<Input, Output>[] = [];
  private processing?: Promise<void>;

  /** `intervalMs` separates consecutive batches: under load they are then fewer and larger. */
  constructor(
    private readonly processBatch: BatchProcessor<Input, Output>,
    private readonly intervalMs = 0,
  ) {}

  submit(input: Input): Promise<Output> {
    return new Promise((resolve, reject) => {
      this.queue.push({ input, resolve, reject });
      this.processing ??= this.processQueue();
    });
  }

  async waitUntilIdle(): Promise<void> {
    await this.processing;
  }

  private async processQueue(): Promise<void> {
    while (this.queue.length > 0) {
      await this.settleCalls(this.queue.splice(0, MAX_BATCH_SIZE));
      if (this.intervalMs > 0) await sleep(this.intervalMs);
    }
    this.processing = undefined;
  }

  private async settleCalls(calls: QueuedCall<Input, Output>[]): Promise<void> {
    try {
      const results = await this.processBatch(calls.map(({ input }) => input));
      results.forEach((result, index) => {
        if (result instanceof Error) calls[index]?.reject(result);
        else calls[index]?.resolve(result);
      });
    } catch (error) {
      for (const call of calls) call.reject(error);
    }
  }
}
