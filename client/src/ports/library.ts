export interface PickedVideo {
  uri: string;
  durationSec: number;
  sizeBytes: number;
}

/** The phone's photos and videos. A pick gives null if the user backs out. */
export interface Library {
  pickVideo(): Promise<PickedVideo | null>;
  /** The URI of a JPEG, since the server reads no HEIC. */
  pickPicture(): Promise<string | null>;
  /** The URI of a still from a picked video. */
  frameAt(videoUri: string, seconds: number): Promise<string>;
}
