import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import sharp from 'sharp';
import type { Context } from '../../core/context';
import { Refusal } from '../../core/refusal';
import { inTransaction, type Transaction } from '../../core/transaction';
import { keepFile, withNewFile } from './newFiles';

const MAX_PIXELS = 60_000_000;

interface Size {
  width: number;
  height: number;
}

/** Upright, cropped to size and without its metadata. */
async function toJpeg(original: Buffer, size: Size): Promise<Buffer> {
  const picture = sharp(original, { limitInputPixels: MAX_PIXELS });
  // A few bytes of SVG can take minutes to draw.
  if ((await picture.metadata()).format === 'svg') throw new Error('Not a photo');
  return picture.rotate().resize(size).jpeg({ quality: 82 }).toBuffer();
}

/** Stores a picture, and keeps it only if the transaction that `save` runs in commits. Without one, the key is null. */
export async function withStoredPicture<Result>(
  context: Context,
  original: Buffer | null,
  size: Size,
  save: (tx: Transaction, key: string | null) => Promise<Result>,
): Promise<Result> {
  if (!original) return inTransaction(context, (tx) => save(tx, null));

  const jpeg = await toJpeg(original, size).catch(() => Promise.reject(new Refusal('not_a_picture')));
  const key = `${randomUUID()}.jpg`;

  return withNewFile(context, key, async () => {
    await context.media.write(key, Readable.from([jpeg]));
    return inTransaction(context, async (tx) => {
      await keepFile(tx, key);
      return save(tx, key);
    });
  });
}
