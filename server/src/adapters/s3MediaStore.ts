import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { NotFound, S3 } from '@aws-sdk/client-s3';
import { Outage } from '../core/refusal';
import type { MediaStore } from '../ports/mediaStore';

function asOutage(cause: unknown): never {
  throw new Outage(cause);
}

/**
 * For any S3-compatible store. `url` is `https://key:secret@host/bucket`, with an optional `?region=`.
 * S3 needs a body's length first, so each file passes through `scratch`.
 */
export function createS3MediaStore(url: string, scratch: MediaStore): MediaStore {
  const { origin, username, password, pathname, searchParams } = new URL(url);
  const Bucket = pathname.slice(1);
  const s3 = new S3({
    endpoint: origin,
    forcePathStyle: true,
    region: searchParams.get('region') ?? 'us-east-1',
    credentials: { accessKeyId: decodeURIComponent(username), secretAccessKey: decodeURIComponent(password) },
    // Not every store knows the newer checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // Each viewer holds a connection for as long as their video streams.
    requestHandler: {
      connectionTimeout: 5_000,
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });

  return {
    async write(Key, content) {
      const name = `${randomUUID()}.partial`;
      await scratch.write(name, content);
      try {
        const ContentLength = (await scratch.sizeOf(name)) ?? 0;
        await s3.putObject({ Bucket, Key, ContentLength, Body: await scratch.read(name) }).catch(asOutage);
      } finally {
        await scratch.remove(name);
      }
    },
    async read(Key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      return (await s3.getObject({ Bucket, Key, Range }).catch(asOutage)).Body as Readable;
    },
    sizeOf: (Key) =>
      s3.headObject({ Bucket, Key }).then(
        ({ ContentLength = 0 }) => ContentLength,
        (error) => (error instanceof NotFound ? null : asOutage(error)),
      ),
    async remove(Key) {
      await s3.deleteObject({ Bucket, Key }).catch(asOutage);
    },
  };
}
