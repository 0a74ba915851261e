import { STORE_MODES, writeStoreMode } from './storeMode';
import { DEFAULT_BASE_PORT, getBasePort, getDevInstance } from '@/dev/instance';

const mode = STORE_MODES.find((candidate) => candidate === process.argv[2]);
if (mode) {
  writeStoreMode(getDevInstance(getBasePort(DEFAULT_BASE_PORT)).objectDirectory, mode);
  console.log(`The object store's mode is "${mode}".`);
} else {
  console.error(`Usage: npm run dev:store -- <${STORE_MODES.join('|')}>`);
  process.exitCode = 1;
}
