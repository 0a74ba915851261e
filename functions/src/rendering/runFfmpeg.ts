import { execFile, type ExecFileException } from 'node:child_process';
import { promisify } from 'node:util';
import { MediaRejectedError } from './MediaRejectedError';

/** Leaves the video queue five minutes for its transfers. */
export const ENCODE_TIMEOUT_SEC = 1500;
const DEFAULT_TIMEOUT_SEC = 60;
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** `mov` covers MP4, MOV, M4A and 3GP. Playlists and other formats that name further files are not listed. */
const ALLOWED_FORMATS = 'mov,matroska';

/** The arguments that open one local file and nothing that it refers to. */
export function getInputArguments(inputPath: string, formats = ALLOWED_FORMATS): string[] {
  return ['-protocol_whitelist', 'file', '-format_whitelist', formats, '-i', `file:${inputPath}`];
}

/** Returns the standard output. A failure that the input caused is a MediaRejectedError. */
export async function runFfmpeg(
  program: 'ffmpeg' | 'ffprobe',
  args: string[],
  timeoutSec = DEFAULT_TIMEOUT_SEC,
): Promise<Buffer> {
  try {
    const { stdout } = await promisify(execFile)(program, ['-v', 'error', ...args], {
      encoding: 'buffer',
      maxBuffer: MAX_OUTPUT_BYTES,
      timeout: timeoutSec * 1000,
      killSignal: 'SIGKILL',
    });
    return stdout;
  } catch (cause) {
    const { code, message } = cause as ExecFileException;
    // A timeout, a missing program and a lack of resources are not the file's fault, so the task is retried.
    if (typeof code !== 'number' || /No space left|Cannot allocate memory/.test(message)) throw cause;
    const reason = /not on whitelist/.test(message) ? 'unsupportedRecording' : 'corruptFile';
    throw new MediaRejectedError(reason, `${program} exited with code ${code}`, { cause });
  }
}
