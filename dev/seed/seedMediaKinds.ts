import { subHours } from 'date-fns';
import sharp from 'sharp';
import type { SeedMembers } from './seedAccounts';
import { getSeedPhotoPath } from './seedPhotos';
import type { InProcessBackend } from '@/dev/backend/InProcessBackend';
import { publishPost } from '@/dev/backend/members';
import { generateRecording, H264_OPTIONS } from '@/dev/media/generateRecording';

/** Bell-like strokes whose pitch and loudness vary. */
const CHIME_EXPRESSION = "'sin(2*PI*t*330*(1+mod(floor(t)*3,5)/4))*exp(-3*mod(t,1))*(0.35+0.2*sin(t))'";

function createPanningVideo(): Promise<Buffer> {
  const filters = "scale=1600:-2,loop=-1:1,crop=1280:720:x='t*50'";
  return generateRecording(
    `-i ${getSeedPhotoPath('city-day-01')} -f lavfi -i anoisesrc=color=brown:amplitude=0.05 -vf ${filters} -t 6 ${H264_OPTIONS}`,
    'mp4',
  );
}

export function createPhotoWithDetails(): Promise<Buffer> {
  return sharp(getSeedPhotoPath('architecture-interior'))
    .withExif({
      IFD0: { Make: 'FUJIFILM', Model: 'X-T5' },
      IFD2: {
        LensModel: 'XF23mmF2 R WR',
        FocalLength: '23/1',
        FNumber: '56/10',
        ExposureTime: '1/60',
        ISOSpeedRatings: '400',
        DateTimeOriginal: '2026:11:03 15:42:00',
      },
    })
    .jpeg({ quality: 88 })
    .toBuffer();
}

/** Posts a watermarked photo with camera details, a video and an audio recording. */
export async function seedMediaKinds(backend: InProcessBackend, { ridgeline }: SeedMembers): Promise<void> {
  const [photo, video, audio] = await Promise.all([
    createPhotoWithDetails(),
    createPanningVideo(),
    generateRecording(`-f lavfi -i aevalsrc=${CHIME_EXPRESSION}:d=14`, 'm4a'),
  ]);
  backend.setTime(subHours(new Date(), 52));
  await publishPost(backend, ridgeline, {
    files: [audio],
    kind: 'audio',
    caption: 'Noon bells from the bridge.',
  });
  backend.setTime(subHours(new Date(), 51));
  await publishPost(backend, ridgeline, {
    files: [video],
    kind: 'video',
    caption: 'The view from the top, slowly.',
  });
  backend.setTime(subHours(new Date(), 50));
  await publishPost(backend, ridgeline, {
    files: [photo],
    watermarkText: '@ridgeline',
    caption: 'Ten minutes a day the light reaches the floor.',
  });
  backend.setTime(null);
}
