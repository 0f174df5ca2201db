import type { FastifyInstance } from 'fastify';
import type PgBoss from 'pg-boss';
import { createDiskMediaStore } from './adapters/diskMediaStore';
import { ffmpegEncoder } from './adapters/ffmpeg/encoder';
import { createJobStore, startBoss } from './adapters/pgBossJobs';
import { createSmtpMailer } from './adapters/smtpMailer';
import { createSocketServer } from './adapters/socketLive';
import { createApi } from './api/app';
import { serveSockets } from './api/sockets';
import type { Settings } from './config/settings';
import { loadBundledPlaces } from './controllers/places/loadBundled';
import type { Context, HandedIn } from './core/context';
import { openDatabase, openPool } from './core/database';
import { createLog } from './core/log';
import { migrate } from './migrate';
import { inTransaction } from './core/transaction';
import { jobs } from './jobs';
import { startWorker, type Worker } from './jobs/worker';
import type { MediaStore } from './ports/mediaStore';
import { lockName } from './queries/system/locks';

export interface Server {
  context: Context;
  api: FastifyInstance;
  boss: PgBoss;
  listen(): Promise<void>;
  work(): void;
  /** Lets requests and running jobs finish. */
  stop(): Promise<void>;
}

// Job polling and the socket relay have connections of their own, so that a rush of requests can't starve them.
const BACKGROUND_POOL_SIZE = 4;

async function openMediaStore({ MEDIA_DIR, S3_URL }: Settings): Promise<MediaStore> {
  const disk = createDiskMediaStore(MEDIA_DIR);
  if (!S3_URL) return disk;

  // Loaded only when it is used, since the S3 client is large.
  const { createS3MediaStore } = await import('./adapters/s3MediaStore');
  return createS3MediaStore(S3_URL, disk);
}

/** Migrates and assembles a server. It serves nothing until `listen` or `work` is called. */
export async function createServer(settings: Settings, handedIn: HandedIn): Promise<Server> {
  const log = createLog(settings.LOG_LEVEL);
  await migrate(settings.DATABASE_URL, log);

  const pool = openPool(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, log);
  const backgroundPool = openPool(settings.DATABASE_URL, BACKGROUND_POOL_SIZE, log);
  const boss = await startBoss(backgroundPool, log);
  const sockets = createSocketServer(backgroundPool, log);
  const context: Context = {
    ...handedIn,
    settings,
    log,
    db: openDatabase(pool),
    mail: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    media: await openMediaStore(settings),
    encoder: ffmpegEncoder,
    jobs: createJobStore(boss),
    live: sockets,
  };

  await inTransaction(context, async (tx) => {
    await lockName(tx.db, 'first-start');
    for (const { queue } of jobs) await boss.createQueue(queue.name);
    await loadBundledPlaces(tx);
  });

  const api = await createApi(context);
  serveSockets(context, sockets, api.server);
  let worker: Worker | undefined;

  return {
    context,
    api,
    boss,
    async listen() {
      await api.listen({ host: settings.HOST, port: settings.PORT, backlog: 4096 });
    },
    work() {
      worker = startWorker(context, boss, jobs);
    },
    async stop() {
      // Closing the transport, and not the sockets, makes phones reconnect to another process.
      sockets.io.engine.close();
      // A connection that is busy now would otherwise be kept alive for a minute after its reply.
      const sweep = setInterval(() => api.server.closeIdleConnections(), 100);
      await Promise.all([api.close(), worker?.stop()]);
      clearInterval(sweep);
      await sockets.close();
      await boss.stop({ graceful: false });
      context.mail.close();
      await Promise.all([pool.end(), backgroundPool.end()]);
    },
  };
}
