import { Readable } from 'node:stream';
import { MAX_VIDEO_BYTES } from '@eightcount/contract/rules/videos';
import type { MultipartFile } from '@fastify/multipart';
import type { UploadPart } from '../controllers/videos/upload';
import { Refusal } from '../core/refusal';
import type { Http } from './endpoint';
import { explainFormError } from './formErrors';

const ROOM_FOR_FIELDS_BYTES = 100_000;

/** The parser cuts an oversize file off in silence. This makes it fail, so that no store keeps it. */
async function* wholeFile(file: MultipartFile['file']): AsyncGenerator<Buffer> {
  file.once('limit', () => file.destroy(new Refusal('video_too_large')));
  try {
    yield* file;
  } catch (error) {
    throw explainFormError(error);
  }
}

/** A form's parts as they arrive. Nothing is read until the first is asked for. */
export async function* uploadedVideo({ request }: Http): AsyncGenerator<UploadPart> {
  if (Number(request.headers['content-length']) > MAX_VIDEO_BYTES + ROOM_FOR_FIELDS_BYTES) {
    throw new Refusal('video_too_large');
  }

  try {
    for await (const part of request.parts({ limits: { fileSize: MAX_VIDEO_BYTES } })) {
      if (part.type === 'file') yield { file: Readable.from(wholeFile(part.file), { objectMode: false }) };
      else yield { name: part.fieldname, value: part.value };
    }
  } catch (error) {
    throw explainFormError(error);
  } finally {
    // A phone reads no reply until it has sent everything, so after a refusal the rest is read and dropped.
    request.raw.unpipe().resume();
  }
}
