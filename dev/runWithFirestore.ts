import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { LOOPBACK_HOST } from './addresses';
import { getBasePort, getDevInstance, TEST_BASE_PORT } from './instance';
import { setEmulatorVariables, startEmulators } from './processes/emulators';
import { checkPorts, checkPrograms } from './processes/prerequisites';

/** Keeps these emulators clear of the end-to-end instance with the same base port. */
const PORT_OFFSET = 50;

/** Runs the command in the arguments with empty Firestore and Auth emulators. */
async function main(): Promise<void> {
  const [command = '', ...args] = process.argv.slice(2);
  const instance = getDevInstance(getBasePort(TEST_BASE_PORT) + PORT_OFFSET);
  checkPrograms();
  await checkPorts(LOOPBACK_HOST, instance.ports);
  const emulators = await startEmulators(instance, {
    emulatorNames: ['auth', 'firestore'],
    listenHost: LOOPBACK_HOST,
    shouldKeepData: false,
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void emulators.stop());
  try {
    await emulators.ready;
    setEmulatorVariables(instance);
    const [exitCode] = (await once(spawn(command, args, { stdio: 'inherit' }), 'exit')) as [number | null];
    process.exitCode = exitCode ?? 1;
  } finally {
    await emulators.stop();
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
