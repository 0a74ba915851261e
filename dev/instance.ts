import path from 'node:path';
import { getDevAddresses, LOOPBACK_HOST, type DevAddresses } from './addresses';

export const DEFAULT_BASE_PORT = 8081;
export const TEST_BASE_PORT = 18081;

/** One set of emulators, fakes and data. Instances with different base ports run side by side. */
export interface DevInstance extends DevAddresses {
  stateDirectory: string;
  objectDirectory: string;
  delayedTaskDirectory: string;
}

export function getBasePort(defaultPort: number): number {
  return Number(process.env.DAYROLL_PORT ?? defaultPort);
}

export function getDevInstance(
  basePort: number,
  host = LOOPBACK_HOST,
  stateDirectory = path.resolve('dev/.state', String(basePort)),
): DevInstance {
  return {
    ...getDevAddresses(host, basePort),
    stateDirectory,
    objectDirectory: path.join(stateDirectory, 'objects'),
    delayedTaskDirectory: path.join(stateDirectory, 'delayed-tasks'),
  };
}

/** Per queue. The emulator starts a process for each simultaneous task. */
export const MAX_CONCURRENT_TASKS = 3;
