import { z } from 'zod';
import { MediaRejectedError } from './MediaRejectedError';
import { getInputArguments, runFfmpeg } from './runFfmpeg';
import { MAX_VIDEO_PIXELS } from '@/domain/limits';
import { getDurationRejection } from '@/domain/media/mediaFailures';

const VIDEO_CODEC_PATTERN = /^(h264|hevc|vp8|vp9|av1|mpeg4|h263|mjpeg|prores)$/;
const AUDIO_CODEC_PATTERN = /^(aac|alac|opus|vorbis|mp3|flac|e?ac3|amr_[nw]b|pcm_\w+)$/;
const HDR_TRANSFERS = ['arib-std-b67', 'smpte2084'];

const streamSchema = z.object({
  index: z.number(),
  codec_type: z.string().default(''),
  codec_name: z.string().default(''),
  duration: z.coerce.number().catch(0),
  channels: z.number().default(0),
  width: z.number().default(0),
  height: z.number().default(0),
  pix_fmt: z.string().default(''),
  color_transfer: z.string().default(''),
  sample_aspect_ratio: z.string().default(''),
  avg_frame_rate: z.string().default(''),
  disposition: z.object({ attached_pic: z.number() }),
  side_data_list: z.array(z.object({ rotation: z.number().default(0) })).default([]),
});
type Stream = z.infer<typeof streamSchema>;

const probeSchema = z.object({
  streams: z.array(streamSchema),
  format: z.object({
    format_name: z.string(),
    duration: z.coerce.number().catch(0),
    tags: z.object({ major_brand: z.string().optional() }).optional(),
  }),
});

export interface VideoStream {
  index: number;
  codec: string;
  pixelFormat: string;
  /** As displayed, with the rotation and the sample aspect ratio applied. */
  width: number;
  height: number;
  frameRate: number;
  /** Null for SDR. */
  hdrTransfer: string | null;
}

export interface AudioStream {
  index: number;
  codec: string;
  channelCount: number;
}

interface RecordingProbe {
  /** The usual file extension. */
  format: string;
  /** 0 if the container does not state it. */
  durationSec: number;
  video: VideoStream | null;
  audio: AudioStream | null;
}

/** Parses "30000/1001" or "4:3". An unknown ratio is 1. */
function parseRatio(text: string): number {
  const [numerator = 0, denominator = 0] = text.split(/[/:]/).map(Number);
  return numerator > 0 && denominator > 0 ? numerator / denominator : 1;
}

function createVideoStream(stream: Stream): VideoStream {
  const pixelCount = stream.width * stream.height;
  if (!VIDEO_CODEC_PATTERN.test(stream.codec_name))
    throw new MediaRejectedError('unsupportedRecording', `video codec "${stream.codec_name}" is not allowed`);
  if (pixelCount === 0) throw new MediaRejectedError('corruptFile', 'the video stream has no frame size');
  if (pixelCount > MAX_VIDEO_PIXELS) {
    const message = `pixelCount ${pixelCount} exceeds MAX_VIDEO_PIXELS (${MAX_VIDEO_PIXELS})`;
    throw new MediaRejectedError('videoResolutionTooHigh', message);
  }
  const width = Math.round(stream.width * parseRatio(stream.sample_aspect_ratio));
  const isRotated = stream.side_data_list.some(({ rotation }) => Math.abs(rotation) % 180 === 90);
  return {
    index: stream.index,
    codec: stream.codec_name,
    pixelFormat: stream.pix_fmt,
    ...(isRotated ? { width: stream.height, height: width } : { width, height: stream.height }),
    frameRate: parseRatio(stream.avg_frame_rate),
    hdrTransfer: HDR_TRANSFERS.includes(stream.color_transfer) ? stream.color_transfer : null,
  };
}

function getFormat({ format_name, tags }: z.infer<typeof probeSchema>['format'], hasVideo: boolean): string {
  if (format_name.startsWith('matroska')) return 'webm';
  if (!hasVideo) return 'm4a';
  return tags?.major_brand?.startsWith('qt') ? 'mov' : 'mp4';
}

/** Identifies a video or audio file from its content and checks its limits, without decoding it. */
export async function probeRecording(inputPath: string): Promise<RecordingProbe> {
  const args = ['-of', 'json', '-show_streams', '-show_format', ...getInputArguments(inputPath)];
  const { streams, format } = probeSchema.parse(JSON.parse((await runFfmpeg('ffprobe', args)).toString()));
  const video = streams.find((stream) => stream.codec_type === 'video' && !stream.disposition.attached_pic);
  // An iPhone's spatial audio track has no decoder, and a stereo track accompanies it.
  const audio = streams.find((stream) => AUDIO_CODEC_PATTERN.test(stream.codec_name));
  if (!audio && (!video || streams.some((stream) => stream.codec_type === 'audio')))
    throw new MediaRejectedError(
      'unsupportedRecording',
      'the file has no audio stream with an allowed codec',
    );

  const durationSec = Math.max(video?.duration ?? 0, audio?.duration ?? 0) || format.duration;
  const rejection = getDurationRejection(durationSec);
  if (rejection)
    throw new MediaRejectedError(rejection, `durationSec ${durationSec} exceeds MAX_RECORDING_SEC`);
  return {
    format: getFormat(format, video !== undefined),
    durationSec,
    video: video ? createVideoStream(video) : null,
    audio: audio ? { index: audio.index, codec: audio.codec_name, channelCount: audio.channels } : null,
  };
}
