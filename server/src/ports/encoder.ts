import type { VideoFailure } from '@eightcount/contract/schemas/videos';

export interface EncodingRequest {
  originalPath: string;
  videoPath: string;
  thumbnailPath: string;
  trimStartSec: number;
  trimEndSec: number | null;
}

export interface EncodedVideo {
  durationSec: number;
  width: number;
  height: number;
  sizeBytes: number;
}

/** The file is at fault, so another try would end the same way. */
export class BadVideo extends Error {
  constructor(readonly reason: VideoFailure) {
    super(reason);
  }
}

export interface Encoder {
  /** Writes the video and its thumbnail. Any error but `BadVideo` is the machine's, and worth another try. */
  encode(request: EncodingRequest): Promise<EncodedVideo>;
}
