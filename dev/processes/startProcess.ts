import { spawn } from 'node:child_process';
import { createWriteStream, writeFileSync } from 'node:fs';

interface ProcessOptions {
  command: string;
  args: string[];
  cwd: string;
  env: Record<string, string>;
  /** Ends in ".log". The process id is written beside it, to a ".pid" file. */
  logPath: string;
  /** The output that means that the process serves requests. */
  readyPattern: RegExp;
}

export interface RunningProcess {
  /** Rejects if the process exits first. */
  ready: Promise<void>;
  exited: Promise<void>;
  stop: () => Promise<void>;
}

export function startProcess({
  command,
  args,
  cwd,
  env,
  logPath,
  readyPattern,
}: ProcessOptions): RunningProcess {
  // In its own process group the child gets one SIGINT, from `stop`. A second would abort the emulators' export.
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  writeFileSync(logPath.replace(/\.log$/, '.pid'), String(child.pid));
  const log = createWriteStream(logPath);
  child.stdout.pipe(log, { end: false });
  child.stderr.pipe(log, { end: false });

  const exited = new Promise<void>((resolve) => child.once('exit', () => resolve()));
  const ready = new Promise<void>((resolve, reject) => {
    child.stdout.on('data', (chunk: Buffer) => readyPattern.test(chunk.toString()) && resolve());
    child.once('error', reject);
    child.once('exit', (code) => reject(new Error(`${command} exited with code ${code}. See ${logPath}`)));
  });

  return {
    ready,
    exited,
    stop: () => {
      child.kill('SIGINT');
      return exited;
    },
  };
}
