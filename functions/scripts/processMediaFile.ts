import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { REJECTION_MESSAGES } from '@/domain/media/mediaFailures';
import { MediaRejectedError } from '@/functions/src/rendering/MediaRejectedError';
import { renderPhoto } from '@/functions/src/rendering/renderPhoto';

async function main(): Promise<void> {
  const [inputPath, outputDirectory] = parseArgs({ allowPositionals: true }).positionals;
  if (!inputPath || !outputDirectory)
    throw new Error('Usage: npm run media:process -- <inputPath> <outputDirectory>');

  const { renditions } = await renderPhoto(await readFile(inputPath));
  await mkdir(outputDirectory, { recursive: true });
  for (const [name, image] of Object.entries(renditions)) {
    const outputPath = path.join(outputDirectory, `${name}.${image.format}`);
    await writeFile(outputPath, image.data);
    console.log(`${outputPath} ${image.width}x${image.height}`);
  }
}

main().catch((error: Error) => {
  console.error(
    error instanceof MediaRejectedError
      ? `${REJECTION_MESSAGES[error.reason]} (${error.message})`
      : error.message,
  );
  process.exitCode = 1;
});
