import { getAudioArguments, MP4_OUTPUT_ARGUMENTS } from './encodingArguments';
import { probeRecording } from './probeRecording';
import { ENCODE_TIMEOUT_SEC, getInputArguments, runFfmpeg } from './runFfmpeg';

/** The codecs that both platforms' photo libraries play, with the MP4 sample entry that iOS requires. */
const CODEC_TAGS: Record<string, string> = { h264: 'avc1', hevc: 'hvc1' };

/** Copies the video stream into an MP4 without metadata. Returns false if the codec is not in CODEC_TAGS. */
export async function remuxVideo(inputPath: string, outputPath: string): Promise<boolean> {
  const { video, audio } = await probeRecording(inputPath);
  const codecTag = video && CODEC_TAGS[video.codec];
  if (!codecTag) return false;
  const args = [
    ...['-nostdin', '-y', ...getInputArguments(inputPath)],
    ...['-map', `0:${video.index}`, '-c:v', 'copy', '-tag:v', codecTag],
    ...(audio ? getAudioArguments(audio) : []),
    ...MP4_OUTPUT_ARGUMENTS,
    `file:${outputPath}`,
  ];
  await runFfmpeg('ffmpeg', args, ENCODE_TIMEOUT_SEC);
  return true;
}
