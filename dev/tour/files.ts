import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const DAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];
const CLASSES_A_DAY = 4;

const csv = (header: string, rows: number, row: (index: number) => string): Blob =>
  new Blob([[header, ...Array.from({ length: rows }, (_, index) => row(index))].join('\n')], { type: 'text/csv' });

/** 20 classes a room. `mark` sets one file's rooms or clients apart from another's. */
export function timetableCsv(classes: number, mark: string): Blob {
  return csv('Title,Style,Level,Day,Start,Minutes,Room,Capacity,Price', classes, (index) => {
    const slot = Math.floor(index / DAYS.length);
    const room = `Hall ${mark} ${Math.floor(slot / CLASSES_A_DAY)}`;
    return `Class ${index},House,open,${DAYS[index % DAYS.length]},${17 + (slot % CLASSES_A_DAY)}:00,60,${room},20,15.00`;
  });
}

export function clientsCsv(clients: number, mark: string): Blob {
  const validUntil = `${new Date().getFullYear() + 1}-06-30`;
  return csv(
    'Name,Email,Credits,Valid until',
    clients,
    (index) => `Client ${index},${mark}.${index}@example.com,4,${validUntil}`,
  );
}

export async function tinyClip(): Promise<Buffer> {
  const args = '-f lavfi -i color=s=36x64:r=5:d=2 -movflags frag_keyframe -f mp4 -'.split(' ');
  return (await promisify(execFile)('ffmpeg', args, { encoding: 'buffer' })).stdout;
}
