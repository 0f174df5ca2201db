import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';
import { z } from 'zod';
import { BadVideo } from '../../ports/encoder';
import { INPUT_OPTIONS, run } from './run';

/** What the encoder needs to know of an original. */
export interface Source {
  videoIndex: number;
  audioIndex: number | null;
  durationSec: number;
  shortSide: number;
  /** The rate that fits every frame's time. With a variable rate it can be absurdly high. */
  baseFrameRate: number;
  averageFrameRate: number;
  isHdr: boolean;
}

const MAX_PIXELS = 8192 * 4320;
const HDR_TRANSFERS = ['arib-std-b67', 'smpte2084'];

// An iPhone's spatial audio isn't among them, and comes with an ordinary track beside it.
const DECODABLE_AUDIO = /^(aac|alac|mp3|e?ac3|opus|flac|amr_\w+|pcm_\w+)$/;

const fraction = z.string().transform((value) => {
  const [numerator = 0, denominator = 0] = value.split('/').map(Number);
  return denominator === 0 ? 0 : numerator / denominator;
});

const stream = z.object({
  index: z.number(),
  codec_type: z.string().default(''),
  codec_name: z.string().default(''),
  width: z.number().default(0),
  height: z.number().default(0),
  duration: z.coerce.number().default(0),
  r_frame_rate: fraction,
  avg_frame_rate: fraction,
  color_transfer: z.string().default(''),
  disposition: z.object({ attached_pic: z.number() }),
});
type Stream = z.output<typeof stream>;

async function beginsLikeVideo(path: string): Promise<boolean> {
  return (await text(createReadStream(path, { start: 4, end: 7 }))) === 'ftyp';
}

async function readStreams(path: string): Promise<Stream[]> {
  try {
    const json = await run('ffprobe', [...INPUT_OPTIONS, '-show_streams', '-of', 'json', path], { timeLimitSec: 60 });
    return z.array(stream).parse(JSON.parse(json).streams);
  } catch (error) {
    // Phones write the index last, so a file that lost its end can't be opened at all.
    if (error instanceof BadVideo && (await beginsLikeVideo(path))) throw new BadVideo('video_cut_short');
    throw error;
  }
}

export async function probe(path: string): Promise<Source> {
  const streams = await readStreams(path);
  const picture = streams.find((each) => each.codec_type === 'video' && !each.disposition.attached_pic);
  const sound = streams.find((each) => each.codec_type === 'audio' && DECODABLE_AUDIO.test(each.codec_name));
  if (!picture?.duration || picture.width * picture.height > MAX_PIXELS) throw new BadVideo('not_a_video');

  return {
    videoIndex: picture.index,
    audioIndex: sound?.index ?? null,
    durationSec: picture.duration,
    shortSide: Math.min(picture.width, picture.height),
    baseFrameRate: picture.r_frame_rate,
    averageFrameRate: picture.avg_frame_rate,
    isHdr: HDR_TRANSFERS.includes(picture.color_transfer),
  };
}
