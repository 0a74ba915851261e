import { generateRecording, H264_OPTIONS } from '@/dev/media/generateRecording';

/** A video of one colour with a tone. `picture` is a lavfi source. */
export function createVideo({
  picture = 'color=black:s=320x180:r=10',
  durationSec = 1,
  hasAudio = true,
  options = H264_OPTIONS,
  extension = 'mp4',
} = {}) {
  const audioInput = hasAudio ? '-f lavfi -i sine=r=8000 ' : '';
  return generateRecording(`-f lavfi -i ${picture} ${audioInput}-t ${durationSec} ${options}`, extension);
}

/** A tone that is silent for its first half. */
export function createAudio({ durationSec = 2, options = '-c:a aac' } = {}) {
  return generateRecording(
    `-f lavfi -i aevalsrc='sin(2000*t)*gte(t,${durationSec / 2})':s=8000:d=${durationSec} ${options}`,
    'm4a',
  );
}
