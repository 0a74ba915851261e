import { crc32, deflateSync } from 'node:zlib';
import sharp, { type Metadata } from 'sharp';

/** The 8-byte signature and the 25-byte IHDR chunk. */
const PNG_HEADER_BYTE_COUNT = 33;

/** sharp can only convert pixels to a profile, not label them with one, so the iCCP chunk is inserted here. */
function assignPngProfile(png: Buffer, profile: Buffer): Buffer {
  const typeAndData = Buffer.concat([Buffer.from('iCCPicc\0\0', 'latin1'), deflateSync(profile)]);
  const chunk = Buffer.alloc(typeAndData.length + 8);
  chunk.writeUInt32BE(typeAndData.length - 4, 0);
  typeAndData.copy(chunk, 4);
  chunk.writeUInt32BE(crc32(typeAndData), chunk.length - 4);
  return Buffer.concat([png.subarray(0, PNG_HEADER_BYTE_COUNT), chunk, png.subarray(PNG_HEADER_BYTE_COUNT)]);
}

/** Prebuilt sharp cannot decode HEVC. heic-decode can, applies the rotation and drops the ICC profile. */
export async function convertHeicToPng(file: Buffer, metadata: Metadata): Promise<Buffer> {
  // Loading the decoder takes about 100 ms, which most instances never need.
  const { default: decodeHeic } = await import('heic-decode');
  const { data, width, height } = await decodeHeic({ buffer: file });
  const image = sharp(data, { raw: { width, height, channels: 4 }, limitInputPixels: false });
  const png = await (metadata.hasAlpha ? image : image.removeAlpha()).png({ compressionLevel: 0 }).toBuffer();
  return metadata.icc ? assignPngProfile(png, metadata.icc) : png;
}
