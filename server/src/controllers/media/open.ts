import type { Readable } from 'node:stream';
import parseRange from 'range-parser';
import type { Context } from '../../core/context';
import { isValidMediaLink, type MediaLink } from '../../core/mediaLinks';
import { orNotFound, Refusal } from '../../core/refusal';

interface MediaReply {
  status: 200 | 206;
  headers: Record<string, string | number>;
  content: Readable;
}

const UNSATISFIABLE = -1;

export async function openMedia(context: Context, link: MediaLink, rangeHeader = ''): Promise<MediaReply> {
  if (!isValidMediaLink(context, link)) throw new Refusal('link_expired');

  const size = orNotFound(await context.media.sizeOf(link.key));
  const ranges = parseRange(size, rangeHeader, { combine: true });
  if (ranges === UNSATISFIABLE) throw new Refusal('range_not_satisfiable');
  const range = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;

  return {
    status: range ? 206 : 200,
    headers: {
      'content-type': link.key.endsWith('.mp4') ? 'video/mp4' : 'image/jpeg',
      'content-length': range ? range.end - range.start + 1 : size,
      'accept-ranges': 'bytes',
      'cache-control': 'private, max-age=43200, immutable',
      ...(range && { 'content-range': `bytes ${range.start}-${range.end}/${size}` }),
    },
    content: await context.media.read(link.key, range),
  };
}
