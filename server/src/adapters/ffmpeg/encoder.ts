import { readFile, stat } from 'node:fs/promises';
import { whyLengthIsRefused } from '@eightcount/contract/rules/videos';
import sharp from 'sharp';
import { BadVideo, type Encoder } from '../../ports/encoder';
import { encoderArguments, frameRateOf, trimmedLengthSec } from './arguments';
import { probe } from './probe';
import { run } from './run';

const TIME_LIMIT_SEC = 20 * 60;

function framesWritten(progress: string): number {
  return Number([...progress.matchAll(/^frame=(\d+)/gm)].at(-1)?.[1] ?? 0);
}

export const ffmpegEncoder: Encoder = {
  async encode(request) {
    const source = await probe(request.originalPath);
    const wrongLength = whyLengthIsRefused(trimmedLengthSec(source, request));
    if (wrongLength) throw new BadVideo(wrongLength);

    const progress = await run('ffmpeg', encoderArguments(source, request), {
      timeLimitSec: TIME_LIMIT_SEC,
      isLowPriority: true,
    });
    const thumbnail = await readFile(request.thumbnailPath);
    if (thumbnail.length === 0) throw new BadVideo('not_a_video');

    const { width, height } = await sharp(thumbnail).metadata();
    const durationSec = Math.max(1, Math.round(framesWritten(progress) / frameRateOf(source)));
    return { durationSec, width, height, sizeBytes: (await stat(request.videoPath)).size };
  },
};
