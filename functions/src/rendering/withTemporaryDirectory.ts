import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Temporary files count as an instance's memory, so the directory goes whether or not `runAction` succeeds. */
export async function withTemporaryDirectory<Result>(
  runAction: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'dayroll-'));
  try {
    return await runAction(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
