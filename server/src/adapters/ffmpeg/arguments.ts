import { MAX_VIDEO_SEC } from '@eightcount/contract/rules/videos';
import type { EncodingRequest } from '../../ports/encoder';
import type { Source } from './probe';
import { INPUT_OPTIONS } from './run';

const MAX_SHORT_SIDE = 720;
const MAX_FRAME_RATE = 60;

// More threads cost more processor time in all, and a worker encodes several videos at once anyway.
const ONE_THREAD = ['-threads', '1'];

// One take of a dance has no cuts and no fades, so searching for them is wasted.
const X264_PARAMETERS = 'b-adapt=0:scenecut=0:weightp=0:weightb=0:chroma-me=0:partitions=none';

const STEREO_AAC = ['-c:a', 'aac', '-aac_coder', 'fast', '-ac', '2', '-b:a', '128k'];

// 203 nits is HDR's reference white. Mobius leaves most tones below it as they are, and rolls the highlights off.
const TONE_MAPPING = [
  'zscale=t=linear:npl=203',
  'format=gbrpf32le',
  'zscale=p=bt709',
  'tonemap=mobius:param=0.6:desat=0',
  'zscale=t=bt709:m=bt709:r=tv',
];

export function trimmedLengthSec(source: Source, { trimStartSec, trimEndSec }: EncodingRequest): number {
  return Math.min(trimEndSec ?? Infinity, source.durationSec) - trimStartSec;
}

export function frameRateOf({ baseFrameRate, averageFrameRate }: Source): number {
  const rate = baseFrameRate <= MAX_FRAME_RATE ? baseFrameRate : Math.round(averageFrameRate);
  return Math.min(Math.max(rate, 1), MAX_FRAME_RATE);
}

/** Frames are dropped first and scaled next, so that the costly steps see as few pixels as they can. */
function pictureFilters(source: Source): string {
  const shortSide = Math.min(source.shortSide, MAX_SHORT_SIDE);
  const evenSide = (side: string): string => `trunc(${side}*${shortSide}/${source.shortSide}/2)*2`;

  return [
    `fps=${frameRateOf(source)}:start_time=0`,
    `scale=${evenSide('iw')}:${evenSide('ih')}:out_range=tv`,
    // Rounds away the slight stretch that even sides cause.
    'setsar=sar',
    ...(source.isHdr ? TONE_MAPPING : []),
    'format=yuv420p',
    'sidedata=delete',
  ].join(',');
}

function soundOptions({ audioIndex }: Source): string[] {
  if (audioIndex === null) return [];
  return ['-map', `0:${audioIndex}`, '-af', 'aresample=async=1:first_pts=0', ...STEREO_AAC];
}

/** One run of ffmpeg writes the video and its thumbnail, and prints its progress. */
export function encoderArguments(source: Source, request: EncodingRequest): string[] {
  const lengthSec = Math.min(trimmedLengthSec(source, request), MAX_VIDEO_SEC);
  const megabits = frameRateOf(source) > 40 ? 6 : 3;
  // Not the first frame, since many videos fade in from black.
  const thumbnailSec = Math.min(1, Math.floor(lengthSec / 2));
  const graph = [
    `[0:${source.videoIndex}]${pictureFilters(source)},split[video][frames]`,
    `[frames]trim=start=${thumbnailSec},trim=end_frame=1,scale=out_range=pc:out_color_matrix=bt601[still]`,
  ];

  return [
    ['-nostdin', '-y', '-progress', 'pipe:1', ...INPUT_OPTIONS],
    ['-filter_complex_threads', '1', ...ONE_THREAD],
    request.trimStartSec > 0 ? ['-ss', request.trimStartSec.toFixed(3)] : [],
    ['-i', request.originalPath, '-filter_complex', graph.join(';')],

    ['-map', '[video]', '-c:v', 'libx264', '-preset', 'superfast', '-crf', '23', ...ONE_THREAD],
    ['-x264-params', X264_PARAMETERS, '-maxrate', `${megabits}M`, '-bufsize', `${2 * megabits}M`],
    // A keyframe every second keeps loops and steps quick.
    ['-force_key_frames', 'expr:gte(t,n_forced)'],
    soundOptions(source),
    ['-t', lengthSec.toFixed(3), '-map_metadata', '-1', '-map_chapters', '-1'],
    ['-movflags', '+faststart', '-f', 'mp4', request.videoPath],

    ['-map', '[still]', '-frames:v', '1', '-q:v', '5', '-f', 'mjpeg', request.thumbnailPath],
  ].flat();
}
