import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { whyLengthIsRefused } from '@eightcount/contract/rules/videos';
import { newVideo, type NewVideo, type Video } from '@eightcount/contract/schemas/videos';
import type { Context } from '../../core/context';
import { enqueue } from '../../core/queue';
import { Refusal } from '../../core/refusal';
import { inTransaction, type Transaction } from '../../core/transaction';
import { findVideoOfUpload, insertVideo } from '../../queries/videos/videos';
import { requireMayPost } from '../community/posting';
import { keepFile, withNewFile } from '../media/newFiles';
import { enforceRateLimit } from '../system/rateLimit';
import { lockLivingUser } from '../users/ownUser';
import { requireCreator, studioToPostFor } from './authors';
import { encodingQueue } from './encode';
import { keysOf } from './files';
import { getVideo } from './read';

export type UploadPart = { file: Readable } | { name: string; value: unknown };

const UPLOADS = { name: 'video-uploads', maxHits: 100, windowSec: 60 * 60 };

/** Streams the file into the store. Fields may follow it, so they are checked only at the end. */
async function receive({ media }: Context, parts: AsyncIterable<UploadPart>, key: string): Promise<NewVideo> {
  const fields = new Map<string, unknown>();
  let hasFile = false;

  for await (const part of parts) {
    if ('file' in part) {
      await media.write(key, part.file);
      hasFile = true;
    } else if (part.value !== '') {
      fields.set(part.name, part.value);
    }
  }
  if (!hasFile) throw new Refusal('invalid_input', { field: 'file' });

  const { data, error } = newVideo.safeParse(Object.fromEntries(fields));
  if (error) throw new Refusal('invalid_input', { field: String(error.issues[0]?.path[0]) });

  const wrongLength = data.trimEndSec !== undefined && whyLengthIsRefused(data.trimEndSec - data.trimStartSec);
  if (wrongLength) throw new Refusal(wrongLength);
  return data;
}

/** Gives the id of the new video, or of the one that an earlier try of this upload made. */
async function record(tx: Transaction, creatorId: string, id: string, fields: NewVideo): Promise<string> {
  // The lock orders two tries of one upload, and an upload that outlasts its account.
  const creator = await lockLivingUser(tx, creatorId);

  const earlier = fields.uploadId && (await findVideoOfUpload(tx.db, creatorId, fields.uploadId));
  if (earlier) return earlier.id;

  const studioId = await studioToPostFor(tx, creator, fields);
  await insertVideo(tx.db, { ...fields, id, creatorId, studioId, status: 'processing', createdAt: tx.clock.now() });
  await keepFile(tx, keysOf(id).original);
  await enqueue(tx, encodingQueue, [{ videoId: id }]);
  return id;
}

export async function uploadVideo(context: Context, userId: string, parts: AsyncIterable<UploadPart>): Promise<Video> {
  await requireCreator(context, userId);
  await requireMayPost(context, userId);
  await enforceRateLimit(context, UPLOADS, userId);

  const newId = randomUUID();
  const { original } = keysOf(newId);
  const videoId = await withNewFile(context, original, async () => {
    const fields = await receive(context, parts, original);
    return inTransaction(context, (tx) => record(tx, userId, newId, fields));
  });
  return getVideo(context, userId, videoId);
}
