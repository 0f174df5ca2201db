import { PICTURE_UPLOAD } from '@eightcount/contract/schemas/system';
import { Refusal } from '../core/refusal';
import type { Http } from './endpoint';
import { explainFormError } from './formErrors';

export async function uploadedPicture({ request }: Http): Promise<Buffer> {
  try {
    const part = await request.file({ limits: { fileSize: PICTURE_UPLOAD.maxBytes } });
    if (!part) throw new Refusal('invalid_input', { field: 'file' });
    return await part.toBuffer();
  } catch (error) {
    throw explainFormError(error);
  }
}
