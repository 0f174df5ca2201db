import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { renderClip } from '../art/clip';
import { DATA_DIR } from '../paths';
import { TEACHERS, type TeacherName } from './cast';

/** The file of a teacher's clip, which is rendered the first time that it is needed. */
export async function clipOf(name: TeacherName): Promise<string> {
  const file = path.join(DATA_DIR, 'clips', `${name}.mp4`);
  await mkdir(path.dirname(file), { recursive: true });
  if (!existsSync(file)) await renderClip(TEACHERS[name], file);
  return file;
}
