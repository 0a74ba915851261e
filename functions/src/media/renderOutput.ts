import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { MediaDocument, MediaOutput, SourceKeys, StoredRendition } from './mediaDocuments';
import { readObjectBytes } from './readObjectBytes';
import { isRecordingKind } from '@/domain/media/mediaSchemas';
import { inspectPhoto } from '@/functions/src/rendering/inspectPhoto';
import { readPhotoDetails } from '@/functions/src/rendering/readPhotoDetails';
import { renderPhoto, type RenderedImage } from '@/functions/src/rendering/renderPhoto';
import { renderRecording } from '@/functions/src/rendering/renderRecording';
import { withTemporaryDirectory } from '@/functions/src/rendering/withTemporaryDirectory';
import type { ObjectStore } from '@/functions/src/services/interfaces/ObjectStore';

interface RenderJob {
  objectStore: ObjectStore;
  media: MediaDocument;
  sourceKeys: SourceKeys;
  /** Returns a key that has never been used. */
  createKey: () => string;
}

type RenderedFields = Omit<MediaOutput, keyof SourceKeys | 'watermarkText' | 'isWithheld'>;

async function storeImage(
  { objectStore, createKey }: RenderJob,
  image: RenderedImage,
): Promise<StoredRendition> {
  const key = createKey();
  await objectStore.writeObject(key, image.data, `image/${image.format}`);
  return { key, width: image.width, height: image.height };
}

/** The renditions come from the edited file if there is one. The format and the details are the original's. */
async function renderPhotoFields(job: RenderJob): Promise<RenderedFields> {
  const { objectStore, media, sourceKeys } = job;
  const original = await readObjectBytes(objectStore, sourceKeys.originalKey);
  const { format, metadata } = await inspectPhoto(original);
  const source = sourceKeys.editedKey ? await readObjectBytes(objectStore, sourceKeys.editedKey) : original;
  const { renditions, ...properties } = await renderPhoto(source, media.watermarkText);
  const [thumbnail, timeline, display] = await Promise.all([
    storeImage(job, renditions.thumbnail),
    storeImage(job, renditions.timeline),
    storeImage(job, renditions.display),
  ]);
  return {
    ...properties,
    ...(await readPhotoDetails(original, metadata.exif)),
    kind: media.kind,
    originalFormat: format,
    sha256: createHash('sha256').update(original).digest('hex'),
    durationSec: null,
    waveformPeaks: [],
    renditions: { thumbnail, timeline, display },
  };
}

async function renderRecordingFields(job: RenderJob, outputDirectory: string): Promise<RenderedFields> {
  const { objectStore, media, sourceKeys } = job;
  const inputPath = path.join(outputDirectory, 'original');
  const hash = createHash('sha256');
  await pipeline(await objectStore.readObject(sourceKeys.originalKey), createWriteStream(inputPath));
  await pipeline(createReadStream(inputPath), hash);

  const { display, posters, ...properties } = await renderRecording(inputPath, {
    outputDirectory,
    kind: media.kind === 'audio' ? 'audio' : 'video',
    watermarkText: media.watermarkText,
  });
  const displayKey = job.createKey();
  await objectStore.writeStream(displayKey, createReadStream(display.path), display.contentType);
  return {
    ...properties,
    sha256: hash.digest('hex'),
    photoDetails: null,
    capturedAt: null,
    renditions: {
      thumbnail: await storeImage(job, posters.thumbnail),
      timeline: await storeImage(job, posters.timeline),
      display: { key: displayKey, width: display.width, height: display.height },
    },
  };
}

/** Renders an item from its stored source files, with its current watermark, and stores the renditions. */
export async function renderOutput(job: RenderJob): Promise<MediaOutput> {
  const fields = isRecordingKind(job.media.kind)
    ? await withTemporaryDirectory((directory) => renderRecordingFields(job, directory))
    : await renderPhotoFields(job);
  return { ...fields, ...job.sourceKeys, watermarkText: job.media.watermarkText, isWithheld: false };
}
