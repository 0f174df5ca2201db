import { execFileSync } from 'node:child_process';
import { hash, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync } from 'node:fs';
import path from 'node:path';
import { videoRoutes } from '@eightcount/contract/routes/videos';
import type { NewVideo } from '@eightcount/contract/schemas/videos';
import { formWith, type ApiClient } from '../../apiClient';
import { aPerson } from './people';
import { runJobs } from './server';

const CLIPS_DIR = path.join(__dirname, '../../.data/test-clips');

/** The path of the file that ffmpeg makes from these arguments. It is made once, and kept between runs. */
export function madeByFfmpeg(args: string[], extension = 'mp4') {
  const file = path.join(CLIPS_DIR, `${hash('sha1', args.join(' '))}.${extension}`);
  if (existsSync(file)) return file;

  mkdirSync(CLIPS_DIR, { recursive: true });
  const partial = path.join(CLIPS_DIR, `${randomUUID()}.${extension}`);
  execFileSync('ffmpeg', ['-nostdin', '-v', 'error', ...args, partial]);
  renameSync(partial, file);
  return file;
}

/** The path of a tiny silent clip. */
export function aClip({ durationSec = 2, size = '36x64', frameRate = 5 } = {}) {
  const picture = `testsrc2=s=${size}:r=${frameRate}:d=${durationSec}`;
  return madeByFfmpeg(['-f', 'lavfi', '-i', picture, '-c:v', 'libx264', '-preset', 'ultrafast']);
}

/** A teacher who belongs to no studio. */
export function aCreator(displayName = 'Tara Teacher') {
  return aPerson({ displayName, roles: ['dancer', 'teacher'] });
}

type VideoOptions = Partial<NewVideo> & { durationSec?: number; content?: Uint8Array; fileName?: string };

/** Uploads a clip, tagged House unless told otherwise, and leaves it processing. */
export function anUpload(creator: ApiClient, { durationSec, content, fileName, ...fields }: VideoOptions = {}) {
  const file = content ?? readFileSync(aClip({ durationSec }));
  const form = formWith(file, { caption: 'Footwork combo', styleIds: ['house'], ...fields }, fileName);
  return creator.send(videoRoutes.upload, {}, form);
}

/** Uploads a clip and runs all jobs. The creator must be a teacher or an owner. */
export async function aReadyVideo(creator: ApiClient, options: VideoOptions = {}) {
  const { id } = await anUpload(creator, options);
  await runJobs();
  return creator.call(videoRoutes.get, { params: { id } });
}
