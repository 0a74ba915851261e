export const LOOPBACK_HOST = '127.0.0.1';

/** Every port is an offset from Metro's, so the app finds the servers from the address that it loaded from. */
const PORT_OFFSETS = {
  metro: 0,
  auth: 10,
  firestore: 11,
  firestoreWebsocket: 12,
  functions: 13,
  tasks: 14,
  eventarc: 15,
  hub: 16,
  logging: 17,
  objectStore: 18,
  readiness: 19,
  push: 20,
  liveRelay: 21,
};

type DevPorts = Record<keyof typeof PORT_OFFSETS, number>;

export interface DevAddresses {
  host: string;
  ports: DevPorts;
  projectId: string;
  apiUrl: string;
  objectStoreUrl: string;
}

export function getDevAddresses(host: string, basePort: number): DevAddresses {
  const ports = Object.fromEntries(
    Object.entries(PORT_OFFSETS).map(([name, offset]) => [name, basePort + offset]),
  ) as DevPorts;
  // The Firebase CLI finds running emulators by project id, so each instance has its own.
  const projectId = `demo-dayroll-${basePort}`;
  return {
    host,
    ports,
    projectId,
    apiUrl: `http://${host}:${ports.functions}/${projectId}/us-central1/api`,
    objectStoreUrl: `http://${host}:${ports.objectStore}`,
  };
}
