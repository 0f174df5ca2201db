import { readFileSync } from 'node:fs';
import { aClip, madeByFfmpeg } from '@eightcount/dev/tests/builders/videos';

const H264 = '-c:v libx264 -preset ultrafast';
const SOUND = '-f lavfi -i sine=d=2';
const picture = (size = '128x72', rate = 30) => `-f lavfi -i testsrc2=s=${size}:r=${rate}:d=2`;

const make = (options: string, extension?: string) => madeByFfmpeg(options.split(/\s+/), extension);
const plainPath = () => make(`${picture()} ${SOUND} ${H264}`);

const made = (options: string, extension?: string) => readFileSync(make(options, extension));
const fromPlain = (options: string, extension?: string) =>
  readFileSync(madeByFfmpeg(['-i', plainPath(), ...options.split(/\s+/)], extension));

/** ffmpeg can't write Apple's own tracks, so one that it can write gets their four-letter code. */
const relabel = (clip: Buffer, from: string, to: string) =>
  Buffer.from(clip.toString('latin1').replaceAll(from, to), 'latin1');

/** Sets the track's matrix to a quarter turn clockwise. ffmpeg's option for this differs between its versions. */
function withQuarterTurn(clip: Buffer) {
  const matrix = clip.lastIndexOf('tkhd') + 44;
  [0, 1, 0, -1, 0].forEach((value, index) => clip.writeInt32BE(value * 0x10000, matrix + 4 * index));
  return clip;
}

export const SKIN_TONE = [192, 128, 96];

/** The forms in which phones hand over videos, and a few things that only look like one. */
export const clips = {
  plain: () => readFileSync(plainPath()),
  indexFirst: () => fromPlain('-c copy -movflags +faststart'),
  quickTime: () => fromPlain('-c copy', 'mov'),
  /** Stored lying down, with red on the left and blue on the right. */
  rotated: () => withQuarterTurn(made(`-f lavfi -i color=red:s=320x360:r=2:d=2,pad=640:360:0:0:blue ${H264}`)),
  hlg: () =>
    made(
      `-f lavfi -i color=0x${Buffer.from(SKIN_TONE).toString('hex')}:s=128x72:r=5:d=2,format=gbrp
       -vf zscale=tin=bt709:pin=bt709:t=arib-std-b67:m=2020_ncl:p=2020:r=tv:npl=203,format=yuv420p10le
       -c:v libx265 -preset ultrafast -x265-params log-level=none -tag:v hvc1
       -color_trc arib-std-b67 -color_primaries bt2020 -colorspace bt2020nc`,
      'mov',
    ),
  variableRate: () => made(`${picture()} ${SOUND} -vf select='lt(t,1)+not(mod(n,3))' -fps_mode vfr ${H264}`),
  slowMotion: () => made(`${picture('128x72', 240)} ${SOUND} ${H264}`, 'mov'),
  silent: () => fromPlain('-an -c copy'),
  spatialAudio: () =>
    relabel(fromPlain('-map 0:v -map 0:a -map 0:a -c copy -c:a:0 alac -ac:a:0 4', 'mov'), 'alac', 'apac'),
  dataTrack: () => relabel(fromPlain('-c copy -timecode 00:00:00:00', 'mov'), 'tmcd', 'mebx'),
  oddSize: () => made(`-f lavfi -i testsrc=s=361x641:r=2:d=2 -pix_fmt yuv444p ${H264}`),
  fullHd: () => made(`${picture('1080x1920', 1)} ${H264}`),
  located: () => fromPlain('-c copy -metadata location=+52.5200+013.4050/'),
  coverArt: () =>
    fromPlain(`-f lavfi -i color=red:s=600x600:d=0.04 -map 0 -map 1 -c copy -c:v:1 mjpeg
      -disposition:v:1 attached_pic`),
  justOver: () => readFileSync(aClip({ durationSec: 180.04, size: '16x16', frameRate: 25 })),
  fourMinutes: () => readFileSync(aClip({ durationSec: 240, frameRate: 1 })),
  /** A second each of red, green and blue. */
  threeColours: () =>
    made(`-f lavfi -i color=red:s=64x64:d=1[a];color=lime:s=64x64:d=1[b];color=blue:s=64x64:d=1[c];[a][b][c]concat=n=3
      ${H264}`),
  text: () => Buffer.from('not a video\n'),
  empty: () => Buffer.alloc(0),
  playlist: () => Buffer.from(`ffconcat version 1.0\nfile '${plainPath()}'\n`),
  photo: () => made(`${picture()} -frames:v 1`, 'jpg'),
  song: () =>
    fromPlain(`-f lavfi -i color=red:s=64x64:d=0.04 -map 0:a -map 1 -c:a copy -c:v mjpeg
      -disposition:v attached_pic`),
};
