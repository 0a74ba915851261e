import { rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { LOOPBACK_HOST } from './addresses';
import { getTestEmail, TEST_PASSWORD } from './backend/members';
import { startTaskTimers } from './functions/taskTimers';
import { DEFAULT_BASE_PORT, getBasePort, getDevInstance, type DevInstance } from './instance';
import { startRelayServer } from './live/relayServer';
import { copyCanvasKit } from './processes/copyCanvasKit';
import { setEmulatorVariables, startEmulators } from './processes/emulators';
import { buildPreviewBundle, startMetro } from './processes/metro';
import { checkPorts, checkPrograms } from './processes/prerequisites';
import { watchFunctions } from './processes/watchFunctions';
import { startPushServer } from './push/pushServer';
import { SEED_ACCOUNTS } from './seed/seedAccounts';
import { seedDatabase } from './seed/seedDatabase';
import { startObjectServer } from './storage/objectServer';

const stopFunctions: (() => Promise<void>)[] = [];
let isStopping = false;

async function stopAndExit(exitCode: number): Promise<void> {
  if (isStopping) return;
  isStopping = true;
  await Promise.all(stopFunctions.map((stop) => stop()));
  process.exit(exitCode);
}

function reportFailure(message: string): Promise<void> {
  if (!isStopping) console.error(message);
  return stopAndExit(1);
}

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  const address = process.env.DAYROLL_LAN_ADDRESS ?? lanInterface?.address;
  if (!address) throw new Error('--lan needs a network connection, and this machine has no IPv4 address.');
  return address;
}

function printInstructions({ host, ports, stateDirectory }: DevInstance): void {
  console.log(`\nDayroll is ready\n\n  Preview  http://${host}:${ports.metro}\n  Logs     ${stateDirectory}`);
  if (host !== LOOPBACK_HOST) console.log("  Phone    Enter the preview's address in the development build.");
  console.log(`\nTest logins (password: ${TEST_PASSWORD})`);
  for (const { handle, accountType } of SEED_ACCOUNTS)
    console.log(`  ${getTestEmail(handle).padEnd(30)}${accountType}`);
  console.log('\nCtrl-C saves the data and stops everything.');
}

async function main(): Promise<void> {
  const flag = { type: 'boolean', default: false } as const;
  // `test` starts from a new seed, keeps no data and serves an optimised bundle.
  const { values: flags } = parseArgs({ options: { lan: flag, reset: flag, test: flag } });
  const instance = getDevInstance(
    getBasePort(DEFAULT_BASE_PORT),
    flags.lan ? getLanAddress() : LOOPBACK_HOST,
  );
  const listenHost = flags.lan ? '0.0.0.0' : LOOPBACK_HOST;
  checkPrograms();
  await checkPorts(listenHost, instance.ports);
  if (flags.reset || flags.test) await rm(instance.stateDirectory, { recursive: true, force: true });

  console.log('Starting the emulators and Metro...');
  stopFunctions.push(await watchFunctions(instance));
  await startObjectServer(instance.objectDirectory, listenHost, instance.ports.objectStore);
  await startRelayServer(instance, listenHost);
  await startPushServer(instance.stateDirectory, listenHost, instance.ports.push);
  const emulators = await startEmulators(instance, {
    emulatorNames: ['auth', 'firestore', 'functions'],
    listenHost,
    shouldKeepData: !flags.test,
  });
  await copyCanvasKit();
  const metro = startMetro(instance, flags.test);
  stopFunctions.push(emulators.stop, metro.stop);
  setEmulatorVariables(instance);

  await Promise.all([
    emulators.ready.then(() => seedDatabase(instance)),
    metro.ready.then(() => buildPreviewBundle(instance)),
  ]);
  startTaskTimers(instance);
  createServer((_, response) => response.end('ready')).listen(instance.ports.readiness, LOOPBACK_HOST);
  printInstructions(instance);

  await Promise.race([emulators.exited, metro.exited]);
  await reportFailure(`The emulators or Metro stopped. See the logs in ${instance.stateDirectory}`);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void stopAndExit(0));
main().catch((error: Error) => reportFailure(error.message));
