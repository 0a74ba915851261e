import type { Watermark } from './createWatermark';
import type { AudioStream, VideoStream } from './probeRecording';
import { MAX_RECORDING_SEC } from '@/domain/limits';

const MAX_LONG_EDGE = 1920;
const MAX_SHORT_EDGE = 1080;
const MAX_FRAME_RATE = 60;
/** Tone mapping is the slowest filter. At this rate the longest allowed file fits ENCODE_TIMEOUT_SEC. */
const MAX_HDR_FRAME_RATE = 30;

/** In Mbit/s, up to 1080p. A larger picture gets proportionally more. */
const BASE_MAX_BITRATE = 10;

const H264_ARGUMENTS = '-c:v libx264 -preset veryfast -crf 22 -pix_fmt yuv420p'.split(' ');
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

export interface EncodingTarget {
  width: number;
  height: number;
  maxFrameRate: number;
  /** Frames from this time on are dropped. */
  endSec: number;
}

/** H.264 with 4:2:0 chroma needs even dimensions. */
function getEvenSize(video: VideoStream, scaleFactor: number): { width: number; height: number } {
  const scaleEdge = (edge: number): number => Math.max(2, 2 * Math.floor(Math.round(edge * scaleFactor) / 2));
  return { width: scaleEdge(video.width), height: scaleEdge(video.height) };
}

export function getDisplayTarget(video: VideoStream): EncodingTarget {
  return {
    ...getEvenSize(video, getScaleFactor(video)),
    maxFrameRate: video.hdrTransfer ? MAX_HDR_FRAME_RATE : MAX_FRAME_RATE,
    endSec: MAX_OUTPUT_SEC,
  };
}

export function getFullSizeTarget(video: VideoStream, endSec: number): EncodingTarget {
  return { ...getEvenSize(video, 1), maxFrameRate: MAX_FRAME_RATE, endSec };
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
function getVideoFilters(
  video: VideoStream,
  { width, height, maxFrameRate, endSec }: EncodingTarget,
): string[] {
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
    `trim=end=${endSec}`,
    ...colorFilters,
    'format=yuv420p',
    'setsar=1',
  ];
}

/** The watermark's image is ffmpeg's second input. */
export function getEncodingArguments(
  video: VideoStream,
  target: EncodingTarget,
  watermark: Watermark | null,
): string[] {
  const pixelRatio = (target.width * target.height) / (MAX_LONG_EDGE * MAX_SHORT_EDGE);
  const maxBitrate = Math.round(BASE_MAX_BITRATE * Math.max(1, pixelRatio));
  const overlay = watermark ? `[frames];[frames][1:v]overlay=${watermark.left}:${watermark.top}` : '';
  return [
    ...['-filter_complex', `[0:${video.index}]${getVideoFilters(video, target).join(',')}${overlay}[video]`],
    // Phones record at a variable frame rate, which the default would fill with duplicate frames.
    ...['-map', '[video]', '-vsync', 'vfr'],
    ...H264_ARGUMENTS,
    ...['-maxrate', `${maxBitrate}M`, '-bufsize', `${2 * maxBitrate}M`],
    ...BT709_ARGUMENTS,
  ];
}

export function getAudioArguments({ index, codec, channelCount }: AudioStream): string[] {
  const canCopy = codec === 'aac' && channelCount <= 2;
  const encoding = ['aac', '-b:a', '160k', '-ar', '48000', '-ac', channelCount === 1 ? '1' : '2'];
  return ['-map', `0:${index}`, '-c:a', ...(canCopy ? ['copy'] : encoding)];
}
