import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import sharp from 'sharp';
import type { Context } from '../../core/context';
import { Refusal } from '../../core/refusal';

const MAX_PIXELS = 60_000_000;

/** Stores a picture upright, cropped to size and without its metadata, and gives its key. */
export async function storePicture(
  { media }: Context,
  original: Buffer,
  size: { width: number; height: number },
): Promise<string> {
  let jpeg: Buffer;
  try {
    jpeg = await sharp(original, { limitInputPixels: MAX_PIXELS })
      .rotate()
      .resize(size)
      .jpeg({ quality: 82 })
      .toBuffer();
  } catch {
    throw new Refusal('not_a_picture');
  }

  const key = `${randomUUID()}.jpg`;
  await media.write(key, Readable.from([jpeg]));
  return key;
}
