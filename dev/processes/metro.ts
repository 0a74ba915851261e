import path from 'node:path';
import { startProcess, type RunningProcess } from './startProcess';
import { LOOPBACK_HOST } from '@/dev/addresses';
import type { DevInstance } from '@/dev/instance';

export function startMetro(
  { host, ports, stateDirectory }: DevInstance,
  isOptimized: boolean,
): RunningProcess {
  return startProcess({
    command: process.execPath,
    args: [
      // "localhost" would otherwise bind the IPv6 loopback address alone.
      '--dns-result-order=ipv4first',
      require.resolve('expo/bin/cli'),
      ...['start', 'dev', '--dev-client', '--port', String(ports.metro)],
      host === LOOPBACK_HOST ? '--localhost' : '--lan',
      ...(isOptimized ? ['--no-dev'] : []),
    ],
    cwd: process.cwd(),
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_METRO_LAZY: '1',
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
    logPath: path.join(stateDirectory, 'metro.log'),
    readyPattern: /Waiting on/,
  });
}

/** Builds the preview's bundle, so that the first page load is quick. */
export async function buildPreviewBundle({ ports, stateDirectory }: DevInstance): Promise<void> {
  const origin = `http://${LOOPBACK_HOST}:${ports.metro}`;
  const html = await (await fetch(origin)).text();
  const bundlePath = /<script src="([^"]+\.bundle[^"]*)"/.exec(html)?.[1] ?? '';
  const response = await fetch(new URL(bundlePath.replaceAll('&amp;', '&'), origin));
  await response.arrayBuffer();
  if (!response.ok)
    throw new Error(`The preview bundle failed to build. See ${path.join(stateDirectory, 'metro.log')}`);
}
