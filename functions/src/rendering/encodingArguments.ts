import type { Watermark } from './createWatermark';
import type { AudioStream, VideoStream } from './probeRecording';
import { MAX_RECORDING_SEC } from '@/domain/limits';

const MAX_LONG_EDGE = 1920;
const MAX_SHORT_EDGE = 1080;
const MAX_FRAME_RATE = 60;
/** Tone mapping is the slowest filter. At this rate the longest allowed file fits ENCODE_TIMEOUT_SEC. */
const MAX_HDR_FRAME_RATE = 30;

const H264_ARGUMENTS =
  '-c:v libx264 -preset veryfast -crf 22 -maxrate 10M -bufsize 20M -pix_fmt yuv420p'.split(' ');
const BT709_ARGUMENTS = '-colorspace bt709 -color_primaries bt709 -color_trc bt709 -color_range tv'.split(
  ' ',
);

/** A header can understate the length. Output stops just past the limit, where the second probe refuses it. */
const MAX_OUTPUT_SEC = MAX_RECORDING_SEC + 3;
export const MP4_OUTPUT_ARGUMENTS =
  `-map_metadata -1 -map_chapters -1 -t ${MAX_OUTPUT_SEC} -movflags +faststart -f mp4`.split(' ');

function getScaleFactor({ width, height }: VideoStream): number {
  return Math.min(1, MAX_LONG_EDGE / Math.max(width, height), MAX_SHORT_EDGE / Math.min(width, height));
}

/** H.264 with 4:2:0 chroma needs even dimensions. */
export function getTranscodedSize(video: VideoStream): { width: number; height: number } {
  const scaleEdge = (edge: number): number =>
    Math.max(2, 2 * Math.floor(Math.round(edge * getScaleFactor(video)) / 2));
  return { width: scaleEdge(video.width), height: scaleEdge(video.height) };
}

export function canCopyVideo(video: VideoStream): boolean {
  return (
    video.codec === 'h264' &&
    ['yuv420p', 'yuvj420p'].includes(video.pixelFormat) &&
    video.hdrTransfer === null &&
    getScaleFactor(video) === 1
  );
}

/** Drops frames and pixels first, so the costly filters see as few as possible. */
function getVideoFilters(video: VideoStream): string[] {
  const { width, height } = getTranscodedSize(video);
  const maxFrameRate = video.hdrTransfer ? MAX_HDR_FRAME_RATE : MAX_FRAME_RATE;
  const colorFilters = video.hdrTransfer
    ? [
        `scale=${width}:${height}:flags=bilinear`,
        // 203 cd/m² is the reference white of ITU-R BT.2408.
        `zscale=tin=${video.hdrTransfer}:pin=bt2020:min=bt2020nc:t=linear:p=bt709:npl=203`,
        'format=gbrpf32le',
        'tonemap=mobius:desat=0:peak=5',
        'zscale=t=bt709:m=bt709:r=tv',
      ]
    : [`scale=${width}:${height}:out_color_matrix=bt709:out_range=tv`];
  return [
    ...(video.frameRate > maxFrameRate + 1 ? [`fps=${maxFrameRate}`] : []),
    ...colorFilters,
    'format=yuv420p',
    'setsar=1',
  ];
}

/** The watermark's image is ffmpeg's second input. */
export function getVideoArguments(video: VideoStream, watermark: Watermark | null): string[] {
  if (!watermark && canCopyVideo(video)) return ['-map', `0:${video.index}`, '-c:v', 'copy'];
  const overlay = watermark ? `[frames];[frames][1:v]overlay=${watermark.left}:${watermark.top}` : '';
  return [
    ...['-filter_complex', `[0:${video.index}]${getVideoFilters(video).join(',')}${overlay}[video]`],
    // Phones record at a variable frame rate, which the default would fill with duplicate frames.
    ...['-map', '[video]', '-vsync', 'vfr'],
    ...H264_ARGUMENTS,
    ...BT709_ARGUMENTS,
  ];
}

export function getAudioArguments({ index, codec, channelCount }: AudioStream): string[] {
  const canCopy = codec === 'aac' && channelCount <= 2;
  const encoding = ['aac', '-b:a', '160k', '-ar', '48000', '-ac', channelCount === 1 ? '1' : '2'];
  return ['-map', `0:${index}`, '-c:a', ...(canCopy ? ['copy'] : encoding)];
}
