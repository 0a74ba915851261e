import { stat } from 'node:fs/promises';
import path from 'node:path';
import { MediaRejectedError } from './MediaRejectedError';
import { getAudioArguments, canCopyVideo, getDisplayTarget, MP4_OUTPUT_ARGUMENTS } from './encodingArguments';
import { prepareVideoArguments } from './prepareVideoArguments';
import { probeRecording, type VideoStream } from './probeRecording';
import { renderPhoto, type RenderedImage } from './renderPhoto';
import { ENCODE_TIMEOUT_SEC, getInputArguments, runFfmpeg } from './runFfmpeg';
import { drawWaveformPoster, readWaveformPeaks } from './waveform';
import { getByteCountRejection } from '@/domain/media/mediaFailures';

/** Live recordings can start this long before their first keyframe. */
const MAX_LOST_DURATION_SEC = 2.5;
const POSTER_CANDIDATE_COUNT = 12;

interface RenderedRecording {
  kind: 'video' | 'audio';
  originalFormat: string;
  width: number;
  height: number;
  durationSec: number;
  waveformPeaks: number[];
  thumbHash: string;
  display: { path: string; contentType: string; width: number; height: number };
  posters: Record<'timeline' | 'thumbnail', RenderedImage>;
}

interface RecordingOptions {
  /** Receives `display.mp4` or `display.m4a`, and `watermark.png`. */
  outputDirectory: string;
  /** A file without a video stream is audio in any case. */
  kind?: 'video' | 'audio';
  watermarkText?: string | null;
}

async function prepareDisplayArguments(video: VideoStream, options: RecordingOptions): Promise<string[]> {
  return !options.watermarkText && canCopyVideo(video)
    ? ['-map', `0:${video.index}`, '-c:v', 'copy']
    : prepareVideoArguments(video, getDisplayTarget(video), options);
}

/** The poster comes from the display file, so it has the same colours and watermark. */
function extractPoster(displayPath: string, { width, height }: VideoStream): Promise<Buffer> {
  return runFfmpeg('ffmpeg', [
    ...getInputArguments(displayPath),
    ...['-an', '-vf', `thumbnail=${POSTER_CANDIDATE_COUNT},scale=${width}:${height}`],
    ...'-frames:v 1 -c:v png -compression_level 1 -f image2pipe pipe:1'.split(' '),
  ]);
}

/** Writes an H.264/AAC file without metadata, and renders its posters. A stream that already fits is copied. */
export async function renderRecording(
  inputPath: string,
  options: RecordingOptions,
): Promise<RenderedRecording> {
  const { size } = await stat(inputPath);
  const rejection = getByteCountRejection(size, 'video');
  if (rejection)
    throw new MediaRejectedError(rejection, `byteCount ${size} is outside 1..MAX_RECORDING_BYTES`);

  const input = await probeRecording(inputPath);
  const video = options.kind === 'audio' && input.audio ? null : input.video;
  const displayPath = path.join(options.outputDirectory, video ? 'display.mp4' : 'display.m4a');
  const args = [
    ...['-nostdin', '-y', ...getInputArguments(inputPath)],
    ...(video ? await prepareDisplayArguments(video, options) : []),
    ...(input.audio ? getAudioArguments(input.audio) : []),
    ...MP4_OUTPUT_ARGUMENTS,
    `file:${displayPath}`,
  ];
  await runFfmpeg('ffmpeg', args, ENCODE_TIMEOUT_SEC);

  // ffmpeg succeeds on a truncated file, with what it could read.
  const { durationSec, video: displayVideo } = await probeRecording(displayPath);
  if (durationSec === 0 || durationSec < input.durationSec - MAX_LOST_DURATION_SEC)
    throw new MediaRejectedError(
      'corruptFile',
      `durationSec is ${durationSec}, expected ${input.durationSec}`,
    );

  const waveformPeaks = displayVideo ? [] : await readWaveformPeaks(displayPath);
  const { width, height, thumbHash, renditions } = await renderPhoto(
    await (displayVideo ? extractPoster(displayPath, displayVideo) : drawWaveformPoster(waveformPeaks)),
  );
  const kind = displayVideo ? 'video' : 'audio';
  return {
    kind,
    originalFormat: input.format,
    width: video?.width ?? width,
    height: video?.height ?? height,
    durationSec,
    waveformPeaks,
    thumbHash,
    display: { path: displayPath, contentType: `${kind}/mp4`, width, height },
    posters: { timeline: renditions.timeline, thumbnail: renditions.thumbnail },
  };
}
