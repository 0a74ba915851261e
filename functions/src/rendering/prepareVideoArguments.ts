import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createWatermark } from './createWatermark';
import { getEncodingArguments, type EncodingTarget } from './encodingArguments';
import type { VideoStream } from './probeRecording';
import { getInputArguments } from './runFfmpeg';

/** Returns the arguments that encode the first input's picture. Writes `watermark.png` if there is a watermark. */
export async function prepareVideoArguments(
  video: VideoStream,
  target: EncodingTarget,
  { outputDirectory, watermarkText }: { outputDirectory: string; watermarkText?: string | null },
): Promise<string[]> {
  if (!watermarkText) return getEncodingArguments(video, target, null);
  const watermark = await createWatermark(watermarkText, target);
  const watermarkPath = path.join(outputDirectory, 'watermark.png');
  await writeFile(watermarkPath, watermark.image);
  return [
    ...['-f', 'png_pipe', ...getInputArguments(watermarkPath, 'png_pipe')],
    ...getEncodingArguments(video, target, watermark),
  ];
}
