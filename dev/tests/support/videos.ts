import { statSync } from 'node:fs';
import { aClip } from '../builders/videos';
import { tap } from './hands';
import { phone } from './phone';

/** From the feed, opens Upload and picks a clip from the phone's library. */
export async function startUpload({
  durationSec = 4,
  uri = aClip({ durationSec }),
  sizeBytes = statSync(uri).size,
} = {}) {
  phone.videoToPick = { uri, durationSec, sizeBytes };
  await tap('Upload a video', 'Choose from your library');
}
