import { copyFile, mkdir, open, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import { REJECTION_MESSAGES } from '@/domain/media/mediaFailures';
import { watermarkTextSchema } from '@/domain/media/watermark';
import { MediaRejectedError } from '@/functions/src/rendering/MediaRejectedError';
import { hasPhotoSignature, SIGNATURE_BYTE_COUNT } from '@/functions/src/rendering/inspectPhoto';
import { renderPhoto, type RenderedImage } from '@/functions/src/rendering/renderPhoto';
import { renderRecording } from '@/functions/src/rendering/renderRecording';
import { withTemporaryDirectory } from '@/functions/src/rendering/withTemporaryDirectory';

const USAGE = 'Usage: npm run media:process -- <inputPath> <outputDirectory> [--watermark <text>]';

async function writeImages(outputDirectory: string, images: Record<string, RenderedImage>): Promise<void> {
  for (const [name, image] of Object.entries(images)) {
    const outputPath = path.join(outputDirectory, `${name}.${image.format}`);
    await writeFile(outputPath, image.data);
    console.log(`${outputPath} ${image.width}x${image.height}`);
  }
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { watermark: { type: 'string' } },
  });
  const [inputPath, outputDirectory] = positionals;
  if (!inputPath || !outputDirectory) throw new Error(USAGE);
  const watermarkText = watermarkTextSchema.optional().parse(values.watermark);

  const signature = await buffer((await open(inputPath)).createReadStream({ end: SIGNATURE_BYTE_COUNT }));
  await mkdir(outputDirectory, { recursive: true });
  if (hasPhotoSignature(signature))
    return writeImages(
      outputDirectory,
      (await renderPhoto(await readFile(inputPath), watermarkText)).renditions,
    );

  await withTemporaryDirectory(async (directory) => {
    const rendered = await renderRecording(inputPath, { outputDirectory: directory, watermarkText });
    const displayPath = path.join(outputDirectory, path.basename(rendered.display.path));
    await copyFile(rendered.display.path, displayPath);
    console.log(`${displayPath} ${rendered.durationSec} s`);
    await writeImages(outputDirectory, rendered.posters);
  });
}

main().catch((error: Error) => {
  console.error(
    error instanceof MediaRejectedError
      ? `${REJECTION_MESSAGES[error.reason]} (${error.message})`
      : error.message,
  );
  process.exitCode = 1;
});
