import { createWriteStream } from 'node:fs';
import { open } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Context } from '../../core/context';
import { defineQueue } from '../../core/queue';
import type { RowChanges } from '../../core/tables';
import { inTransaction, type Transaction } from '../../core/transaction';
import { BadVideo, type EncodedVideo, type EncodingRequest } from '../../ports/encoder';
import { withEncodingLock } from '../../queries/videos/encodingLock';
import { findVideo, lockVideo, updateVideo, type VideoRow } from '../../queries/videos/videos';
import { queueFileRemoval } from '../media/removal';
import { everyKeyOf, keysOf } from './files';
import { tellAttendees } from './sessionLinks';
import { inWorkFolder, removeOldWorkFolders } from './workFolder';

// The short limit hands a dead worker's job on soon. While its worker lives, the encoding lock turns others away.
export const encodingQueue = defineQueue<{ videoId: string }>('encode-video', { timeLimitSec: 20, batchSize: 2 });

const MAX_ENCODER_CRASHES = 5;

type Outcome = RowChanges<'videos'>;

/** A crash may be the machine's fault, but a file that crashes the encoder each time must not hold the queue for ever. */
async function runEncoder({ db, encoder }: Context, video: VideoRow, request: EncodingRequest): Promise<EncodedVideo> {
  try {
    return await encoder.encode(request);
  } catch (error) {
    if (error instanceof BadVideo) throw error;
    const encoderCrashes = video.encoderCrashes + 1;
    await updateVideo(db, video.id, { encoderCrashes });
    throw encoderCrashes < MAX_ENCODER_CRASHES ? error : new BadVideo('encoding_failed');
  }
}

async function store({ media }: Context, key: string, filePath: string): Promise<void> {
  const content = (await open(filePath)).createReadStream();
  await media.write(key, content).finally(() => content.destroy());
}

async function produceFiles(context: Context, video: VideoRow, folder: string): Promise<Outcome> {
  const keys = keysOf(video.id);
  const request = {
    originalPath: path.join(folder, keys.original),
    videoPath: path.join(folder, keys.video),
    thumbnailPath: path.join(folder, keys.thumbnail),
    trimStartSec: video.trimStartSec,
    trimEndSec: video.trimEndSec,
  };

  try {
    if ((await context.media.sizeOf(keys.original)) === null) throw new BadVideo('encoding_failed');
    await pipeline(await context.media.read(keys.original), createWriteStream(request.originalPath));

    const encoded = await runEncoder(context, video, request);
    await store(context, keys.video, request.videoPath);
    await store(context, keys.thumbnail, request.thumbnailPath);
    return { ...encoded, status: 'ready', storageKey: keys.video, thumbKey: keys.thumbnail };
  } catch (error) {
    if (error instanceof BadVideo) return { status: 'failed', failureReason: error.reason };
    throw error;
  }
}

async function recordOutcome(tx: Transaction, videoId: string, outcome: Outcome): Promise<void> {
  const video = await lockVideo(tx.db, videoId);
  const wasRemovedMeanwhile = !video || video.status === 'removed';
  if (wasRemovedMeanwhile) return queueFileRemoval(tx, everyKeyOf(videoId));

  await updateVideo(tx.db, videoId, outcome);
  if (outcome.status === 'failed') return queueFileRemoval(tx, everyKeyOf(videoId));

  await queueFileRemoval(tx, [keysOf(videoId).original]);
  await tellAttendees(tx, video);
}

export function encodeVideo(context: Context, { videoId }: { videoId: string }): Promise<void> {
  return withEncodingLock(context.db, videoId, async (db) => {
    // All goes through the lock's connection, so a worker that has lost the lock can record nothing.
    const locked = { ...context, db };
    await removeOldWorkFolders(videoId);

    const video = await findVideo(db, videoId);
    if (video?.status === 'removed') return queueFileRemoval(locked, everyKeyOf(videoId));
    if (video?.status !== 'processing') return;

    const outcome = await inWorkFolder(videoId, (folder) => produceFiles(locked, video, folder));
    await inTransaction(locked, (tx) => recordOutcome(tx, videoId, outcome));
  });
}
