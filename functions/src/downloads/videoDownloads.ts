import { createReadStream, createWriteStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { readPendingOutput, reportFailure, storeDownload } from './storeDownload';
import type { MediaOutput } from '@/functions/src/media/mediaDocuments';
import { remuxVideo } from '@/functions/src/rendering/remuxVideo';
import {
  getSegmentCount,
  joinVideoSegments,
  renderVideoSegment,
} from '@/functions/src/rendering/videoSegments';
import { withTemporaryDirectory } from '@/functions/src/rendering/withTemporaryDirectory';
import type { ObjectStore } from '@/functions/src/services/interfaces/ObjectStore';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

export interface SegmentTask {
  type: 'renderDownloadSegment';
  mediaId: string;
  /** Identifies the rendering, so that segments with different watermarks are never joined. */
  displayKey: string;
  segmentIndex: number;
}

function getSegmentPrefix(displayKey: string): string {
  return `${displayKey}-segments/`;
}

function listSegmentKeys({ renditions, durationSec }: MediaOutput): string[] {
  return Array.from(
    { length: getSegmentCount(durationSec ?? 0) },
    (_, index) => `${getSegmentPrefix(renditions.display.key)}${index}`,
  );
}

/** Appends the objects to a file, in order. */
async function writeObjectsToFile(objectStore: ObjectStore, keys: string[], filePath: string): Promise<void> {
  for (const key of keys)
    await pipeline(await objectStore.readObject(key), createWriteStream(filePath, { flags: 'a' }));
}

function storeVideo(
  services: ServerServices,
  mediaId: string,
  output: MediaOutput,
  filePath: string,
): Promise<void> {
  return storeDownload(services, mediaId, output, 'mp4', (key) =>
    services.objectStore.writeStream(key, createReadStream(filePath), 'video/mp4'),
  );
}

/** Returns false if the original's picture has to be encoded again. */
function storeRemuxedVideo(services: ServerServices, mediaId: string, output: MediaOutput): Promise<boolean> {
  return withTemporaryDirectory(async (directory) => {
    const inputPath = path.join(directory, 'original');
    const outputPath = path.join(directory, 'download.mp4');
    await writeObjectsToFile(services.objectStore, [output.originalKey], inputPath);
    if (!(await remuxVideo(inputPath, outputPath))) return false;
    await storeVideo(services, mediaId, output, outputPath);
    return true;
  });
}

function storeSegment(objectStore: ObjectStore, output: MediaOutput, segmentIndex: number): Promise<void> {
  return withTemporaryDirectory(async (outputDirectory) => {
    const inputPath = path.join(outputDirectory, 'original');
    const outputPath = path.join(outputDirectory, 'segment.ts');
    await writeObjectsToFile(objectStore, [output.originalKey], inputPath);
    await renderVideoSegment(inputPath, outputPath, {
      segmentIndex,
      segmentCount: listSegmentKeys(output).length,
      watermarkText: output.watermarkText,
      outputDirectory,
    });
    const key = `${getSegmentPrefix(output.renditions.display.key)}${segmentIndex}`;
    await objectStore.writeStream(key, createReadStream(outputPath), 'video/mp2t');
  });
}

/** Does nothing while a segment is missing. */
async function storeJoinedVideo(
  services: ServerServices,
  mediaId: string,
  output: MediaOutput,
): Promise<void> {
  const { objectStore } = services;
  const segmentKeys = listSegmentKeys(output);
  if ((await Promise.all(segmentKeys.map((key) => objectStore.getByteCount(key)))).includes(null)) return;
  await withTemporaryDirectory(async (directory) => {
    const segmentsPath = path.join(directory, 'segments.ts');
    const displayPath = path.join(directory, 'display.mp4');
    const outputPath = path.join(directory, 'download.mp4');
    await writeObjectsToFile(objectStore, segmentKeys, segmentsPath);
    await writeObjectsToFile(objectStore, [output.renditions.display.key], displayPath);
    await joinVideoSegments(segmentsPath, displayPath, outputPath);
    await storeVideo(services, mediaId, output, outputPath);
  });
}

/** Copies the original's picture if it can, and otherwise enqueues a task for each segment. */
export async function renderVideoDownload(services: ServerServices, mediaId: string): Promise<void> {
  const output = await readPendingOutput(services, mediaId);
  if (!output) return;
  await reportFailure(services, mediaId, output, async () => {
    if (output.watermarkText === null && (await storeRemuxedVideo(services, mediaId, output))) return;
    const displayKey = output.renditions.display.key;
    for (const segmentIndex of listSegmentKeys(output).keys())
      await services.taskScheduler.enqueueTask({
        type: 'renderDownloadSegment',
        mediaId,
        displayKey,
        segmentIndex,
      });
  });
}

/** The task that finishes last joins the segments. They are deleted once the download no longer waits for them. */
export async function renderDownloadSegment(
  services: ServerServices,
  { mediaId, displayKey, segmentIndex }: SegmentTask,
): Promise<void> {
  async function readOutput(): Promise<MediaOutput | null> {
    const output = await readPendingOutput(services, mediaId);
    return output?.renditions.display.key === displayKey ? output : null;
  }
  try {
    const output = await readOutput();
    if (!output) return;
    await reportFailure(services, mediaId, output, async () => {
      await storeSegment(services.objectStore, output, segmentIndex);
      await storeJoinedVideo(services, mediaId, output);
    });
  } finally {
    if (!(await readOutput())) await services.objectStore.deletePrefix(getSegmentPrefix(displayKey));
  }
}
