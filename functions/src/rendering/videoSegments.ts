import { getFullSizeTarget, MP4_OUTPUT_ARGUMENTS } from './encodingArguments';
import { prepareVideoArguments } from './prepareVideoArguments';
import { probeRecording } from './probeRecording';
import { ENCODE_TIMEOUT_SEC, getInputArguments, runFfmpeg } from './runFfmpeg';

// Encoding 10 minutes of 4K takes longer than a task may run, so a full-size video is encoded in segments.
// They are MPEG-TS with the timestamps of the whole video, and are joined by appending their bytes.

const SEGMENT_DURATION_SEC = 60;
/** Keeps the decoding timestamps of the first segment positive, so that the muxer does not shift it. */
const TIMESTAMP_OFFSET_SEC = 10;

/** The last segment takes the remainder. */
export function getSegmentCount(durationSec: number): number {
  return Math.max(1, Math.round(durationSec / SEGMENT_DURATION_SEC));
}

interface SegmentOptions {
  segmentIndex: number;
  segmentCount: number;
  watermarkText: string | null;
  /** Receives `watermark.png`. */
  outputDirectory: string;
}

/** Encodes one segment as SDR H.264 at the source's size, without sound. */
export async function renderVideoSegment(
  inputPath: string,
  outputPath: string,
  { segmentIndex, segmentCount, ...options }: SegmentOptions,
): Promise<void> {
  const { video } = await probeRecording(inputPath);
  if (!video) throw new Error(`inputPath ${inputPath} has no video stream`);
  const startSec = segmentIndex * SEGMENT_DURATION_SEC;
  const isLast = segmentIndex === segmentCount - 1;
  const target = getFullSizeTarget(video, SEGMENT_DURATION_SEC * (isLast ? 2 : 1));
  const args = [
    ...['-nostdin', '-y', '-ss', String(startSec), ...getInputArguments(inputPath)],
    ...(await prepareVideoArguments(video, target, options)),
    // The default time base is one frame, which would move frames that are not aligned with `startSec`.
    ...['-enc_time_base', '1:90000', '-output_ts_offset', String(startSec + TIMESTAMP_OFFSET_SEC)],
    ...'-map_metadata -1 -mpegts_copyts 1 -f mpegts'.split(' '),
    `file:${outputPath}`,
  ];
  await runFfmpeg('ffmpeg', args, ENCODE_TIMEOUT_SEC);
}

/** Writes an MP4 with the picture of the appended segments and the sound of the display rendition. */
export async function joinVideoSegments(
  segmentsPath: string,
  displayPath: string,
  outputPath: string,
): Promise<void> {
  const args = [
    ...['-nostdin', '-y', '-copyts', '-itsoffset', String(-TIMESTAMP_OFFSET_SEC)],
    ...getInputArguments(segmentsPath, 'mpegts'),
    ...getInputArguments(displayPath),
    ...'-map 0:v -map 1:a? -c copy'.split(' '),
    ...MP4_OUTPUT_ARGUMENTS,
    `file:${outputPath}`,
  ];
  await runFfmpeg('ffmpeg', args, ENCODE_TIMEOUT_SEC);
}
