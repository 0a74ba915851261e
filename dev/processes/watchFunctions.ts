import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { context } from 'esbuild';
import type { DevInstance } from '@/dev/instance';
import { getBundleOptions } from '@/functions/bundleOptions';
import functionsPackage from '@/functions/package.json';

/** Bundles the dev functions entry into the state directory, and again on every change. Returns a stop function. */
export async function watchFunctions({
  stateDirectory,
  host,
  ports,
}: DevInstance): Promise<() => Promise<void>> {
  const outputDirectory = path.join(stateDirectory, 'functions');
  await mkdir(outputDirectory, { recursive: true });
  const packageJson = {
    main: 'index.js',
    dependencies: functionsPackage.dependencies,
  };
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(packageJson));

  const bundler = await context({
    ...getBundleOptions('dev/functions/index.ts', outputDirectory),
    define: { DEV_INSTANCE_OPTIONS: JSON.stringify({ basePort: ports.metro, host, stateDirectory }) },
  });
  await bundler.rebuild();
  await bundler.watch();
  return () => bundler.dispose();
}
