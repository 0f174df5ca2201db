import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { S3 } from '@aws-sdk/client-s3';
import { vi } from 'vitest';
import { freePort } from '../../server/freePort';

const credentials = { accessKeyId: 'cluster', secretAccessKey: 'cluster-secret' };

/** A SeaweedFS of the test's own, on loopback, with one empty bucket. */
export async function startSeaweed() {
  const directory = await mkdtemp(path.join(tmpdir(), 'eightcount-seaweed-'));
  const ports = {};
  for (const part of ['master', 'volume', 'filer', 's3']) {
    ports[`${part}.port`] = await freePort();
    ports[`${part}.port.grpc`] = await freePort();
  }

  const flags = {
    ...ports,
    ip: '127.0.0.1',
    dir: directory,
    s3: true,
    's3.port.iceberg': 0,
    'master.telemetry': false,
    'master.electionTimeout': '1s',
    'master.volumeSizeLimitMB': 64,
    'volume.max': 32,
  };
  const weed = spawn('weed', ['server', ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)], {
    cwd: directory,
    env: {
      PATH: process.env.PATH,
      AWS_ACCESS_KEY_ID: credentials.accessKeyId,
      AWS_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    },
    stdio: 'ignore',
  });
  await once(weed, 'spawn');

  const host = `127.0.0.1:${ports['s3.port']}`;
  const s3 = new S3({ endpoint: `http://${host}`, region: 'us-east-1', forcePathStyle: true, credentials });
  await vi.waitFor(() => s3.createBucket({ Bucket: 'media' }), { timeout: 90_000, interval: 500 });

  return {
    url: `http://${credentials.accessKeyId}:${credentials.secretAccessKey}@${host}/media`,
    keys: async () => (await s3.listObjectsV2({ Bucket: 'media' })).Contents?.map(({ Key }) => Key) ?? [],
    async stop() {
      weed.kill('SIGKILL');
      await once(weed, 'exit');
      await rm(directory, { recursive: true });
    },
  };
}
