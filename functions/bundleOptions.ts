import path from 'node:path';
import type { BuildOptions } from 'esbuild';
import functionsPackage from './package.json';

/** The bundle holds the entry and domain/. The `dependencies` of functions/package.json are installed at deployment. */
export function getBundleOptions(entryPath: string, outputDirectory: string): BuildOptions {
  return {
    entryPoints: [entryPath],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    sourcemap: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(functionsPackage.dependencies),
    logLevel: 'warning',
  };
}
