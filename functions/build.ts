import { buildSync } from 'esbuild';
import { getBundleOptions } from './bundleOptions';

buildSync(getBundleOptions('functions/src/index.ts', 'functions/dist'));
