import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { server } from '../support/server';

/** Where the test server keeps the file behind a signed link. */
export const fileOf = (url: string) =>
  path.join(server.context.settings.MEDIA_DIR, path.basename(new URL(url).pathname));

/** Unfinished ones too. */
export function storedFiles() {
  const folder = server.context.settings.MEDIA_DIR;
  const entries = existsSync(folder) ? readdirSync(folder, { recursive: true, withFileTypes: true }) : [];
  return entries.flatMap((entry) => (entry.isFile() ? entry.name : [])).sort();
}

/** What ffprobe finds in a ready video. */
export function inspect({ playbackUrl }) {
  const entries = 'format:stream:packet=codec_type,pts_time,flags';
  const json = execFileSync('ffprobe', ['-v', 'error', '-of', 'json', '-show_entries', entries, fileOf(playbackUrl)]);
  const { format, streams, packets } = JSON.parse(String(json));
  return {
    format,
    streams,
    picture: streams.find((each) => each.codec_type === 'video'),
    sound: streams.find((each) => each.codec_type === 'audio'),
    keyframeTimes: packets
      .filter((each) => each.codec_type === 'video' && each.flags.startsWith('K'))
      .map((each) => Number(each.pts_time)),
  };
}

/** The red, green and blue of each frame's top left corner. */
export function cornerColours(url: string) {
  const output = ['-vf', 'format=rgb24,crop=1:1:0:0', '-f', 'rawvideo', '-'];
  const bytes = execFileSync('ffmpeg', ['-v', 'error', '-i', fileOf(url), ...output]);
  return Array.from({ length: bytes.length / 3 }, (_, frame) => [...bytes.subarray(3 * frame, 3 * frame + 3)]);
}

/** The largest difference in any channel, from 0 to 255. */
export const colourDistance = (a: number[], b: number[]) =>
  Math.max(...a.map((channel, index) => Math.abs(channel - b[index])));
