// Fails if a release bundle was built from a file under dev/, or holds a test login.
// Usage: node .ci/checkReleaseBundles.js <expoExportDirectory> <functionsOutputDirectory>
const assert = require('node:assert/strict');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const [appDirectory, functionsDirectory] = process.argv.slice(2);

const appBundlePaths = readdirSync(appDirectory, { recursive: true })
  .filter((fileName) => fileName.endsWith('.js'))
  .map((fileName) => path.join(appDirectory, fileName));
assert.equal(appBundlePaths.length, 2, `expected an iOS and an Android bundle in ${appDirectory}`);

for (const bundlePath of [...appBundlePaths, path.join(functionsDirectory, 'index.js')]) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const projectSources = sources.filter((source) => !source.includes('node_modules/'));
  assert.ok(
    projectSources.some((source) => source.endsWith('domain/limits.ts')),
    `${bundlePath}.map lists no project source`,
  );
  assert.deepEqual(
    projectSources.filter((source) => /(^|\/)(dev|__tests__)\//.test(source)),
    [],
    `${bundlePath} holds dev code`,
  );
  assert.doesNotMatch(
    readFileSync(bundlePath, 'utf8'),
    /dayroll[.-]test|demo-dayroll/,
    `${bundlePath} holds a test login`,
  );
  console.log(`${path.basename(bundlePath)}: ${projectSources.length} project files, none from dev/`);
}
