import sharp from 'sharp';
import { getInputArguments, runFfmpeg } from './runFfmpeg';

const PEAK_COUNT = 64;
const POSTER = { width: 1080, height: 720, margin: 92, background: '#242424', barColor: '#f39c12' };

/** Returns the peak of each of PEAK_COUNT equal spans, as a fraction of the highest. */
export async function readWaveformPeaks(audioPath: string): Promise<number[]> {
  const args = [...getInputArguments(audioPath), ...'-ac 1 -ar 8000 -f s16le pipe:1'.split(' ')];
  const samples = await runFfmpeg('ffmpeg', args);
  const sampleCount = samples.length / 2;
  const peaks = Array.from({ length: PEAK_COUNT }, (_, spanIndex) => {
    let peak = 0;
    const end = Math.floor(((spanIndex + 1) * sampleCount) / PEAK_COUNT);
    for (let index = Math.floor((spanIndex * sampleCount) / PEAK_COUNT); index < end; index += 1)
      peak = Math.max(peak, Math.abs(samples.readInt16LE(2 * index)));
    return peak;
  });
  const highestPeak = Math.max(...peaks, 1);
  return peaks.map((peak) => Math.round((100 * peak) / highestPeak) / 100);
}

/** Draws the peaks as a picture, so that lists, covers and links show audio like any other item. */
export function drawWaveformPoster(peaks: number[]): Promise<Buffer> {
  const { width, height, margin, background, barColor } = POSTER;
  const barSpacing = (width - 2 * margin) / peaks.length;
  const bars = peaks.map((peak, index) => {
    const barHeight = (peak * height) / 2;
    return `M${margin + (index + 0.5) * barSpacing} ${(height - barHeight) / 2}v${barHeight}`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <path d="${bars.join('')}" stroke="${barColor}" stroke-width="${0.6 * barSpacing}" stroke-linecap="round"/>
  </svg>`;
  return sharp(Buffer.from(svg)).flatten({ background }).png().toBuffer();
}
