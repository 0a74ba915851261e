import { spawnSync } from 'node:child_process';

/** Runs the real pipeline on one file and returns what it prints. prlimit is part of util-linux. */
export function processWithMemoryLimit(inputPath, outputDirectory, memoryLimitBytes) {
  const command = ['npm', 'run', '--silent', 'media:process', '--', inputPath, outputDirectory];
  const { stdout, stderr } = spawnSync('prlimit', [`--data=${memoryLimitBytes}`, ...command], {
    encoding: 'utf8',
  });
  return stdout + stderr;
}
