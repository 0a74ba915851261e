import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';
import which from 'which';

const INSTALL_HINTS = {
  java: 'Install Java 17 or later.',
  firebase: 'Install the Firebase CLI: npm install --global firebase-tools@14',
  ffmpeg: 'Install ffmpeg 4.4 or later, with libx264 and libzimg.',
  ffprobe: 'Install ffmpeg, which includes it.',
};

type ProgramName = keyof typeof INSTALL_HINTS;

export function checkPrograms(programNames = Object.keys(INSTALL_HINTS) as ProgramName[]): void {
  for (const name of programNames) {
    if (!which.sync(name, { nothrow: true }))
      throw new Error(`"${name}" is not on PATH. ${INSTALL_HINTS[name]}`);
  }
  // macOS ships a "java" command that only reports that Java is missing.
  if (spawnSync('java', ['-version']).status !== 0)
    throw new Error(`"java" does not run. ${INSTALL_HINTS.java}`);
}

export async function checkPorts(host: string, ports: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    await new Promise((resolve, reject) => {
      const server = createServer();
      server.once('error', () =>
        reject(
          new Error(
            `Port ${port} (${name}) is in use. Stop what uses it, or set DAYROLL_PORT to another base port.`,
          ),
        ),
      );
      server.listen(port, host, () => server.close(resolve));
    });
  }
}
