import { existsSync } from 'node:fs';
import { mkdir, rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { startProcess, type RunningProcess } from './startProcess';
import { LOOPBACK_HOST } from '@/dev/addresses';
import type { DevInstance } from '@/dev/instance';

/** Without these, the CLI and the Admin SDK look for updates and for a cloud metadata server. */
const OFFLINE_VARIABLES = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
};

interface EmulatorOptions {
  emulatorNames: ('auth' | 'firestore' | 'functions')[];
  listenHost: string;
  shouldKeepData: boolean;
}

/** Points the Admin SDK in this process, and in its children, at the instance's emulators. */
export function setEmulatorVariables({ ports, projectId }: DevInstance): void {
  Object.assign(process.env, {
    METADATA_SERVER_DETECTION: 'none',
    GCLOUD_PROJECT: projectId,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    CLOUD_TASKS_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.tasks}`,
  });
}

async function writeFirebaseConfig(
  { stateDirectory, ports }: DevInstance,
  options: EmulatorOptions,
): Promise<void> {
  const { listenHost: host, emulatorNames } = options;
  const runtime = `nodejs${Number.parseInt(process.versions.node, 10)}`;
  const config = {
    firestore: { rules: 'firestore.rules' },
    ...(emulatorNames.includes('functions') ? { functions: { source: 'functions', runtime } } : {}),
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  await mkdir(stateDirectory, { recursive: true });
  await writeFile(path.join(stateDirectory, 'firebase.json'), JSON.stringify(config));
  // The CLI refuses a rules file outside the directory of its config.
  const rulesPath = path.join(stateDirectory, 'firestore.rules');
  await rm(rulesPath, { force: true });
  await symlink(path.resolve('firestore.rules'), rulesPath);
}

export async function startEmulators(
  instance: DevInstance,
  options: EmulatorOptions,
): Promise<RunningProcess> {
  await writeFirebaseConfig(instance, options);
  const hasSavedData = existsSync(path.join(instance.stateDirectory, 'data'));
  return startProcess({
    command: 'firebase',
    args: [
      'emulators:start',
      ...['--only', options.emulatorNames.join(','), '--project', instance.projectId],
      ...(hasSavedData ? ['--import', 'data'] : []),
      ...(options.shouldKeepData ? ['--export-on-exit', 'data'] : []),
    ],
    cwd: instance.stateDirectory,
    env: { ...OFFLINE_VARIABLES, FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
    logPath: path.join(instance.stateDirectory, 'emulators.log'),
    readyPattern: /All emulators ready/,
  });
}
