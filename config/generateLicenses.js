// Writes lib/generated/licenses.js for the About screen. `npm ci` runs this.
const { readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

function readPackage(directory) {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

const licenses = Object.keys(readPackage('.').dependencies).map((name) => {
  const directory = path.join('node_modules', name);
  const texts = readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8').trim());
  return { name, license: readPackage(directory).license, text: texts.join('\n\n') };
});

writeFileSync('lib/generated/licenses.js', `exports.LICENSES = ${JSON.stringify(licenses)};\n`);
