import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { ENCODE_TIMEOUT_SEC, runFfmpeg } from '@/functions/src/rendering/runFfmpeg';
import { withTemporaryDirectory } from '@/functions/src/rendering/withTemporaryDirectory';

export const H264_OPTIONS = '-c:v libx264 -preset ultrafast -pix_fmt yuv420p';
export const HEVC_OPTIONS = '-c:v libx265 -preset ultrafast -x265-params log-level=none -tag:v hvc1';
export const HLG_OPTIONS = `${HEVC_OPTIONS} -pix_fmt yuv420p10le -color_primaries bt2020 -color_trc arib-std-b67 -colorspace bt2020nc`;

/** `options` are ffmpeg's inputs and output options, separated by spaces. */
export async function writeRecording(options: string, outputPath: string): Promise<string> {
  await runFfmpeg('ffmpeg', ['-nostdin', '-y', ...options.split(' '), outputPath], ENCODE_TIMEOUT_SEC);
  return outputPath;
}

export function generateRecording(options: string, extension: string): Promise<Buffer> {
  return withTemporaryDirectory(async (directory) =>
    readFile(await writeRecording(options, path.join(directory, `recording.${extension}`))),
  );
}
