import { cp } from 'node:fs/promises';
import path from 'node:path';

/** Metro serves dev/public, from where the preview loads Skia's WebAssembly build. */
export function copyCanvasKit(): Promise<void> {
  const sourceDirectory = path.dirname(require.resolve('canvaskit-wasm/bin/full/canvaskit.js'));
  return cp(sourceDirectory, 'dev/public', { recursive: true });
}
