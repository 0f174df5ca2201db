import { execFile, type ExecFileException } from 'node:child_process';
import { constants, getPriority, setPriority } from 'node:os';
import { promisify } from 'node:util';
import { BadVideo } from '../../ports/encoder';

/** Content decides what a file is, and only MP4 and MOV are read: a playlist could name other files. */
export const INPUT_OPTIONS = ['-v', 'error', '-protocol_whitelist', 'file', '-f', 'mov'];

const EXIT_AFTER_SIGNAL = 255;
const MACHINE_FAULT = /No space left|Disk quota|Cannot allocate|temporarily unavail|No such filter|Unknown encoder/;

// ffmpeg says this when the index points past the file's end, and may still exit with success.
const ENDS_EARLY = 'partial file';

/** Tells the file's faults from the machine's. */
function blame(error: ExecFileException): Error {
  const { code, killed, stderr = '' } = error;
  if (stderr.includes(ENDS_EARLY)) return new BadVideo('video_cut_short');
  if (killed) return new BadVideo('encoding_failed');
  if (code === 'ERR_CHILD_PROCESS_STDIO_MAXBUFFER') return new BadVideo('not_a_video');

  const gaveUp = typeof code === 'number' && code !== EXIT_AFTER_SIGNAL;
  return gaveUp && !MACHINE_FAULT.test(stderr) ? new BadVideo('not_a_video') : error;
}

interface RunOptions {
  timeLimitSec: number;
  /** Leaves the processor to requests whenever they want it. */
  isLowPriority?: boolean;
}

/** Runs without a shell, and gives what the program printed. */
export async function run(
  program: 'ffmpeg' | 'ffprobe',
  args: string[],
  { timeLimitSec, isLowPriority }: RunOptions,
): Promise<string> {
  const running = promisify(execFile)(program, args, { timeout: timeLimitSec * 1000, killSignal: 'SIGKILL' });
  const { pid } = running.child;
  if (isLowPriority && pid) setPriority(pid, Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));

  const { stdout, stderr } = await running.catch((error) => Promise.reject(blame(error)));
  if (stderr.includes(ENDS_EARLY)) throw new BadVideo('video_cut_short');
  return stdout;
}
