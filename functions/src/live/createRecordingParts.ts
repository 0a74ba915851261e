import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { MAX_RECORDING_SEC } from '@/domain/limits';
import { ENCODE_TIMEOUT_SEC, getInputArguments, runFfmpeg } from '@/functions/src/rendering/runFfmpeg';

const MAX_EDGE = 1280;
/** A keyframe every 0.8 s keeps each part within RECORDING_TOLERANCE_SEC of MAX_RECORDING_SEC. */
const ENCODING_ARGUMENTS =
  '-c:v libx264 -preset veryfast -crf 22 -g 24 -sc_threshold 0 -bf 0 -pix_fmt yuv420p -c:a aac -ar 48000 -ac 1'.split(
    ' ',
  );

const probeSchema = z.object({
  streams: z.array(
    z.object({ codec_type: z.string(), width: z.number().default(0), height: z.number().default(0) }),
  ),
  format: z.object({ duration: z.coerce.number().catch(0) }),
});

interface Span {
  inputPath: string;
  width: number;
  height: number;
  durationSec: number;
  hasAudio: boolean;
}

/** Returns no span for a file without a picture. */
async function probeSpan(inputPath: string): Promise<Span[]> {
  const output = await runFfmpeg('ffprobe', [
    '-of',
    'json',
    '-show_streams',
    '-show_format',
    ...getInputArguments(inputPath),
  ]);
  const { streams, format } = probeSchema.parse(JSON.parse(output.toString()));
  const video = streams.find(({ width }) => width > 0);
  if (!video || format.duration === 0) return [];
  const hasAudio = streams.some((stream) => stream.codec_type === 'audio');
  return [{ inputPath, width: video.width, height: video.height, durationSec: format.duration, hasAudio }];
}

/** The size of the largest span, within MAX_EDGE and even, as "width:height". */
function getFrameSize(spans: Span[]): string {
  const { width, height } = spans.reduce((largest, span) =>
    span.width * span.height > largest.width * largest.height ? span : largest,
  );
  const scale = Math.min(1, MAX_EDGE / Math.max(width, height));
  return [width, height].map((edge) => 2 * Math.ceil((edge * scale) / 2)).join(':');
}

async function encodeSpan(
  { inputPath, durationSec, hasAudio }: Span,
  frameSize: string,
  outputPath: string,
): Promise<void> {
  const videoFilter = `fps=30:start_time=0,scale=${frameSize}:force_original_aspect_ratio=decrease:force_divisible_by=2,pad=${frameSize}:-1:-1,setsar=1`;
  const audioArguments = hasAudio
    ? ['-af', 'aresample=async=1:first_pts=0,apad']
    : ['-f', 'lavfi', '-i', 'anullsrc'];
  await runFfmpeg(
    'ffmpeg',
    [
      ...getInputArguments(inputPath),
      ...audioArguments,
      '-vf',
      videoFilter,
      '-t',
      String(durationSec),
      ...ENCODING_ARGUMENTS,
      outputPath,
    ],
    ENCODE_TIMEOUT_SEC,
  );
}

/**
 * Joins a broadcast's spans and cuts the result into files of up to MAX_RECORDING_SEC, whose paths it returns.
 * A sender changes its frame size with its bandwidth, so the spans are first encoded alike.
 */
export async function createRecordingParts(spanPaths: string[], directory: string): Promise<string[]> {
  const spans: Span[] = [];
  for (const spanPath of spanPaths) spans.push(...(await probeSpan(spanPath)));
  if (spans.length === 0) return [];

  const frameSize = getFrameSize(spans);
  for (const [index, span] of spans.entries())
    await encodeSpan(span, frameSize, path.join(directory, `encoded-${index}.mp4`));
  const listPath = path.join(directory, 'encoded.txt');
  await writeFile(listPath, spans.map((_, index) => `file encoded-${index}.mp4\n`).join(''));
  const segmentArguments = `-c copy -f segment -segment_time ${MAX_RECORDING_SEC} -reset_timestamps 1`.split(
    ' ',
  );
  await runFfmpeg(
    'ffmpeg',
    ['-f', 'concat', '-i', listPath, ...segmentArguments, path.join(directory, 'part-%03d.mp4')],
    ENCODE_TIMEOUT_SEC,
  );
  const partNames = (await readdir(directory)).filter((name) => name.startsWith('part-'));
  return partNames.sort().map((name) => path.join(directory, name));
}
