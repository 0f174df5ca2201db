import { PICTURE_UPLOAD } from '@eightcount/contract/schemas/system';
import { Refusal } from '../core/refusal';
import type { Http } from './endpoint';

export async function uploadedPicture({ request }: Http): Promise<Buffer> {
  const part = await request.file({ limits: { fileSize: PICTURE_UPLOAD.maxBytes } });
  if (!part) throw new Refusal('invalid_input', { field: 'file' });
  return part.toBuffer();
}
