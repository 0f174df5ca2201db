import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rename } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import sharp from 'sharp';
import { drawDancer, drawStudio, type Look } from './dancer';
import { poseAt, type PoseName } from './poses';

export interface Choreography {
  look: Look;
  /** At 30 frames a second, 15 is 120 beats a minute. */
  framesPerCount: number;
  /** One pose a count. */
  routine: PoseName[];
}

const FPS = 30;
const COUNTS = 32;
const [WIDTH, HEIGHT] = [540, 960];

export const countSecOf = ({ framesPerCount }: Choreography): number => framesPerCount / FPS;

async function* frames({ look, framesPerCount, routine }: Choreography): AsyncGenerator<Buffer> {
  const drawn: Buffer[] = [];
  for (let frame = 0; frame < COUNTS * framesPerCount; frame++) {
    const index = frame % (routine.length * framesPerCount);
    const dancer = `<g transform="scale(0.86)">${drawDancer(poseAt(routine, index / framesPerCount), look)}</g>`;
    yield (drawn[index] ??= await sharp(drawStudio(look, [-WIDTH / 2, -630, WIDTH, HEIGHT], dancer))
      .removeAlpha()
      .raw()
      .toBuffer());
  }
}

/** A kick on each count, a hi-hat between them, and a bell on each "1". */
function beat(countSec: number): string {
  const kick = `0.7*sin(2*PI*58*mod(t,${countSec}))*exp(-13*mod(t,${countSec}))`;
  const hiHat = `0.2*(random(0)-0.5)*exp(-45*mod(t+${countSec / 2},${countSec}))`;
  const bell = `0.2*sin(2*PI*660*t)*exp(-6*mod(t,${countSec * 8}))`;
  return `aevalsrc='${kick}+${hiHat}+${bell}':d=${COUNTS * countSec}`;
}

export async function renderClip(choreography: Choreography, file: string): Promise<void> {
  const partial = `${file}.${process.pid}.partial`;
  const picture = `-f rawvideo -pix_fmt rgb24 -s ${WIDTH}x${HEIGHT} -r ${FPS} -i -`.split(' ');
  const sound = ['-f', 'lavfi', '-i', beat(countSecOf(choreography))];
  const output = [...'-c:v libx264 -preset veryfast -crf 20 -pix_fmt yuv420p -f mp4 -y'.split(' '), partial];

  const ffmpeg = spawn('ffmpeg', ['-v', 'error', ...picture, ...sound, ...output], {
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  const [[exitCode]] = await Promise.all([once(ffmpeg, 'exit'), pipeline(frames(choreography), ffmpeg.stdin)]);
  if (exitCode !== 0) throw new Error('ffmpeg could not write a demo clip');
  await rename(partial, file);
}
