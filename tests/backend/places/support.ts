import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

/** A directory with `files` in it, removed when the test ends. */
export async function createDirectory(files: Record<string, string | Buffer> = {}) {
  const directory = await mkdtemp(path.join(tmpdir(), 'places-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [name, content] of Object.entries(files)) {
    await writeFile(path.join(directory, name), content);
  }
  return directory;
}
